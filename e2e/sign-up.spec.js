import { button } from './support/controls.js';
import { expect, expectAccessible, newPhone, test } from './support/index.js';
import { introduce, signIn } from './support/sign-up.js';

test('check 1: a new hirer signs up, sets a location and sees four categories and the empty states', async ({
  open,
  server,
}) => {
  const page = await open(null);
  await expect(button(page, 'Send code')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, server, newPhone());
  await expect(page.getByLabel('Your name')).toBeVisible();
  await expectAccessible(page);
  await introduce(page, { role: 'I need a cook', name: "Asha D'Souza", locality: 'Shillong' });

  for (const category of ['Chef', 'House Cook', 'Party Cook', 'Catering']) {
    await expect(page.getByRole('button', { name: new RegExp(`^${category}`) })).toBeVisible();
  }
  await expect(page.getByText('Post your first requirement.')).toBeVisible();
  await expect(page.getByText('No one nearby yet — widen the radius.')).toBeVisible();
});

test('a cook signs up by e-mail, resumes after closing the app and is listed', async ({ open, server }) => {
  const page = await open(null, { theme: 'dark' });
  await button(page, 'Use e-mail instead').click();
  await signIn(page, server, ` Sunita${Date.now()}@Example.com `, 'E-mail');
  await introduce(page, { role: 'I am a cook', name: 'सुनीता', locality: 'Imphal' });
  await expect(page.getByText('What work do you do?')).toBeVisible();

  await page.goto('./');
  await button(page, 'Find work').click();
  await expect(page.getByText('Choose at least one kind of work.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'House Cook' }).click();
  await expectAccessible(page);
  await button(page, 'Find work').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('सुनीता')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Show me in searches' })).toBeChecked();
});

test('a wrong code is explained, and a reload of the code screen returns to Welcome', async ({
  open,
  server,
}) => {
  const page = await open(null);
  const phone = newPhone();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page
    .getByLabel('6-digit code')
    .fill((await server.codeFor(phone)) === '000000' ? '111111' : '000000');

  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expectAccessible(page);
  expect(page.url()).not.toContain(phone.slice(3));

  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
});

test('the language chosen on Welcome is remembered', async ({ open }) => {
  const page = await open(null);
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await page.reload();
  await expect(button(page, 'कोड भेजें')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
});

test('an ended token returns to Welcome, and the next user finds nothing of the last', async ({
  make,
  open,
  server,
}) => {
  const first = await make.pro({ name: 'Farida Begum' });
  const page = await open(first, { path: 'profile' });
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(stored).toContain('Farida Begum');

  await first.post('/auth/logout');
  await page.reload();
  await signIn(page, server, newPhone());

  await expect(page.getByLabel('Your name')).toHaveValue('');
  expect(await stored()).not.toContain('Farida');
});
