import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { entryFile, startServer } from '../server-process.js';
import { ON_CLUSTER } from '../storage.js';
import { startWriting } from './writers.js';

// A kill takes the embedded database down with it. PostgreSQL only loses a client.
const KILLS = ON_CLUSTER ? 10 : 50;

test(`${KILLS} kills under mixed writes lose nothing acknowledged and leave no hire half made`, async (t) => {
  // The server never lives long enough to gain from optimising the database's WebAssembly.
  const server = await startServer({ command: [process.execPath, '--liftoff-only', entryFile('server')] });
  t.after(() => server.stop('SIGKILL'));
  const writers = await startWriting(server, 12);

  for (let kill = 0; kill < KILLS; kill++) {
    await writers.progress();
    await sleep((kill * 250) / KILLS); // so that the kills land in different steps
    await server.restart('SIGKILL');
  }

  const hires = await writers.finish();
  t.diagnostic(`${hires} hires were made`);
  assert.ok(writers.outages.length >= KILLS);
});
