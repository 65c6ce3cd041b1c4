import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startObjectStore, startPostgres, startRedis } from '../engines.js';
import { apiClient, newPhone, peopleOn } from '../remote-people.js';
import { eventually, startServer } from '../server-process.js';
import { clusterStorage, newDataDir, queryOnce } from '../storage.js';
import { refused } from '../world.js';
import { picture } from '../pictures.js';
import { persist, startWriting } from './writers.js';

// Engines of its own, since it stops them.
const [postgres, redis, objectStore] = await Promise.all([startPostgres(), startRedis(), startObjectStore()]);
const storage = await clusterStorage({ ...postgres.settings, ...redis.settings, ...objectStore.settings });
const server = await startServer({ env: storage });
after(() => Promise.all([server.stop('SIGKILL'), postgres.stop(), redis.stop(), objectStore.stop()]));
const stranger = apiClient(server.url);

/** Stops an engine under mixed writes, runs `meanwhile`, and sees the same server recover. */
async function throughOutage(engine, meanwhile) {
  const writers = await startWriting(server, 9);
  await writers.progress();
  await engine.stop();
  try {
    await meanwhile();
    await eventually(() => writers.outages.length > 0, 'a write to be refused');
  } finally {
    await engine.start();
    await writers.progress();
    await writers.finish();
  }
  const told = new Set(writers.outages.map((error) => error.body?.error.code));
  assert.deepEqual([...told], ['unavailable']);
}

test('PostgreSQL crashes and comes back', async () => {
  await throughOutage(postgres, () => refused(stranger.get('/health'), 503, 'unavailable'));
  const locks = () =>
    queryOnce(storage.DATABASE_URL, "SELECT FROM pg_locks WHERE locktype = 'advisory' AND objsubid = 2");
  await eventually(async () => (await locks()).rowCount === 5, 'the server to show its terms again');
  const outOfStep = startServer({ env: { ...storage, DATA_DIR: newDataDir(), SECRET: 'x'.repeat(32) } });
  await assert.rejects(outOfStep, /SECRET differs/);
});

test('Redis is killed and comes back, and reading goes on meanwhile', async () => {
  const hirer = await peopleOn(server).hirer();
  await throughOutage(redis, async () => {
    await refused(stranger.post('/auth/otp/request', { phone: newPhone() }), 503, 'unavailable');
    assert.equal((await hirer.get('/me')).id, hirer.id);
  });
});

test('the object store fails and comes back, and the picture that was there stays', async () => {
  const cook = await peopleOn(server).pro();
  const before = await cook.upload('avatar', await picture());
  const bytes = await cook.get(before.url);
  await throughOutage(objectStore, async () => {
    await refused(cook.upload('avatar', await picture(90, 90)), 503, 'unavailable');
    await refused(cook.get(before.url), 503, 'unavailable');
  });
  assert.deepEqual(await persist(() => cook.get(before.url)), bytes);
});
