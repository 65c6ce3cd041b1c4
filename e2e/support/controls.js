import { expect } from '@playwright/test';

/** The screen on show. Covered screens and other tabs stay in the page, out of the accessibility tree. */
export const shown = (page) => page.getByRole('main');

export const sheet = (page) => page.getByRole('dialog').last();
export const visibleText = (page, text) => page.getByText(text).filter({ visible: true });

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const textbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Taps each of these buttons in turn, such as a move and the answer to its question. */
export async function tap(scope, ...names) {
  for (const name of names) await button(scope, name).click();
}

/** Picks each of these chips. */
export async function pick(page, ...names) {
  for (const name of names) {
    const chip = (role) => page.getByRole(role, { name, exact: true });
    await chip('radio').or(chip('checkbox')).click();
  }
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** The card with this test id, on the screen on show, that holds `text`. */
export const card = (page, testId, text = '') => shown(page).getByTestId(testId).filter({ hasText: text });

export const expectScreen = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true, level: 1 })).toBeVisible();

export const expectToast = (page, text) =>
  expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
