import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { istDate, istTime } from '@cook/rules';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { eraseNow, foundBy, leave, reviewedHire, storedFiles } from '../test/leaving.js';
import { apiClient } from '../test/remote-people.js';
import { runCli, startServer } from '../test/server-process.js';
import { embeddedStorage, emptyStorage } from '../test/storage.js';
import { picture } from '../test/pictures.js';
import { tryEveryFeature } from '../test/system/every-feature.js';
import { tempFolder } from '../test/temp-folder.js';
import { refused, startWorld } from '../test/world.js';
import { backupTask, listBackups, makeBackup } from './backup.js';
import { restoreBackup } from './restore.js';
import { describeTables } from './tables.js';

const SAMPLE = fileURLToPath(new URL('sample', import.meta.url));

// The source is always embedded, so under test:cluster each restore is also a move to PostgreSQL and S3.
const world = await startWorld({ ...(await embeddedStorage()), DATABASE_URL: '', REDIS_URL: '', S3_URL: '' });

async function restored(t, folder) {
  const config = readConfig(await emptyStorage());
  await restoreBackup(config, folder);
  const ctx = await openContext(config);
  t.after(() => ctx.close());
  return ctx;
}

async function contents(ctx) {
  const all = {};
  for (const { name } of await describeTables(ctx.database.pool)) {
    const { rows } = await ctx.database.pool.query(`SELECT * FROM ${name}`);
    all[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  for (const key of await storedFiles(ctx.files)) all[key] = await ctx.files.get(key);
  return all;
}

test('a restore gives back every row, file and secret', async (t) => {
  await tryEveryFeature(world.patch(), world.url);
  await world.settled();
  const copy = await restored(t, await makeBackup(world.ctx));
  assert.deepEqual(await contents(copy), await contents(world.ctx));
  assert.equal(fs.readFileSync(path.join(copy.config.dataDir, 'secret'), 'utf8'), world.ctx.config.secret);
});

test('a restore brings back nobody deleted since, and keeps whoever changed their mind', async (t) => {
  const make = world.patch();
  const [hirer, author] = [await make.hirer(), await make.hirer()];
  const [stays, waiting, erased, returned] = [
    await make.pro(),
    await make.pro(),
    await make.pro(),
    await make.pro(),
  ];
  const avatar = await erased.upload('avatar', await picture());
  await reviewedHire(make, author, stays, { stars: 1 });
  world.advance({ minutes: 1 });
  const undecided = await leave(make, returned);
  const folder = await makeBackup(world.ctx);

  await undecided.post('/me/deletion/restore');
  await waiting.post('/me/deletion');
  await author.post('/me/deletion', { removeReviews: true });
  await eraseNow(make, erased);

  const env = await emptyStorage();
  await runCli(['restore', folder], env);
  const server = await startServer({ env });
  t.after(() => server.stop());
  const again = (person) => apiClient(server.url, person.token);
  assert.deepEqual((await foundBy(again(hirer), make)).sort(), [stays.id, returned.id].sort());
  for (const person of [waiting, erased, author]) await refused(again(person).get('/me'), 401);
  await refused(again(hirer).get(avatar.url), 404);
  assert.equal((await again(hirer).get(`/pros/${stays.id}`)).ratingCount, 0);
  assert.equal((await make.job(again(hirer))).status, 'open');

  await assert.rejects(runCli(['restore', folder], env), /Another server is using/);
  await server.stop();
  await assert.rejects(runCli(['restore', folder], env), /needs an empty DATA_DIR or a new database/);
  assert.match((await runCli(['backup'], env)).stdout, /Backed up to /);
});

test('a damaged backup is named, no server starts on the half of it, and a second try mends it', async () => {
  const damaged = path.join(tempFolder(), 'backup');
  fs.cpSync(SAMPLE, damaged, { recursive: true });
  fs.rmSync(path.join(damaged, 'files'), { recursive: true });
  const env = await emptyStorage();
  await assert.rejects(restoreBackup(readConfig(env), damaged), /The backup is damaged/);
  await assert.rejects(startServer({ env }), /did not finish/);
  await restoreBackup(readConfig(env), SAMPLE);
});

test('the sample backup is restored and migrated whole', async (t) => {
  const { tables, files } = JSON.parse(fs.readFileSync(path.join(SAMPLE, 'manifest.json')));
  const ctx = await restored(t, SAMPLE);
  const all = await contents(ctx);
  for (const { name, rows } of tables) assert.equal(all[name].length, rows, name);
  assert.equal((await storedFiles(ctx.files)).length, files);
  assert.match(all.messages.join(), /नमस्ते 🙏/);
});

test('the embedded server backs up each night, or after a missed one, and keeps nothing past 14 days', async () => {
  const config = { ...world.ctx.config, backupDir: tempFolder() };
  /** Runs the hourly check on a day of March, and gives when the backups then held were made. */
  async function heldAfter(day, time) {
    await backupTask.run({ ...world.ctx, config, now: () => new Date(`2027-03-${day}T${time}+05:30`) });
    const backups = await listBackups(config.backupDir);
    return backups.map(({ madeAt }) => `${istDate(madeAt).slice(-2)} ${istTime(madeAt)}`);
  }
  assert.deepEqual(await heldAfter(10, '15:40'), ['10 15:40']);
  assert.deepEqual(await heldAfter(11, '01:40'), ['10 15:40']);
  assert.deepEqual(await heldAfter(11, '02:40'), ['10 15:40', '11 02:40']);
  assert.deepEqual(await heldAfter(11, '04:40'), ['10 15:40', '11 02:40']);
  assert.deepEqual(await heldAfter(11, '19:40'), ['10 15:40', '11 02:40']);
  assert.deepEqual(await heldAfter(24, '15:40'), ['11 02:40', '24 15:40']);
});
