import { picture } from '../backend/test/pictures.js';
import { expect, expectAccessible, test } from './support/index.js';

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

test('check 4: an ID goes from pending to a badge, and its number stays on the device', async ({
  make,
  open,
}) => {
  const pro = await make.pro({ name: 'Kavita Joshi' });
  const page = await open(pro, { path: 'id-check' });
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await page.getByRole('radio', { name: 'PAN' }).click();
  await page.getByRole('textbox', { name: 'ID number' }).fill('acupa 7085 r');
  await press(page, 'Add the ID');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles({ name: 'id.jpg', mimeType: 'image/jpeg', buffer: await picture() });
  await expect(page.getByText('Added. Change it')).toBeVisible();
  await press(page, 'Send for checking');
  await expect(page.getByText('Waiting for a moderator')).toBeVisible();
  expect(sent.join()).not.toMatch(/acupa/i);

  const desk = await open(await make.moderator(), { path: 'moderation/ids' });
  const card = desk.getByTestId('id-submission').filter({ hasText: pro.name });
  await press(card, 'View the ID');
  await expect(card.getByRole('img', { name: 'View the ID' })).toBeVisible();
  await press(card, 'Approve');
  await press(desk, 'Approve');
  await expect(page.getByText('Your ID is checked. The badge is on your profile').first()).toBeVisible();
  expect((await pro.get(`/pros/${pro.id}`)).verified).toBe(true);
});

test('a reported cook is suspended, writes to Support and is answered live', async ({ make, open }) => {
  const pro = await make.pro({ name: 'Ravi Menon' });
  const reporting = await open(await make.hirer(), { path: `report/user/${pro.id}` });
  await reporting.getByRole('radio', { name: 'Fraud' }).click();
  await press(reporting, 'Send report');
  await expect(reporting.getByText('A moderator will look at it')).toBeVisible();

  const desk = await open(await make.moderator(), { path: 'moderation/reports' });
  await press(desk, 'Suspend');
  await desk.getByRole('textbox').fill('Took an advance');
  await press(desk, 'Suspend');
  await expect.poll(async () => (await pro.get('/me')).status).toBe('suspended');

  const page = await open(pro, { path: 'support' });
  await page.getByRole('textbox').fill('Please look again');
  await press(page, 'Send');
  await expect(page.getByText('Automatic reply')).toBeVisible();
  await desk.getByRole('tab', { name: 'Tickets' }).click();
  await desk.getByText('Please look again').click();
  await desk.getByRole('textbox').fill('We are checking');
  await press(desk, 'Send');
  await expect(page.getByText('We are checking')).toBeVisible();
  await expectAccessible(page);
});
