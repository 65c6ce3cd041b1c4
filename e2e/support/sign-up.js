import { expect } from '@playwright/test';
import { pick, tap, textbox } from './controls.js';
import { placeSearch } from './places.js';

/** Signs in from Welcome with the code that the server prints. */
export async function signIn(page, server, contact, label = 'Mobile number') {
  await textbox(page, label).fill(contact);
  await tap(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.getByLabel('6-digit code').fill(await server.codeFor(contact.trim().toLowerCase()));
}

/** Fills in Role Select and continues. */
export async function introduce(page, { role, name, locality }) {
  await pick(page, role);
  await textbox(page, 'Your name').fill(name);
  await page.getByRole('button', { name: /^Location/ }).click();
  await placeSearch(page).fill(locality);
  await page.getByTestId('place-result').first().click();
  await tap(page, 'Confirm location');
  await page.getByRole('checkbox', { name: /18 or over/ }).click();
  await tap(page, 'Continue');
}
