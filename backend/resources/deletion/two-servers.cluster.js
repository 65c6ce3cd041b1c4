import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pg from 'pg';
import { readConfig } from '../../config.js';
import { createFiles } from '../../services/files.js';
import { photo, purgeInProcess, reviewedHire, storedFiles } from '../../test/leaving.js';
import { apiClient, peopleOn } from '../../test/remote-people.js';
import { eventually, startServer } from '../../test/server-process.js';
import { clusterStorage, newDataDir, queryOnce } from '../../test/storage.js';

const PAIRS = 3;

const storage = await clusterStorage();
const query = (text) => queryOnce(storage.DATABASE_URL, text);
const count = async (rows) => (await query(`select from ${rows}`)).rowCount;
const start = () => startServer({ env: { ...storage, DATA_DIR: newDataDir() } });
const servers = [await start(), await start()];
const stopServers = () => Promise.all(servers.map((server) => server.stop()));
after(stopServers);
const make = peopleOn(servers[0]);

/** Hirers and the cooks whom they hired and reviewed, who have all asked for deletion. */
async function leavers() {
  await query('delete from erasures');
  const people = [];
  while (people.length < 2 * PAIRS) {
    const [hirer, pro] = [await make.hirer(), await make.pro()];
    await pro.upload('avatar', await photo());
    await reviewedHire(make, hirer, pro, { stars: 3, text: 'Fine' });
    people.push(hirer, pro);
  }
  for (const person of people) await person.post('/me/deletion');
  return people;
}

/** Starts each purge once the one before is held up in its transaction, then lets them all go. */
async function together(purges) {
  const gate = new pg.Client({ connectionString: storage.DATABASE_URL });
  await gate.connect();
  await gate.query('begin; lock table erasures in exclusive mode');
  const waiting = `pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    and (query like '%erasures%' or query like 'select pg_advisory_xact_lock($1)')`;
  const running = [];
  try {
    for (const purge of purges) {
      running.push(purge());
      await eventually(async () => (await count(waiting)) >= running.length, 'a purge to reach the gate');
    }
  } finally {
    await gate.end();
  }
  return Promise.all(running);
}

async function assertEachErasedOnce() {
  for (const table of ['users', 'hires', 'reviews']) assert.equal(await count(table), 0, table);
  assert.equal(await count('erasures'), 2 * PAIRS);
  assert.equal(await count('erasures where files_removed_at is null or scrubbed_at is null'), 0);
  assert.deepEqual(await storedFiles(createFiles(readConfig(storage))), []);
}

test('Erase now, sent to two servers at once by both sides of a hire, erases each account once', async () => {
  const requests = [];
  for (const person of await leavers()) {
    const { token } = await make.signIn(person.contact);
    requests.push(
      ...servers.map(
        ({ url }) =>
          () =>
            apiClient(url, token).post('/me/deletion/erase'),
      ),
    );
  }
  await together(requests);
  await assertEachErasedOnce();
});

test('when one of three purging processes is killed in its transaction, the others share what is left', async () => {
  await leavers();
  await stopServers();
  const purges = ['before the commit', undefined, undefined].map(
    (step) => () => purgeInProcess(storage, step),
  );
  assert.deepEqual(await together(purges), [
    [null, 'SIGKILL'],
    [0, null],
    [0, null],
  ]);
  await assertEachErasedOnce();
});
