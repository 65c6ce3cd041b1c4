// What the deletion tests share.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const photo = (shade = 120) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: { r: shade, g: 200, b: 90 } } })
    .jpeg()
    .toBuffer();

/** The ids that a search at the centre of `make`'s patch finds. */
export async function foundBy(hirer, make) {
  const { items } = await hirer.get(`/search?${new URLSearchParams({ ...make.at(), radiusKm: 10 })}`);
  return items.map(({ id }) => id);
}

export async function reviewedHire(make, hirer, pro, review) {
  const hire = await make.hire(hirer, pro);
  await hirer.post(`/hires/${hire.id}/complete`);
  await hirer.post(`/hires/${hire.id}/review`, review);
  return hire;
}

/** Asks for deletion, and gives the person signed in anew. */
export async function leave(make, person, choices) {
  await person.post('/me/deletion', choices);
  return make.signIn(person.contact);
}

export const eraseNow = async (make, person, choices) =>
  (await leave(make, person, choices)).post('/me/deletion/erase');

export const userRow = (world, { id }) =>
  world.ctx.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export async function storedFiles(files) {
  const keys = [];
  for await (const key of files.keys()) keys.push(key);
  return keys;
}

/** For each of `needles` that is in any byte under `folder`, the needle and the file. */
export async function bytesFound(folder, needles) {
  const found = [];
  for (const entry of await fs.readdir(folder, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const file = path.join(entry.parentPath, entry.name);
    const bytes = await fs.readFile(file);
    for (const needle of needles)
      if (bytes.includes(needle)) found.push(`${needle} in ${path.relative(folder, file)}`);
  }
  return found;
}
