import { expect, expectAccessible, test } from './support/index.js';
import { expectMovedEast, saveLocation, tapEast } from './support/places.js';

const STREETS = { tiles: ['https://api.mapbox.com/tiles/{z}/{x}/{y}.pbf'], minzoom: 0, maxzoom: 16 };

test.use({ serverSettings: { MAPBOX_TOKEN: 'pk.test.test' } });

/** Opens the picker with `answer` standing in for Mapbox, so that no request leaves the machine. */
async function openWithMapbox(open, hirer, answer) {
  const page = await open(hirer, { path: 'terms' });
  await page.route(/^https:\/\/\w+\.mapbox\.com\//, answer);
  await page.goto('location');
  return page;
}

test('the street map loads in India’s worldview and turns a tap into a point', async ({ make, open }) => {
  const hirer = await make.hirer();
  const asked = [];
  const page = await openWithMapbox(open, hirer, (route) => {
    asked.push(route.request().url());
    return route.fulfill(asked.at(-1).includes('streets-v8.json') ? { json: STREETS } : { body: '' });
  });
  await expect(page.locator('.mapboxgl-marker').getByTestId('chosen-point')).toBeVisible();
  await expect(page.getByTestId('ring-panel')).toBeHidden();
  await expectAccessible(page);
  await tapEast(page);

  expectMovedEast(await saveLocation(page, hirer), hirer.location);
  expect(asked.find((url) => url.includes('streets-v8.json'))).toContain('worldview=IN');
});

test('when the tiles cannot be had, the rings stay', async ({ make, open }) => {
  const hirer = await make.hirer();
  let refused = 0;
  const page = await openWithMapbox(open, hirer, (route) => {
    refused += 1;
    return route.fulfill({ status: 401, json: { message: 'Not Authorized' } });
  });
  await expect.poll(() => refused).toBeGreaterThan(0);

  await expect(page.locator('.mapboxgl-canvas')).toHaveCount(0);
  await expect(page.getByTestId('ring-panel')).toBeVisible();
});
