import { distanceKm } from '@cook/rules';
import { expect } from '@playwright/test';

export const placeSearch = (page) => page.getByRole('textbox', { name: 'Area, city or PIN code' });

/** Confirms the picker's place, and gives the location that the server then holds for `person`. */
export async function saveLocation(page, person) {
  const saved = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Confirm location' }).click();
  await saved;
  return (await person.get('/me')).location;
}

/** Taps halfway to the map's east edge, which is a little under 1 km, and waits for the pin to follow. */
export async function tapEast(page) {
  const map = page.getByTestId('map');
  const { x, width, height } = await map.boundingBox();
  await map.tap({ position: { x: width * 0.75, y: height / 2 } });
  const pinAt = async () => (await page.getByTestId('chosen-point').boundingBox())?.x;
  await expect.poll(pinAt).toBeGreaterThan(x + width * 0.6);
}

export function expectMovedEast(location, from) {
  expect(location.lng).toBeGreaterThan(from.lng);
  expect(location.lat).toBeCloseTo(from.lat, 3);
  expect(distanceKm(location, from)).toBeCloseTo(0.85, 1);
}
