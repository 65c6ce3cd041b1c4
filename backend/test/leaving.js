// What the deletion tests share.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import sharp from 'sharp';
import { cleanEnv, entryFile } from './server-process.js';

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

/** Purges all who have asked, in a process of its own that is killed at `step`, if given. Gives `[code, signal]`. */
export function purgeInProcess(storage, step = '') {
  const options = { env: { ...cleanEnv(), ...storage }, stdio: ['ignore', 'ignore', 'inherit'] };
  return once(spawn(process.execPath, [entryFile('test/purge-process'), step], options), 'exit');
}
