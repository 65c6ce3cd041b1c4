import { expect, test } from './support/index.js';

const COOKS = 12;

test('Back returns to the same place in the results', async ({ make, open }) => {
  for (let index = 1; index < COOKS; index++) await make.pro({ km: 1 });
  await make.pro({ name: 'Meena Iyer', km: 4 });
  const page = await open(await make.hirer(), { path: 'search' });
  const results = page.getByTestId('results');
  const last = results.getByRole('button', { name: /^Meena Iyer/ });

  await expect(async () => {
    await results.evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
  await last.click();
  await expect(page.getByRole('button', { name: 'Invite to job' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(last).toBeInViewport();
});
