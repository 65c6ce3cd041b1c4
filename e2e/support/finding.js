import { expect } from '@playwright/test';
import { button, sheet } from './controls.js';

export const cards = (page) => page.getByTestId('pro-card').filter({ visible: true });
export const tick = (page, name) => page.getByRole('checkbox', { name: `Compare ${name}` }).click();

/** The list holds these professionals and no others, from top to bottom. */
export async function expectListed(page, names) {
  // The list reuses its rows, so their order in the page is not their order on the screen.
  const fromTop = (rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.querySelector('[role=button]').ariaLabel.split(',')[0]);
  await expect.poll(() => cards(page).evaluateAll(fromTop)).toEqual(names);
}

/** Taps the chips with these labels in the open sheet. */
export async function choose(page, ...labels) {
  for (const label of labels) await sheet(page).getByLabel(label, { exact: true }).click();
}

export async function filterBy(page, ...labels) {
  await button(page, /^Filters/).click();
  await choose(page, 'Clear all', ...labels, 'Show results');
}

/** The same hours on each of the weekdays. */
export const hours = (weekdays, startTime, endTime) =>
  weekdays.map((weekday) => ({ weekday, startTime, endTime }));

/** Gives a professional a review, through a hire. */
export async function review(make, hirer, pro, stars, text) {
  const { id } = await make.hire(hirer, pro);
  await hirer.post(`/hires/${id}/complete`);
  await hirer.post(`/hires/${id}/review`, { stars, text });
}
