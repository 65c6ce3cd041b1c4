import { button, card, expectScreen, expectToast, pick, shown, tap, textbox } from './support/controls.js';
import { expect, inDays, test } from './support/index.js';

const apply = (pro, job, input) => pro.post(`/jobs/${job.id}/applications`, input);

test('a professional applies with a quote and a note, and the hirer sees both', async ({ make, open }) => {
  const [hirer, pro] = [await make.hirer({ businessName: 'Sunrise Hostel' }), await make.pro()];
  await make.job(hirer);
  const page = await open(hirer, { path: 'jobs' });
  await expect(card(page, 'job-card')).toContainText('No applicants yet');

  const cook = await open(pro);
  await card(cook, 'job-card', 'Sunrise Hostel').click();
  await textbox(cook, 'Your rate (optional)').fill('6,500');
  await textbox(cook, 'Note (optional)').fill('<b>Rotis</b> & dal');
  await tap(cook, 'Apply');

  await card(page, 'job-card', '1 applicant').click();
  await expect(card(page, 'pro-card', 'Sunita Devi')).toContainText(/₹6,500 a month.*<b>Rotis<\/b> & dal/);
  await expect(shown(cook)).toContainText('Waiting for the hirer’s answer.');
});

test('check 6: hiring on a one-off job fills it and declines the other applicants', async ({
  make,
  open,
}) => {
  const hirer = await make.hirer();
  const [chosen, other] = [await make.pro({ name: 'Meena Shah' }), await make.pro({ name: 'Anil Kumar' })];
  const job = await make.job(hirer);
  for (const pro of [chosen, other]) await apply(pro, job);

  const page = await open(hirer, { path: `jobs/${job.id}/applicants` });
  await tap(page, 'Shortlist: Meena Shah');
  await expect(card(page, 'pro-card', 'Meena Shah')).toContainText('Shortlisted');
  await tap(page, 'Hire: Meena Shah', 'Yes, hire');
  await expect(card(page, 'hire-card', 'Meena Shah')).toContainText(chosen.phone.slice(-5));

  await tap(page, 'Back');
  await expect(shown(page).getByText('Filled', { exact: true })).toBeVisible();
  await expect(card(page, 'pro-card', 'Anil Kumar')).toContainText('Declined');
  const cook = await open(other, { path: 'applications' });
  await expect(card(cook, 'application-card')).toContainText('Someone else was hired.');
});

const CASES = {
  chef: {
    chips: ['Chef', 'Café', 'Sous chef'],
    title: 'Sous chef: Café',
    rate: '₹500 a month',
    regular: true,
  },
  house_cook: {
    chips: ['House Cook', 'Part-time', 'Dinner'],
    title: 'House Cook: Dinner',
    rate: '₹500 a month',
    regular: true,
  },
  party_cook: {
    chips: ['Party Cook', '30', 'Birthday', 'Tomorrow'],
    title: 'Party Cook for 30 guests: Birthday',
    rate: '₹500 a day',
    maxGuests: 40,
  },
  catering: {
    chips: ['Catering', '200', 'Wedding', 'Buffet', 'Tomorrow'],
    title: 'Catering for 200 guests: Wedding',
    rate: '₹500 a plate',
    maxGuests: 300,
  },
};

for (const [category, { chips, title, rate, regular, maxGuests }] of Object.entries(CASES)) {
  test(`${chips[0]}: post with chips alone, find, apply and hire`, async ({ make, open }) => {
    const [hirer, pro] = [await make.hirer(), await make.pro({ categories: [category], maxGuests })];
    const page = await open(hirer, { path: 'post' });
    await pick(page, ...chips);
    await tap(page, 'Publish');
    await expectScreen(page, 'My jobs');

    const cook = await open(pro);
    await card(cook, 'job-card', title).click();
    await textbox(cook, 'Your rate (optional)').fill('500');
    await tap(cook, 'Apply');
    await expectToast(cook, 'Your application is sent.');

    await card(page, 'job-card', title).click();
    await tap(page, 'Hire: Sunita Devi', 'Yes, hire', ...(regular ? ['Yes, close it'] : []));
    await expect(card(page, 'hire-card', title)).toContainText(rate);
    await expect
      .poll(async () => (await hirer.get('/jobs/mine')).items[0].status)
      .toBe(regular ? 'closed' : 'filled');

    await tap(cook, 'See hire');
    await expect(card(cook, 'hire-card', 'Asha Rao')).toContainText(hirer.phone.slice(-5));
  });
}

test('applicants are ticked, compared and hired from Compare', async ({ make, open }) => {
  const hirer = await make.hirer();
  const job = await make.job(hirer);
  await apply(await make.pro({ name: 'Meena Shah' }), job, { quotedRate: 6100 });
  await apply(await make.pro({ name: 'Anil Kumar' }), job, { quotedRate: 7200 });

  const page = await open(hirer, { path: `jobs/${job.id}/applicants` });
  await pick(page, 'Compare Meena Shah', 'Compare Anil Kumar');
  await tap(page, 'Compare');
  await expectScreen(page, 'Compare');
  await expect(shown(page)).toContainText(/₹6,100.*₹7,200/);
  await tap(page, 'Hire Meena Shah', 'Yes, hire');
  await expect(card(page, 'hire-card', 'Meena Shah')).toContainText('₹6,100 a month');
});

test('an invited professional applies, withdraws, applies again and is declined for good', async ({
  make,
  open,
}) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const job = await make.job(hirer);
  const page = await open(hirer, { path: `jobs/${job.id}/applicants` });
  await tap(page, `Invite Sunita Devi: ${job.title}`);
  await expect(shown(page).getByText('Invited', { exact: true })).toBeVisible();
  await page.reload();
  await expect(shown(page).getByText('Invited', { exact: true })).toBeVisible();

  const cook = await open(pro);
  await expect(cook.getByRole('heading', { name: 'You are invited' })).toBeVisible();
  await shown(cook).getByText('Asha Rao ·').click();
  await tap(cook, 'Apply', 'Withdraw', 'Yes, withdraw', 'Apply again');
  await expect(button(cook, 'Withdraw')).toBeVisible();

  await tap(page, 'Decline: Sunita Devi', 'Yes, decline');
  await expect(shown(cook)).toContainText('The hirer did not choose you this time.');
  await expect(cook.getByRole('button', { name: /^Apply/ })).toBeHidden();
});

test('the board filters by distance, work and date', async ({ make, open }) => {
  const hirer = await make.hirer();
  const pro = await make.pro({ km: 0, radiusKm: 5, categories: ['house_cook', 'party_cook'], maxGuests: 30 });
  const party = { category: 'party_cook', guestCount: 20 };
  await make.job(hirer, { title: 'Near dinner', ...make.at(1) });
  await make.job(hirer, { title: 'Near party', ...make.at(3), ...party, startDate: inDays(1) });
  await make.job(hirer, { title: 'Far party', ...make.at(8), ...party });
  await make.job(hirer, { title: 'Too big a party', ...party, guestCount: 45 });

  const cook = await open(pro);
  async function filter(chip, choice, titles) {
    await tap(cook, chip);
    await pick(cook, choice);
    await tap(cook, 'Show jobs');
    await expect(card(cook, 'job-card')).toHaveCount(titles.length);
    for (const title of titles) await expect(card(cook, 'job-card', title)).toBeVisible();
  }
  await expect(card(cook, 'job-card')).toContainText(['Near dinner', 'Near party']);
  await filter('Within 5 km', '10 km', ['Near dinner', 'Near party', 'Far party']);
  await filter('All my work', 'Party Cook', ['Near party', 'Far party']);
  await filter('Any date', 'Tomorrow', ['Near party']);
});
