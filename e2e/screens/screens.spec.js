import { button, shown, visibleText } from '../support/controls.js';
import { expect, expectAccessible, test } from '../support/index.js';
import { addressOf, SCREEN_NAMES } from './registered.js';
import { WALKS } from './walks.js';

const PAGE_COLOURS = { dark: 'rgb(39, 41, 42)', light: 'rgb(254, 252, 232)' };

/** Chromium drops the change event if the page reads the query in that very frame, so the switch can be repeated. */
const switchTheme = (page, from, to) =>
  expect(async () => {
    await page.emulateMedia({ colorScheme: from });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme: to });
    await expect(page.locator('[role=main]').last()).toHaveCSS('background-color', PAGE_COLOURS[to], {
      timeout: 3000,
    });
  }).toPass();

async function expectAccessibleInBothThemes(page) {
  await switchTheme(page, 'light', 'dark');
  await expectAccessible(page);
  await switchTheme(page, 'dark', 'light');
  await expectAccessible(page);
}

async function visit(page, scene, { screen, shows, params, reach, taps = [] }) {
  const { path, query } = addressOf(screen, params?.(scene));
  await (reach ? reach(page) : page.goto(`${path}?${query}`));
  await expect(visibleText(page, shows).first()).toBeVisible();
  await expect(shown(page).getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page).toHaveURL(({ pathname }) => pathname === `/app/${path}`);
  await expectAccessibleInBothThemes(page);

  for (const name of taps) {
    await button(page, name).click();
    if (name !== 'Close') await expectAccessibleInBothThemes(page);
  }
}

test('every registered screen is a stop on one of the walks', () => {
  const visited = Object.values(WALKS).flatMap(({ stops }) => stops.map(({ screen }) => screen));
  expect([...new Set(visited)].sort()).toEqual([...SCREEN_NAMES].sort());
});

for (const [who, { begin, stops }] of Object.entries(WALKS)) {
  test(`axe finds nothing, in either theme, on the screens of ${who}`, async ({ make, open, server }) => {
    test.slow();
    const scene = await begin(make, server);
    const page = await open(scene.person, { permissions: ['microphone'] });
    for (const stop of stops) await test.step(stop.screen, () => visit(page, scene, stop));
    await scene.end?.();
  });
}
