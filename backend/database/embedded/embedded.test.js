import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { copyEmptyDatabase } from '../../test/empty-database.js';
import { bytesFound, tempFolder } from '../../test/temp-folder.js';
import { ENGINE_VERSION, openEngine } from './engine.js';
import { openEmbedded } from './index.js';
import { lockFolder } from './lock.js';
import { tidy } from './upkeep.js';

async function emptyDatabase() {
  const dir = path.join(tempFolder(), 'database');
  await copyEmptyDatabase(dir);
  return dir;
}

async function open(t, dir) {
  const database = await openEmbedded({ dir, log: console });
  t.after(() => database.close());
  return database;
}

test('a commit is flushed to the disk before it is acknowledged', async (t) => {
  const engine = await openEngine(await emptyDatabase());
  await engine.exec('CREATE TABLE notes (body text)');
  const fsync = t.mock.method(fs, 'fsyncSync');
  syncBuiltinESMExports();
  await engine.exec('SELECT * FROM notes');
  assert.equal(fsync.mock.callCount(), 0);
  await engine.exec("INSERT INTO notes VALUES ('kept')");
  assert.ok(fsync.mock.callCount() > 0);
  await engine.close();
});

test('a killed process frees the folder and keeps what it committed', async (t) => {
  const dir = await emptyDatabase();
  const script = `
    import { openEmbedded } from ${JSON.stringify(import.meta.resolve('./index.js'))};
    const { pool } = await openEmbedded({ dir: process.argv[1], log: console });
    await pool.query("CREATE TABLE notes AS SELECT 'kept' AS body");
    console.log('written');`;
  const child = spawn(process.execPath, ['--input-type=module', '--eval', script, dir]);
  t.after(() => child.kill('SIGKILL'));
  await once(child.stdout, 'data');
  await assert.rejects(openEmbedded({ dir, log: console }), /Another server is using/);
  child.kill('SIGKILL');
  await once(child, 'exit');

  const { pool } = await open(t, dir);
  assert.deepEqual((await pool.query('SELECT body FROM notes')).rows, [{ body: 'kept' }]);
});

test('at most one of many contenders gets the lock, however long its path', async () => {
  const folder = path.join(tempFolder(), 'long'.repeat(50), 'database.lock');
  const tries = await Promise.allSettled(Array.from({ length: 8 }, () => lockFolder(folder)));
  const winners = tries.filter(({ status }) => status === 'fulfilled');
  assert.ok(winners.length <= 1);
  await winners[0]?.value();

  const unlock = await lockFolder(folder);
  await assert.rejects(lockFolder(folder), { code: 'DATA_IN_USE' });
  await unlock();
});

test('a dropped connection leaves no open transaction to the next one', async (t) => {
  const { pool } = await open(t, await emptyDatabase());
  const client = await pool.connect();
  await client.query('BEGIN; CREATE TABLE half_made (id int)');
  client.release(true);
  assert.deepEqual((await pool.query("SELECT to_regclass('half_made') AS found")).rows, [{ found: null }]);
});

test('scrubbing leaves deleted text in no file, even of a table that is now empty', async (t) => {
  const dir = await emptyDatabase();
  const { pool, scrub } = await open(t, dir);
  await pool.query(`
    CREATE TABLE people AS SELECT unnest(ARRAY['Forgetmenot', 'Stays']) AS name FROM generate_series(1, 50);
    CREATE INDEX ON people (name);
    CREATE TABLE emptied AS TABLE people;
    ANALYZE people, emptied`);
  await pool.query("DELETE FROM people WHERE name <> 'Stays'; DELETE FROM emptied");
  assert.notDeepEqual(bytesFound(dir, ['Forgetmenot']), []);
  await scrub();
  assert.deepEqual(bytesFound(dir, ['Forgetmenot']), []);
});

test('upkeep gives the planner its statistics', async (t) => {
  const { pool } = await open(t, await emptyDatabase());
  await pool.query('CREATE TABLE numbers AS SELECT generate_series(1, 50) AS number');
  await tidy(pool);
  assert.equal((await pool.query("SELECT FROM pg_stats WHERE tablename = 'numbers'")).rowCount, 1);
});

test("another version's folder is refused, with the way forward", async () => {
  const dir = await emptyDatabase();
  fs.writeFileSync(path.join(dir, 'ENGINE'), 'pglite-0.5');
  await assert.rejects(openEmbedded({ dir, log: console }), /written by pglite-0\.5.*Restore a backup/);
});

test('the recorded engine version follows the pinned package', () => {
  const { dependencies } = JSON.parse(fs.readFileSync(new URL('../../package.json', import.meta.url)));
  assert.ok(`pglite-${dependencies['@electric-sql/pglite']}`.startsWith(`${ENGINE_VERSION}.`));
});
