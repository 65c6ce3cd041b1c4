import fs from 'node:fs/promises';
import { photo, reviewedHire } from '../backend/test/leaving.js';
import { button } from './support/controls.js';
import { expect, expectAccessible, newPhone, test } from './support/index.js';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

const indianDate = (moment) =>
  new Date(moment).toLocaleDateString('en-IN', { dateStyle: 'long', timeZone: 'Asia/Kolkata' });

/** The taps from each role's first screen to the deletion screen. */
const WAYS_IN = {
  hirer: (page) => [page.getByRole('tab', { name: 'Account' }), button(page, 'Delete account')],
  pro: (page) => [
    page.getByRole('tab', { name: 'Profile' }),
    button(page, 'Settings'),
    button(page, 'Delete account'),
  ],
};

async function openDeletion(page, role) {
  for (const control of WAYS_IN[role](page)) await control.click();
}

async function confirmDeletion(page) {
  await button(page, 'Delete my account').click();
  const reply = page.waitForResponse((response) => response.request().method() === 'POST');
  await button(page, 'Yes, delete it').click();
  await expect(page.getByText('Your account is now hidden')).toBeVisible();
  return (await reply).json();
}

async function enterCode(page, server, phone) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone.slice(3));
  await button(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill(await server.codeFor(phone));
}

async function deleteAndSignIn({ page, server, person }) {
  await openDeletion(page, person.role);
  await confirmDeletion(page);
  await button(page, 'Done').click();
  await enterCode(page, server, person.phone);
  await expect(heading(page, 'Your account is being deleted')).toBeVisible();
}

test('check 10: a user requests deletion, and the profile disappears from search immediately', async ({
  make,
  open,
}) => {
  const pro = await make.pro({ name: 'Meena Iyer' });
  await make.pro({ name: 'Farida Begum' });
  const searcher = await open(await make.hirer(), { path: 'search' });
  await expect(searcher.getByText('Meena Iyer')).toBeVisible();

  const page = await open(pro);
  await openDeletion(page, 'pro');
  const { purgeAt } = await confirmDeletion(page);
  await expect(heading(page, `On ${indianDate(purgeAt)}`)).toBeVisible();

  await searcher.reload();
  await expect(searcher.getByText('Farida Begum')).toBeVisible();
  await expect(searcher.getByText('Meena Iyer')).toHaveCount(0);

  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(stored).not.toMatch(new RegExp(`Meena|${pro.token}|${pro.id}`));
});

for (const role of ['hirer', 'pro']) {
  test(`a ${role} requests deletion, then restores the account`, async ({ make, open, server }) => {
    const person = await make[role]();
    const page = await open(person);
    await deleteAndSignIn({ page, server, person });
    await expect(page.getByRole('tab')).toHaveCount(0);

    await button(page, 'Restore my account').click();
    await WAYS_IN[role](page)[0].click();
    await expect(page.getByText(person.name, { exact: true })).toBeVisible();
  });

  test(`a ${role} requests deletion, then erases the account`, async ({ make, open, server }) => {
    const person = await make[role]();
    const page = await open(person);
    await deleteAndSignIn({ page, server, person });

    await button(page, 'Erase now').click();
    await button(page, 'Yes, erase it').click();
    await expect(page.getByText('Your account has been erased')).toBeVisible({ timeout: 60_000 });
    expect(await make.signIn(person.contact)).toMatchObject({ name: null, role: null });
  });
}

/** Lets the POST reach the server, and loses its reply. */
const loseReplyTo = (page, path) =>
  page.route(`**${path}`, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch({ timeout: 60_000 });
    return route.abort('connectionreset');
  });

test('the receipts still come when the replies are lost', async ({ make, open, server }) => {
  const hirer = await make.hirer();
  const page = await open(hirer, { path: 'delete-account' });
  await loseReplyTo(page, '/me/deletion');
  await button(page, 'Delete my account').click();
  await button(page, 'Yes, delete it').click();
  await expect(page.getByText('Your account is now hidden')).toBeVisible();

  await button(page, 'Done').click();
  await enterCode(page, server, hirer.phone);
  await loseReplyTo(page, '/me/deletion/erase');
  await button(page, 'Erase now').click();
  await button(page, 'Yes, erase it').click();
  await expect(page.getByText('Your account has been erased')).toBeVisible({ timeout: 60_000 });
});

test("the screen gives the user's own counts, and the other side then sees a former user", async ({
  make,
  open,
}) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  await reviewedHire(make, hirer, pro, { stars: 2 });
  await make.hire(hirer, pro);
  for (const title of ['Breakfast', 'Dinner']) await make.job(hirer, { title });
  const cook = await open(pro, { path: 'hires' });
  await expect(cook.getByText(hirer.name).first()).toBeVisible();

  const page = await open(hirer, { path: 'delete-account' });
  for (const line of [
    '2 open jobs close.',
    '1 hire is cancelled.',
    'Your 1 review, shown as “Former user”.',
  ]) {
    await expect(page.getByText(line)).toBeVisible();
  }
  await page.getByRole('checkbox', { name: 'Remove my reviews too' }).click();
  await confirmDeletion(page);

  await expect(cook.getByText(hirer.name)).toHaveCount(0);
  await expect(cook.getByText('Former user').first()).toBeVisible();
  expect((await pro.get('/me/profile')).ratingCount).toBe(0);
});

test('/delete-account works in a plain browser, by one-time code', async ({ make, open, server }) => {
  const pro = await make.pro();
  const page = await open(null);
  await page.goto(`${server.url}/delete-account`);

  await enterCode(page, server, newPhone());
  await button(page, 'Continue').click();
  await expect(page.getByText('there is nothing to delete')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await enterCode(page, server, pro.phone);
  await button(page, 'Continue').click();
  await confirmDeletion(page);
  expect((await make.signIn(pro.contact)).status).toBe('deleted');
});

test('Download my data saves one file, with the photos in it', async ({ make, open }) => {
  const hirer = await make.hirer();
  const { url } = await hirer.upload('avatar', await photo());
  const page = await open(hirer, { path: 'account' });
  const saved = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();

  const { account, files } = JSON.parse(await fs.readFile(await (await saved).path()));
  expect(account).toMatchObject({ name: hirer.name, phone: hirer.phone });
  expect(files.map(({ base64 }) => base64)).toEqual([(await hirer.get(url)).toString('base64')]);
});

test('a suspended user sees why, and can delete the account but not erase it early', async ({
  make,
  open,
  server,
}) => {
  const pro = await make.pro();
  const page = await open(pro);
  await (await make.moderator()).post(`/moderation/users/${pro.id}/suspend`, { reason: 'Abusive messages' });
  await page.reload();
  await expect(page.getByText('Abusive messages').first()).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete account').click();
  await confirmDeletion(page);
  await button(page, 'Done').click();
  await enterCode(page, server, pro.phone);
  await expect(page.getByText('A suspended account cannot be erased early.')).toBeVisible();
  await expect(button(page, 'Erase now')).toHaveCount(0);
});
