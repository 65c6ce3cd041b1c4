import { istDate, weekdayOf } from '@cook/rules';
import { button, card, expectScreen, expectToast, pick, shown, tap, textbox } from './support/controls.js';
import { expect, inDays, test } from './support/index.js';

const jobsOf = async (hirer) => (await hirer.get('/jobs/mine')).items;

test('check 2: a Party Cook job for 60 guests is blocked, and Catering is suggested', async ({
  make,
  open,
}) => {
  const hirer = await make.hirer();
  const page = await open(hirer, { path: 'jobs' });
  await tap(page, 'Post a requirement');
  await pick(page, 'Party Cook', 'Tomorrow');
  await textbox(page, 'Guests').fill(' 60 ');

  await expect(
    page.getByText('A Party Cook serves up to 50 guests. For 60, you need Catering.'),
  ).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();
  expect(await jobsOf(hirer)).toEqual([]);

  await tap(page, 'Switch to Catering', 'Publish');
  await expect(card(page, 'job-card')).toContainText('Catering for 60 guests');
});

const WORDS = {
  en: {
    guests: 'Guests',
    title: 'Title',
    budget: 'Budget (optional)',
    publish: 'Publish',
    save: 'Save',
    edit: 'Edit',
    myJobs: 'My jobs',
    chips: ['Puja', 'Jain', 'Tomorrow', 'Evening'],
    catering: 'Switch to Catering',
    party_cook: 'Switch to Party Cook',
    askedAgain: '₹4,000 a day does not carry over',
  },
  hi: {
    guests: 'मेहमान',
    title: 'शीर्षक',
    budget: 'बजट (चाहें तो)',
    publish: 'पोस्ट करें',
    save: 'सेव करें',
    edit: 'बदलें',
    myJobs: 'मेरे काम',
    chips: ['पूजा', 'जैन', 'कल', 'शाम'],
    catering: 'केटरिंग में बदलें',
    party_cook: 'पार्टी कुक में बदलें',
    askedAgain: '₹4,000 प्रति दिन',
  },
};

for (const [language, words] of Object.entries(WORDS)) {
  test(`the switch goes both ways on new and edited jobs, and keeps what was typed (${language})`, async ({
    make,
    open,
  }) => {
    const hirer = await make.hirer();
    const page = await open(hirer, { path: 'post?category=catering', language, width: 360 });
    const kept = {
      title: 'दादी की पूजा',
      occasion: 'puja',
      menuType: 'jain',
      startTime: '17:00',
      startDate: inDays(1),
    };

    async function cross(guests, category, saveButton) {
      await textbox(page, words.guests).fill(guests);
      await expect(button(page, saveButton)).toBeDisabled();
      await tap(page, words[category]);
    }
    async function save(saveButton, expected) {
      await tap(page, saveButton);
      await expectScreen(page, words.myJobs);
      expect(await jobsOf(hirer)).toMatchObject([{ ...kept, ...expected }]);
    }
    async function edit() {
      await card(page, 'job-card').click();
      await tap(page, words.edit);
    }

    await pick(page, ...words.chips);
    await textbox(page, words.title).fill(kept.title);
    await cross('५०', 'party_cook', words.publish);
    await textbox(page, words.budget).fill('4,000');
    await cross('51', 'catering', words.publish);

    // Publishing is refused, and scrolls to the budget that is asked for again.
    await tap(page, words.publish);
    await expect(page.getByText(words.askedAgain)).toBeInViewport();
    await expect(textbox(page, words.budget)).toHaveValue('');
    await textbox(page, words.budget).fill('₹ 450');
    await save(words.publish, { category: 'catering', guestCount: 51, budget: 450, budgetUnit: 'plate' });

    await edit();
    await cross('30', 'party_cook', words.save);
    await save(words.save, { category: 'party_cook', guestCount: 30, budget: 450, budgetUnit: 'plate' });

    await edit();
    await cross('2,000', 'catering', words.save);
    await save(words.save, { category: 'catering', guestCount: 2000, budget: 450, budgetUnit: 'plate' });
  });
}

test('an edit shows whom it rules out before saving, and they are told why', async ({ make, open }) => {
  const hirer = await make.hirer();
  const small = await make.pro({ name: 'Meena Shah', categories: ['party_cook'], maxGuests: 25 });
  const large = await make.pro({ name: 'Anil Kumar', categories: ['party_cook'], maxGuests: 50 });
  const job = await make.job(hirer, { category: 'party_cook', guestCount: 20 });
  for (const pro of [small, large]) await pro.post(`/jobs/${job.id}/applications`);

  const page = await open(hirer, { path: `post?id=${job.id}` });
  await pick(page, '40');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    /This ends 1 application\s*Meena Shah: There are more guests/,
  );
  expect((await hirer.get(`/jobs/${job.id}`)).guestCount).toBe(20);

  await tap(page, 'Save anyway');
  await expect(card(page, 'job-card')).toContainText('1 applicant');
  const cook = await open(small, { path: 'applications' });
  await expect(card(cook, 'application-card')).toContainText('there were more guests than you cook for');
});

test('a search becomes a job in one tap, with the usual rates nearby', async ({ make, open }) => {
  const hirer = await make.hirer();
  for (const ratePerPlate of [400, 500, 600, 700, 800])
    await make.pro({ categories: ['catering'], maxGuests: 500, ratePerPlate });
  const page = await open(hirer, {
    path: `search?category=catering&guestCount=120&menuType=veg&date=${inDays(9)}`,
  });
  await tap(page, 'Post as a job');

  await expect(shown(page)).toContainText('Usual nearby for Catering: ₹500–₹700 a plate');
  await tap(page, 'Publish');
  await expectScreen(page, 'My jobs');
  expect(await jobsOf(hirer)).toMatchObject([
    { category: 'catering', guestCount: 120, menuType: 'veg', startDate: inDays(9) },
  ]);
});

test('offline, posting and applying keep the draft and go on the next tap', async ({ make, open }) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];

  async function sendAfterBeingOffline(page, field, text, action) {
    await textbox(page, field).fill(text);
    await page.context().setOffline(true);
    await tap(page, action);
    await expectToast(page, 'You are offline');
    await page.context().setOffline(false);
    await expect(shown(page).getByText('Offline.')).toBeHidden();
    await expect(textbox(page, field)).toHaveValue(text);
    await tap(page, action);
  }

  const page = await open(hirer, { path: 'post' });
  await sendAfterBeingOffline(page, 'Title', 'Cook for my parents', 'Publish');
  await expect(card(page, 'job-card', 'Cook for my parents')).toBeVisible();

  const [job, ...others] = await jobsOf(hirer);
  const cook = await open(pro, { path: `jobs/${job.id}` });
  await sendAfterBeingOffline(cook, 'Note (optional)', 'I can start on Monday.', 'Apply');
  await expectToast(cook, 'Your application is sent.');
  expect(others).toEqual([]);
  expect((await pro.get('/applications')).items).toMatchObject([{ note: 'I can start on Monday.' }]);
});

test('a post whose reply is lost, tapped again, makes one job', async ({ make, open }) => {
  const hirer = await make.hirer();
  const page = await open(hirer, { path: 'post' });
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route((url) => url.pathname === '/jobs', loseReply, { times: 1 });

  await tap(page, 'Publish');
  await expectToast(page, 'You are offline');
  expect(await jobsOf(hirer)).toHaveLength(1);
  await tap(page, 'Publish');
  await expectToast(page, 'Published');
  expect(await jobsOf(hirer)).toHaveLength(1);
});

test('leaving a half-written job asks first', async ({ make, open }) => {
  const page = await open(await make.hirer(), { path: 'jobs' });
  await tap(page, 'Post a requirement');
  await textbox(page, 'Title').fill('Cook for my parents');
  await tap(page, 'Back', 'Keep editing');
  await expect(textbox(page, 'Title')).toHaveValue('Cook for my parents');
  await tap(page, 'Back', 'Leave');
  await expectScreen(page, 'My jobs');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test(`a date picked in ${timezoneId} is that date in India, where yesterday is past at 00:10`, async ({
    make,
    open,
  }) => {
    const hirer = await make.hirer();
    // A Monday still to come, so that the server's clock agrees.
    const monday = inDays(15 - weekdayOf(istDate(Date.now())));
    const sunday = inDays(14 - weekdayOf(istDate(Date.now())));
    const page = await open(hirer, { path: 'jobs', timezoneId });
    await page.clock.setSystemTime(new Date(`${monday}T00:10+05:30`));

    await tap(page, 'Post a requirement');
    await pick(page, 'One day');
    await page.getByLabel('Date', { exact: true }).fill(sunday);
    await tap(page, 'Publish');
    await expect(page.getByText('This date has passed.')).toBeVisible();

    await page.getByLabel('Date', { exact: true }).fill(monday);
    await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
    await tap(page, 'Publish');
    await expect(card(page, 'job-card')).toContainText(`Mon ${Number(monday.slice(8))} `);
    expect(await jobsOf(hirer)).toMatchObject([{ startDate: monday }]);
  });
}
