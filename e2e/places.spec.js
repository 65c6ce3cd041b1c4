import { expect, expectAccessible, test } from './support/index.js';
import { expectMovedEast, placeSearch, saveLocation, tapEast } from './support/places.js';

const button = (page, name) => page.getByRole('button', { name });

test('a misspelt locality is found, and a tap on the rings moves its point', async ({ make, open }) => {
  const hirer = await make.hirer();
  const [found] = (await hirer.get('/geo/locality?q=Malleshwaram')).items;
  const page = await open(hirer, { path: 'location' });
  await placeSearch(page).fill('maleswaram bangalore');
  await expect(page.getByTestId('place-result').first()).toContainText('Malleshwaram');
  await expectAccessible(page);
  await page.getByTestId('place-result').first().click();
  await expect(page.getByText('Malleshwaram, Bengaluru')).toBeVisible();
  await expectAccessible(page);
  await tapEast(page);

  const location = await saveLocation(page, hirer);
  expect(location).toMatchObject({ locality: 'Malleshwaram', city: 'Bengaluru' });
  expectMovedEast(location, found);
});

test('"use my location" saves the exact point under its locality', async ({ make, open }) => {
  const hirer = await make.hirer();
  const geolocation = { latitude: 19.1176, longitude: 72.906 };
  const page = await open(hirer, {
    path: 'location',
    theme: 'dark',
    geolocation,
    permissions: ['geolocation'],
  });
  await button(page, 'Use my location').click();
  await expect(page.getByText('Powai, Mumbai')).toBeVisible();
  await expectAccessible(page);

  expect(await saveLocation(page, hirer)).toEqual({
    lat: 19.1176,
    lng: 72.906,
    locality: 'Powai',
    city: 'Mumbai',
  });
});

test('with location refused, a PIN typed in Devanagari does instead', async ({ make, open }) => {
  const hirer = await make.hirer();
  const page = await open(hirer, { path: 'location', permissions: [] });
  await button(page, 'Use my location').click();
  await expect(page.getByText(/Type your area or PIN code instead/)).toBeVisible();
  await expect(placeSearch(page)).toBeFocused();
  await placeSearch(page).fill('११००२४');
  await page.getByTestId('place-result').first().click();

  expect(await saveLocation(page, hirer)).toMatchObject({ locality: 'Lajpat Nagar', city: 'Delhi' });
});

test('a Hindi reader types and reads a place in Devanagari', async ({ make, open }) => {
  const page = await open(await make.hirer(), { path: 'location', language: 'hi' });
  await page.getByRole('textbox').fill('कनॉट प्लेस');
  await page
    .getByTestId('place-result')
    .filter({ hasText: /कनॉट प्लेस.*दिल्ली/ })
    .click();
  await expect(page.getByText('कनॉट प्लेस, दिल्ली')).toBeVisible();
});
