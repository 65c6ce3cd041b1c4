import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@cook/rules';
import { test as base, expect } from '@playwright/test';
import { MODERATORS, peopleOn } from '../../backend/test/remote-people.js';
import { startServer } from '../../backend/test/server-process.js';
import { openPhone } from './phone.js';

export { expect };
export { inDays, newPhone } from '../../backend/test/remote-people.js';
export { expectAccessible } from './accessibility.js';
export { photograph } from './photograph.js';

/** Points 0.6° (over 60 km) apart across the Deccan, so that no search or job board reaches the next. */
function* patchesOfIndia() {
  for (let lat = 17; lat < 26; lat += 0.6) {
    for (let lng = 74.6; lng < 82; lng += 0.6)
      yield { lat: Number(lat.toFixed(1)), lng: Number(lng.toFixed(1)) };
  }
  throw new Error('Every patch of India is taken');
}
const patches = patchesOfIndia();

const LONGEST_TEST_MS = 5 * 60_000;
const untilMidnightInIndia = () => DAY_MS - ((Date.now() + 5.5 * 3_600_000) % DAY_MS);

export const test = base.extend({
  /** "Today" must be one date throughout a test, so none starts in the last minutes of India's day. */
  oneDay: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      if (untilMidnightInIndia() < LONGEST_TEST_MS) await sleep(untilMidnightInIndia() + 1000);
      await provide();
    },
    { auto: true, timeout: 2 * LONGEST_TEST_MS },
  ],

  /** Settings for the server. A file that sets them, with `test.use`, gets a server of its own. */
  serverSettings: [{}, { option: true, scope: 'worker' }],

  server: [
    async ({ serverSettings }, provide) => {
      const server = await startServer({ env: { MODERATORS: MODERATORS.join(), ...serverSettings } });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  make: ({ server }, provide) => provide(peopleOn(server, patches.next().value)),

  async open({ browser, server }, provide, testInfo) {
    const pages = [];
    const faults = [];
    await provide(async (person, options) => {
      const page = await openPhone({ browser, server, faults, person, ...options });
      pages.push(page);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`page-${index + 1}.png`) });
      }
      await page.context().close();
    }
    expect(faults, 'uncaught errors and requests to other hosts').toEqual([]);
  },
});
