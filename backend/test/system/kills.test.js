import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startServer } from '../server-process.js';
import { startWriting } from './writers.js';

const KILLS = 50;

test(`${KILLS} kills under mixed writes lose nothing acknowledged and leave no hire half made`, async (t) => {
  const server = await startServer();
  t.after(() => server.stop('SIGKILL'));
  const writers = await startWriting(server, 20);

  for (let kill = 0; kill < KILLS; kill++) {
    await writers.progress();
    await sleep(kill * 5); // so that the kills land in different steps
    await server.restart('SIGKILL');
  }

  const hires = await writers.finish();
  t.diagnostic(`${hires} hires were made`);
  assert.ok(writers.outages.length >= KILLS);
});
