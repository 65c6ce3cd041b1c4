import sharp from 'sharp';
import { picture } from '../backend/test/pictures.js';
import { button } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

const tick = (scope, name) => scope.getByRole('checkbox', { name, exact: true }).click();
const GUESTS = { name: 'Most guests you can cook for' };

async function openEditor(open, pro, options) {
  const page = await open(pro, { path: 'profile', ...options });
  await button(page, 'Edit profile').click();
  return page;
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Edit profile')).toBeVisible();
}

async function addPhotos(page, buttonName, files) {
  await button(page, buttonName).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles(files);
}

test('a cook fills in every part of the profile and previews it in each category', async ({ make, open }) => {
  const pro = await make.pro();
  const page = await openEditor(open, pro, { width: 360 });

  await tick(page, 'Party Cook');
  await page.getByRole('textbox', GUESTS).fill('120');
  await button(page, 'Add Catering').click();
  await tick(page, 'Buffet');
  await page.getByLabel('Rate a month').fill('₹ 7,500');
  await page.getByLabel('Rate a plate').fill('५००');
  await tick(page, 'Jain');
  await button(page, 'Add: Cuisines').click();
  await tick(page.getByRole('dialog'), 'Udupi');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await tick(page, 'Morning');
  await tick(page.getByRole('group', { name: 'Morning' }), 'Sat');
  await button(page, 'Other hours').click();
  await page.getByLabel('From', { exact: true }).selectOption('22:00');
  await page.getByLabel('To', { exact: true }).selectOption('02:00');
  await button(page, 'More: Years of experience').click();
  await tick(page, 'Hindi');
  await page.getByLabel('A few words for hirers').fill('<b>Dosas</b> & more');
  await expectAccessible(page);

  await button(page, 'Preview').click();
  await expect(page.getByTestId('pro-card')).toHaveText([
    /₹7,500 a month/,
    /₹500 a plate.*Party Cook/,
    /₹500 a plate.*Catering/,
  ]);
  await button(page, 'Close').click();
  await save(page);

  const weekdays = [1, 2, 3, 4, 5];
  expect(await pro.get('/me/profile')).toMatchObject({
    categories: ['house_cook', 'party_cook', 'catering'],
    maxGuests: 120,
    serviceStyles: ['buffet'],
    rateMonthly: 7500,
    ratePerPlate: 500,
    menuTypes: ['veg', 'jain'],
    cuisines: ['udupi'],
    experienceYears: 1,
    languages: ['hindi'],
    bio: '<b>Dosas</b> & more',
    availability: [
      ...weekdays.map((weekday) => ({ weekday, startTime: '06:00', endTime: '10:00' })),
      ...weekdays.map((weekday) => ({ weekday, startTime: '22:00', endTime: '02:00' })),
    ],
  });
});

test('a cook sees what the profile lacks, and a tap leads to just that part', async ({ make, open }) => {
  const page = await open(await make.pro(), { path: 'profile' });
  await expect(page.getByText('0 of 8 done')).toBeVisible();
  await button(page, 'Say what you charge').click();
  await page.getByLabel('Rate a month').fill('7.5k');
  await save(page);
  await expect(page.getByText('1 of 8 done')).toBeVisible();
  await expect(button(page, 'Say what you charge')).toBeHidden();
});

test('food photos are added before the profile is first saved, and outlast a reload', async ({
  make,
  open,
}) => {
  const pro = await make.signIn();
  await pro.put('/me', { role: 'pro', name: 'Sunita', location: make.at(), acceptedTerms: true });
  const page = await open(pro);
  await addPhotos(page, 'Add food photos', {
    name: 'dal.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture(),
  });
  await expect(page.getByRole('img', { name: 'Food photo 1' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('img', { name: 'Food photo 1' })).toBeVisible();

  await tick(page, 'House Cook');
  await button(page, 'Find work').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  expect((await pro.get('/me/profile')).gallery).toHaveLength(1);
});

test('a refused save scrolls to its first problem, and leaving asks first', async ({ make, open }) => {
  const page = await openEditor(open, await make.pro());
  await page.getByLabel('Rate a month').fill('5000-6000');
  await page.getByLabel('A few words for hirers').fill('Call 98765 43210');
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect(page.getByRole('alert').first()).toBeInViewport();

  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Rate a month')).toHaveValue('5000-6000');
});

test('lowering the maximum names the application it ends before saving', async ({ make, open }) => {
  const pro = await make.pro({ categories: ['party_cook'], maxGuests: 50 });
  const job = await make.job(await make.hirer(), {
    category: 'party_cook',
    guestCount: 40,
    title: 'Birthday lunch',
  });
  await pro.post(`/jobs/${job.id}/applications`);

  const page = await openEditor(open, pro);
  await page.getByRole('radio', { name: '20', exact: true }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Birthday lunch');
  expect((await pro.get('/me/profile')).maxGuests).toBe(50);

  await button(page, 'Save anyway').click();
  await expect(button(page, 'Edit profile')).toBeVisible();
  expect((await pro.get('/me/profile')).maxGuests).toBe(20);
});

test('offline, the edit is kept and saved on the next tap', async ({ make, open }) => {
  const pro = await make.pro();
  const page = await openEditor(open, pro);
  await page.getByLabel('Rate a month').fill('9000');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByText('You are offline. Connect and try again.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await save(page);
  expect((await pro.get('/me/profile')).rateMonthly).toBe(9000);
});

test('photos are shrunk on the device, shown, and removed', async ({ make, open }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const buffer = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'grey', noise },
  })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 95 })
    .toBuffer();
  const photo = { name: 'a.jpg', mimeType: 'image/jpeg', buffer };

  const pro = await make.pro();
  const page = await open(pro, { path: 'profile/edit?part=photo' });
  await addPhotos(page, 'Add food photos', {
    name: 'a.png',
    mimeType: 'image/png',
    buffer: Buffer.from('<html></html>'),
  });
  await expect(page.getByText('This is not a JPG, PNG or WebP picture.')).toBeVisible();
  await button(page, 'Close').click();

  const upload = page.waitForRequest((request) => request.url().includes('kind=gallery'));
  await addPhotos(page, 'Add food photos', photo);
  await expect(page.getByRole('img', { name: 'Food photo 1' })).toBeVisible({ timeout: 30_000 });
  expect(Number(await (await upload).headerValue('content-length'))).toBeLessThan(513_000);
  const [{ url }] = (await pro.get('/me/profile')).gallery;
  expect(await sharp(await pro.get(url)).metadata()).toMatchObject({ width: 1200, height: 1600 });

  await addPhotos(page, 'Add your photo', { ...photo, buffer: await sharp(buffer).resize(200).toBuffer() });
  await expect(button(page, 'Change photo')).toBeVisible();
  await expectAccessible(page);

  for (const name of ['Remove photo', 'Remove food photo 1']) {
    await button(page, name).click();
    await button(page, 'Remove').click();
    await expect(button(page, name)).toBeHidden();
  }
});
