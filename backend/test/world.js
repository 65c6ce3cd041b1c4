import assert from 'node:assert/strict';
import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, istDate } from '@cook/rules';
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { openContext } from '../context.js';
import { forRequests } from '../database/connect.js';
import { tasks } from '../resources/index.js';
import { createLog } from '../services/log.js';
import { apiClient, MODERATORS, peopleOn } from './remote-people.js';
import { emptyStorage } from './storage.js';

const LONGEST_FILE_MS = 5 * 60_000;

/** Tests speak of "today", so a file does not begin if India's date is about to change under it. */
async function waitOutMidnight() {
  const dateAtEnd = istDate(new Date(Date.now() + LONGEST_FILE_MS));
  while (istDate(new Date()) !== dateAtEnd) await sleep(1000);
}

/**
 * The real app and database in this process, on a loopback port, with a clock that tests can move.
 * Call it once at the top of a test file; it closes after the file's tests.
 */
export async function startWorld(settings = {}) {
  await waitOutMidnight();
  const config = readConfig({
    MODERATORS: MODERATORS.join(),
    TRUST_PROXY: '127.0.0.1',
    ...(await emptyStorage()),
    ...settings,
  });
  const sent = new Map();
  const logged = [];
  let aheadMs = 0;
  const ctx = await openContext(config, {
    now: () => new Date(Date.now() + aheadMs),
    log: createLog(config, { write: (line) => logged.push(line) }),
    codes: {
      channels: ['phone', 'email'],
      send: async ({ phone, email }, code) => sent.set(phone ?? email, code),
    },
  });
  const app = await buildApp(forRequests(ctx));
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  after(async () => {
    await app.close();
    await ctx.close();
  });
  // A 500 tells the client nothing, so show the cause beside the failing test.
  process.on('exit', (code) => code && console.error(logged.join('')));

  let patches = 0;
  const world = {
    ctx,
    app,
    url,
    logged,
    stranger: apiClient(url),
    codeFor: (contact) => sent.get(contact),
    /** Makes people and jobs in a patch of India that no other caller's searches reach. */
    patch: () => peopleOn(world, { lat: 18 + Math.floor(patches / 8), lng: 75 + (patches++ % 8) }),
    advance({ days = 0, minutes = 0, seconds = 0 }) {
      aheadMs += days * DAY_MS + (minutes * 60 + seconds) * 1000;
    },
    resetClock: () => (aheadMs = 0),
    runTask: (name) => tasks.find((task) => task.name === name).run(ctx),
    /** Waits for what carries on after a reply: events, announcements and file removal. */
    settled: () => ctx.background.settled(),
  };
  return world;
}

/** Asserts that a call is refused with `status` (and `code`), and gives the reply's `error`. */
export async function refused(call, status, code) {
  const outcome = await call.then(
    (reply) => assert.fail(`Expected ${status}, but it gave ${JSON.stringify(reply)}`),
    (error) => error,
  );
  assert.equal(outcome.status, status, outcome.message);
  if (code) assert.equal(outcome.body.error.code, code);
  return outcome.body.error;
}
