import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { readConfig } from '../config.js';
import { openDatabase } from '../database/connect.js';
import { eventually } from '../test/server-process.js';
import { emptyStorage } from '../test/storage.js';
import { bytesFound, tempFolder } from '../test/temp-folder.js';
import { createBus } from './bus.js';
import { createFiles, diskFiles } from './files.js';
import { createLimits } from './limits.js';
import { startTimers } from './timers.js';

// The same expectations hold for the one-machine forms and, under test:cluster, for S3 and Redis.
const config = readConfig(await emptyStorage());
const [files, bus, limits] = [createFiles(config), createBus(config), createLimits(config)];
after(() => Promise.all([bus.close(), limits.close()]));

async function allKeys() {
  const keys = [];
  for await (const key of files.keys()) keys.push(key);
  return keys.sort();
}

test('a file is stored, listed and removed, and removing it again is harmless', async () => {
  const bytes = Buffer.from([0, 255, 13, 10]);
  assert.deepEqual(await allKeys(), []);
  await files.put('a/one', bytes);
  await files.put('two', bytes);
  assert.deepEqual(await files.get('a/one'), bytes);
  assert.deepEqual(await allKeys(), ['a/one', 'two']);
  await files.remove('a/one');
  await files.remove('a/one');
  assert.equal(await files.get('a/one'), null);
  assert.deepEqual(await allKeys(), ['two']);
});

test('a key cannot leave the store', async () => {
  for (const key of ['../secret', '/etc', 'a/../../b', 'a?b', ''])
    await assert.rejects(files.get(key), /file key/);
});

test('a draft left by a crash goes with its file', async () => {
  const folder = tempFolder();
  fs.writeFileSync(path.join(folder, 'photo.part'), 'half a face');
  await diskFiles(folder).remove('photo');
  assert.deepEqual(bytesFound(folder, ['face']), []);
});

test("a message reaches its channel's subscribers, in order, until they leave", async () => {
  const [stays, leaves, elsewhere] = [[], [], []];
  await bus.subscribe('kitchen', (message) => stays.push(message[0]));
  const leave = await bus.subscribe('kitchen', (message) => leaves.push(message[0]));
  await bus.subscribe('hall', (message) => elsewhere.push(message[0]));
  await bus.publish('kitchen', Buffer.from([255]));
  await eventually(() => leaves.length === 1, 'the first message');
  leave();
  await bus.publish('kitchen', Buffer.from([0]));
  await eventually(() => stays.length === 2, 'the second message');
  assert.deepEqual([stays, leaves, elsewhere], [[255, 0], [255], []]);
});

test('a limit counts each name and key apart, and says how long to wait', async () => {
  const take = (name, key) => limits.take(name, key, { max: 2, seconds: 600 });
  assert.deepEqual([await take('codes', 'asha'), await take('codes', 'asha')], [0, 0]);
  const wait = await take('codes', 'asha');
  assert.ok(wait > 0 && wait <= 600);
  assert.deepEqual([await take('codes', 'ravi'), await take('posts', 'asha')], [0, 0]);
});

test('timed work runs at start, on one server at a time, and its errors stay out of the queue', async (t) => {
  const failures = [];
  const log = { error: ({ task }) => failures.push(task) };
  const { pool, close } = await openDatabase(config, log);
  let [running, mostAtOnce] = [0, 0];
  async function run() {
    mostAtOnce = Math.max(mostAtOnce, ++running);
    await sleep(500);
    running -= 1;
    throw new Error('about Asha');
  }
  const start = () => startTimers({ pool, log }, [{ name: 'sweep', cron: '0 3 * * *', run }]);
  const servers = [await start(), await start()];
  t.after(close);

  await eventually(() => failures.length > 0, 'the first run');
  await Promise.all(servers.map((timers) => timers.stop()));
  assert.equal(mostAtOnce, 1);
  assert.equal(failures[0], 'sweep');
  assert.equal((await pool.query("SELECT FROM pgboss.job AS job WHERE job::text LIKE '%Asha%'")).rowCount, 0);
});
