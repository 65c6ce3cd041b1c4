import { expect, expectAccessible, newPhone, test } from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });

test('a hirer changes their names and their number', async ({ make, open, server }) => {
  const hirer = await make.hirer();
  const page = await open(hirer, { path: 'account' });
  await button(page, 'Name, photo and role').click();
  await page.getByLabel('Your name').fill('आशा राव');
  await page.getByLabel(/^Business/).fill('Green Leaf Café');
  await button(page, 'Save').click();
  await expect(page.getByText('Green Leaf Café')).toBeVisible();

  const phone = newPhone();
  await button(page, 'Mobile number').click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone.slice(3));
  await button(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill(await server.codeFor(phone));
  await button(page, 'Save').click();
  await expect(button(page, 'Mobile number')).toContainText(phone.slice(-5));
  expect(await hirer.get('/me')).toMatchObject({ name: 'आशा राव', phone });
});

test('the role can change until the first job', async ({ make, open }) => {
  const [fresh, settled] = [await make.hirer(), await make.hirer()];
  await make.job(settled);
  const fixed = await open(settled, { path: 'settings/details' });
  await expect(fixed.getByText('Your role cannot change')).toBeVisible();

  const page = await open(fresh, { path: 'settings/details' });
  await button(page, 'Work as a cook instead').click();
  await button(page, 'Change role').click();
  await expect(button(page, 'Work as a cook instead')).toHaveCount(0);
  expect(await fresh.get('/me')).toMatchObject({ role: 'pro', onboarding: 'profile' });
});

test('the language and theme outlast logging out', async ({ make, open }) => {
  const page = await open(await make.hirer(), { path: 'account' });
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await button(page, 'लॉग आउट').click();
  await expect(button(page, 'कोड भेजें')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(39, 41, 42)');
  await expect(button(page, 'कोड भेजें')).toBeVisible();
});

for (const [theme, language] of [
  ['light', 'en'],
  ['dark', 'hi'],
]) {
  test(`the terms and privacy notice need no account (${theme}, ${language})`, async ({ open }) => {
    for (const [path, fact] of [
      ['terms', /18/],
      ['privacy', /275/],
    ]) {
      const page = await open(null, { path, theme, language });
      await expect(page.getByText(fact)).toBeVisible();
      await expect(page.getByText('[missing')).toHaveCount(0);
      await expectAccessible(page);
    }
  });

  test(`Settings is accessible in the ${theme} theme`, async ({ make, open }) => {
    const hirer = await make.hirer();
    for (const path of ['account', 'settings/details', 'settings/sign-in?channel=email']) {
      const page = await open(hirer, { path, theme });
      await expect(button(page, /Log out|Work as a cook|Send code/)).toBeVisible();
      await expectAccessible(page);
    }
  });
}
