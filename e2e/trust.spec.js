import { PDF, picture, submitId } from '../backend/test/pictures.js';
import { button, card, openTab, pick, sheet, tap, visibleText } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

const DESKTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

// A server of its own, since other files leave IDs and reports in the queues that moderators share.
test.use({ serverSettings: {} });

/** Takes a decision on a card of the console, and waits for the card to leave its queue. */
async function decide(item, move, reason) {
  const dialog = sheet(item.page());
  await tap(item, move);
  if (reason) await dialog.getByRole('textbox').fill(reason);
  await tap(dialog, move);
  await expect(item).toHaveCount(0);
}

async function sendReport(page, reason) {
  await pick(page, reason);
  await tap(page, 'Send report');
  await expect(page.getByText('A moderator will look at it')).toBeVisible();
  await tap(page, 'Done');
}

test('check 4: an ID goes from pending to a badge, and its number stays on the device', async ({
  make,
  open,
}) => {
  const pro = await make.pro({ name: 'Kavita Joshi' });
  const page = await open(pro, { path: 'id-check' });
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData()));
  await page.getByRole('combobox', { name: 'Kind of ID' }).selectOption('PAN');
  await page.getByRole('textbox', { name: 'ID number' }).fill('acupa 7085 r');
  await tap(page, 'Add the ID');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a file')]);
  await chooser.setFiles({ name: 'id.jpg', mimeType: 'image/jpeg', buffer: await picture() });
  await expect(button(page, 'Change it')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Send for checking');
  await expect(page.getByText('Waiting for a moderator')).toBeVisible();
  expect(sent.join()).not.toMatch(/acupa/i);

  const desk = await open(await make.moderator(), { path: 'moderation/ids', ...DESKTOP });
  const item = card(desk, 'id-submission', pro.name);
  await tap(item, 'View the ID');
  await expect(item.getByRole('img', { name: 'The ID of Kavita Joshi' })).toBeVisible();
  await decide(item, 'Approve');
  await expect(page.getByText('Hirers see the badge beside your name.')).toBeVisible();
  await page.goto('notifications');
  await expect(page.getByText('Your ID is checked. The badge is on your profile')).toBeVisible();

  const profile = await open(await make.hirer(), { path: `pros/${pro.id}` });
  await expect(profile.getByText('ID checked')).toBeVisible();
});

test('a moderator gets a PDF ID to open in a tab, and the cook reads why it was rejected', async ({
  make,
  open,
}) => {
  const pro = await make.pro({ name: 'Imran Sheikh' });
  await submitId(pro, PDF);
  const desk = await open(await make.moderator(), { path: 'moderation/ids', ...DESKTOP });
  const item = card(desk, 'id-submission', pro.name);
  await tap(item, 'View the ID');
  // Not every build of Chromium has a PDF viewer, so the test reads what the tab would be given.
  await desk.evaluate(() => {
    globalThis.opened = new Promise((resolve) => (globalThis.open = resolve));
  });
  await tap(item, 'Open the PDF');
  const opened = await desk.evaluate(async () => {
    const file = await (await fetch(await globalThis.opened)).blob();
    return [file.type, await file.text()];
  });
  expect(opened).toEqual(['application/pdf', String(PDF)]);

  await decide(item, 'Reject', 'The name differs');
  const page = await open(pro, { path: 'id-check' });
  await expect(page.getByText('Not accepted: The name differs')).toBeVisible();
});

test('a job, a review and a profile are reported from their screens, and a moderator acts on each', async ({
  make,
  open,
}) => {
  const [hirer, reader] = [await make.hirer({ name: 'Nikhil Bose' }), await make.hirer()];
  const pro = await make.pro({ name: 'Ravi Menon', bio: 'Pay me an advance' });
  const hire = await make.hire(hirer, pro);
  await hirer.post(`/hires/${hire.id}/complete`);
  await hirer.post(`/hires/${hire.id}/review`, { stars: 1, text: 'A string of insults' });
  const job = await make.job(hirer, { description: 'There is a joining fee' });

  const jobPage = await open(pro, { path: `jobs/${job.id}` });
  await tap(jobPage, 'Report this job');
  await sendReport(jobPage, 'Fraud');
  const profile = await open(reader, { path: `pros/${pro.id}` });
  await profile.getByTestId('review').getByRole('button').click();
  await sendReport(profile, 'Abuse or threats');
  await tap(profile, 'Report');
  await sendReport(profile, 'Fraud');

  const desk = await open(await make.moderator(), { path: 'moderation/reports', ...DESKTOP });
  await expect(card(desk, 'report', 'There is a joining fee')).toContainText('Nikhil Bose');
  await expectAccessible(desk);
  await decide(card(desk, 'report', 'There is a joining fee'), 'Remove content');
  expect((await pro.get('/jobs/board')).items).toEqual([]);
  await decide(card(desk, 'report', 'A string of insults'), 'Remove content');
  expect((await reader.get(`/pros/${pro.id}`)).ratingCount).toBe(0);
  await decide(card(desk, 'report', 'Pay me an advance'), 'Suspend', 'Took an advance');
  await expect(jobPage.getByText('Took an advance')).toBeVisible();
});

test('a suspended cook writes to Support, sees the newest answer live, and is reinstated', async ({
  make,
  open,
}) => {
  const [pro, moderator] = [await make.pro({ name: 'Gopal Nair' }), await make.moderator()];
  await moderator.post(`/moderation/users/${pro.id}/suspend`, { reason: 'Abuse' });
  const page = await open(pro, { path: 'support' });
  await page.getByRole('textbox').fill(`Please look again.${'\nI did nothing.'.repeat(40)}`);
  await tap(page, 'Send');
  await expect(page.getByText('Automatic reply')).toBeInViewport();

  const desk = await open(moderator, { path: 'moderation/tickets', ...DESKTOP });
  await desk.getByText('Gopal Nair').click();
  await desk.getByRole('textbox').fill('We are checking');
  await tap(desk, 'Send');
  await expect(page.getByText('We are checking')).toBeInViewport();
  await expectAccessible(page);
  await tap(desk, 'Close ticket');
  await expect(visibleText(page, /^Closed$/)).toBeVisible();

  await tap(desk, 'Back');
  await openTab(desk, 'People');
  await decide(card(desk, 'person', pro.name), 'Reinstate');
  expect((await pro.get('/me')).status).toBe('active');
});
