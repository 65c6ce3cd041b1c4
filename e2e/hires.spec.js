import { button, card, expectScreen, expectToast, pick, shown, tap, textbox } from './support/controls.js';
import { expect, test } from './support/index.js';

test('check 7: a completed hire gets four stars, and a second review is rejected', async ({ make, open }) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const hire = await make.hire(hirer, pro);
  const page = await open(hirer, { path: 'hires' });
  await tap(page, 'Mark completed', 'Yes, it is completed');
  await pick(page, '4 stars');
  await tap(page, 'Post review');
  await expect(card(page, 'hire-card').getByRole('img', { name: '4 stars' })).toBeVisible();

  const rating = () => hirer.get(`/pros/${pro.id}`);
  expect(await rating()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  await expect(button(page, 'Write a review')).toBeHidden();
  await expect(hirer.post(`/hires/${hire.id}/review`, { stars: 1 })).rejects.toMatchObject({ status: 409 });

  await tap(page, 'Your review');
  await pick(page, '5 stars');
  await tap(page, 'Save');
  await expect(card(page, 'hire-card').getByRole('img', { name: '5 stars' })).toBeVisible();
  expect(await rating()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });

  await tap(page, 'Your review', 'Delete review', 'Yes, delete');
  await expectToast(page, 'Your review is deleted.');
  expect(await rating()).toMatchObject({ ratingCount: 0 });
  await page.goto(`hires/${hire.id}/review`);
  await expect(shown(page)).toContainText('This hire has already been reviewed.');
});

test('a direct offer becomes a hire when accepted, and "Hire again" repeats its terms', async ({
  make,
  open,
}) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const page = await open(hirer, { path: `pros/${pro.id}` });
  await tap(page, 'Invite to job', 'Make a direct offer');
  await pick(page, 'Tomorrow');
  await textbox(page, 'Your offer (optional)').fill('8,000');
  await tap(page, 'Send offer');
  await expect(card(page, 'offer-card')).toContainText('₹8,000 a month');
  await expect(shown(page)).not.toContainText(pro.phone.slice(-5));

  const cook = await open(pro);
  await tap(cook, 'See the offer', 'Accept', 'Yes, accept');
  await expect(card(cook, 'hire-card')).toContainText(hirer.phone.slice(-5));
  await expect(card(cook, 'hire-card')).toContainText(hirer.location.locality);

  await tap(page, 'Mark completed', 'Yes, it is completed');
  await expectScreen(page, 'Review');
  await tap(page, 'Back', 'Hire again');
  await expect(textbox(page, 'Your offer (optional)')).toHaveValue('8000');
  await pick(page, 'Today');
  await tap(page, 'Send offer', 'Withdraw', 'Yes, withdraw');
  await expect(card(page, 'offer-card')).toHaveCount(0);
  expect((await pro.get('/offers')).items.map(({ status }) => status)).toEqual(['withdrawn', 'accepted']);
});

test('after a cancellation the number is gone, and the job can be reopened, posted again and deleted', async ({
  make,
  open,
}) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const hire = await make.hire(hirer, pro, { cuisines: ['goan'] });
  const cook = await open(pro, { path: 'applications' });
  await tap(cook, 'Hires', 'Cancel hire');
  await textbox(cook, 'Reason').fill('I am unwell.');
  await tap(cook, 'Yes, cancel it');
  await expect(card(cook, 'hire-card')).toContainText('Cancelled by you');

  const page = await open(hirer, { path: 'hires' });
  await expect(card(page, 'hire-card')).toContainText(/Cancelled by Sunita Devi.*I am unwell\./);
  await expect(page.getByRole('button', { name: /^Dial/ })).toBeHidden();
  await tap(page, 'Reopen the job');
  await expectToast(page, 'The job is open again.');

  await tap(page, 'Post again');
  await pick(page, 'Tomorrow');
  await tap(page, 'Publish');
  await expect(card(page, 'job-card')).toHaveCount(2);
  await card(page, 'job-card').first().click();
  await expect(shown(page)).toContainText('No applicants yet');
  await tap(page, 'Delete', 'Delete job');
  await expectScreen(page, 'My jobs');
  await expect(card(page, 'job-card')).toHaveCount(1);
  expect((await hirer.get('/jobs/mine')).items).toMatchObject([{ id: hire.jobId, status: 'open' }]);
});
