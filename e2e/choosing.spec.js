// Home, Compare and Profile Detail.
import { picture } from '../backend/test/pictures.js';
import { button, sheet, visibleText } from './support/controls.js';
import { cards, choose, expectListed, hours, review, tick } from './support/finding.js';
import { expect, test } from './support/index.js';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const cell = (page, row, name) => page.getByTestId(`row-${row}`).getByRole('cell', { name });

test('check 11: ticking three results opens Compare, and ticking a fourth is blocked', async ({
  make,
  open,
}) => {
  const names = ['Anita', 'Babu', 'Chitra', 'Deepak'];
  for (const [index, name] of names.entries()) await make.pro({ name, km: index + 1 });
  const page = await open(await make.hirer(), { path: 'search' });

  await tick(page, 'Anita');
  await expect(button(page, 'Compare')).toBeDisabled();
  await tick(page, 'Babu');
  await expect(button(page, 'Compare')).toBeEnabled();
  await tick(page, 'Chitra');
  await expect(heading(page, 'Compare')).toBeVisible();
  await expect(button(page, /^Open the profile of/)).toHaveText([/Anita/, /Babu/, /Chitra/]);

  await button(page, 'Back').click();
  await tick(page, 'Deepak');
  await expect(visibleText(page, 'You can compare 3 at a time. Untick one first.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Compare Deepak' })).not.toBeChecked();
  await expect(heading(page, 'Compare')).toBeHidden();
});

test('Compare marks the best values, says who is free, and leads to an invitation', async ({
  make,
  open,
}) => {
  const caterer = (name, km, fields) => make.pro({ name, km, categories: ['catering'], ...fields });
  await caterer('Anil', 1, {
    maxGuests: 500,
    ratePerPlate: 550,
    experienceYears: 14,
    availability: hours([6], '16:00', '23:00'),
  });
  const joseph = await caterer('Joseph', 3, {
    maxGuests: 150,
    ratePerPlate: 420,
    experienceYears: 6,
    availability: hours([6], '12:00', '20:00'),
  });
  const hirer = await make.hirer();
  await make.job(hirer, { category: 'catering', guestCount: 120, title: 'Engagement dinner' });
  const page = await open(hirer, {
    path: 'search?category=catering&guestCount=120&weekdays=6&from=17:00&to=21:00',
  });
  await tick(page, 'Anil');
  await tick(page, 'Joseph');
  await button(page, 'Compare').click();

  for (const [row, name] of [
    ['experience', 'Anil: 14 years (best)'],
    ['rate', 'Joseph: ₹420 (best)'],
    ['estimate', 'Joseph: ₹50,400 (best)'],
    ['maxGuests', 'Anil: 500 (best)'],
    ['distance', /^Anil: .* km \(best\)/],
    ['free', 'Anil: Free (best)'],
    ['free', 'Joseph: 3 of 4 hours'],
  ]) {
    await expect(cell(page, row, name)).toBeVisible();
  }

  await button(page, 'Invite Joseph').click();
  await button(page, /^Invite Joseph.*Engagement dinner/).click();
  await expect
    .poll(async () => (await joseph.get('/jobs/invited')).items)
    .toMatchObject([{ title: 'Engagement dinner' }]);
});

test('favourites are kept, compared and removed', async ({ make, open }) => {
  await make.pro({ name: 'Anita', km: 1, rateMonthly: 8000 });
  await make.pro({ name: 'Babu', km: 2, rateMonthly: 6000 });
  const hirer = await make.hirer();
  const page = await open(hirer, { path: 'search' });
  for (const [index, name] of ['Anita', 'Babu'].entries()) {
    await button(page, new RegExp(`^${name}, `)).click();
    await button(page, 'Add to favourites').click();
    await expect.poll(async () => (await hirer.get('/favourites')).items).toHaveLength(index + 1);
    await button(page, 'Back').click();
  }

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'See all: Favourites').click();
  await tick(page, 'Anita');
  await tick(page, 'Babu');
  await button(page, 'Compare').click();
  await expect(cell(page, 'rate', 'Babu: ₹6,000 (best)')).toBeVisible();

  await button(page, 'Open the profile of Anita').click();
  await button(page, 'Remove from favourites').click();
  await expect.poll(async () => (await hirer.get('/favourites')).items).toHaveLength(1);
  await page.goBack();
  await page.goBack();
  await expect(button(page, /^Anita, /)).toBeHidden();
  await expect(button(page, /^Babu, /)).toBeVisible();
});

test('someone who deletes their account leaves Home, and their profile is a calm message', async ({
  make,
  open,
}) => {
  const [leaving, staying] = [
    await make.pro({ name: 'Leaving' }),
    await make.pro({ name: 'Staying', km: 2 }),
  ];
  const hirer = await make.hirer();
  await hirer.put(`/favourites/${leaving.id}`);
  const page = await open(hirer, { path: 'search' });
  for (const { name } of [staying, leaving]) {
    await button(page, new RegExp(`^${name}, `)).click();
    await expect(heading(page, name)).toBeVisible();
    await button(page, 'Back').click();
  }
  await page.getByRole('tab', { name: 'Home' }).click();
  const viewed = page.getByTestId('recently-viewed');
  await expect(button(viewed, /ing, /)).toHaveText([/Leaving/, /Staying/]);

  await leaving.post('/me/deletion');
  await button(viewed, /^Leaving/).click();
  await expect(visibleText(page, 'This profile is no longer available.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(viewed, /ing, /)).toHaveText([/Staying/]);
  await expect(button(page, /^Leaving/)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Search' }).click();
  await expectListed(page, ['Staying']);
});

test('suggestions say why, and follow preferences until there is an open job', async ({ make, open }) => {
  await make.pro({ name: 'Next door', km: 0.5 });
  await make.pro({ name: 'Early riser', km: 4, availability: hours([1], '06:00', '10:00') });
  await make.pro({ name: 'Chef Anil', km: 6, categories: ['chef'] });
  const hirer = await make.hirer();
  const page = await open(hirer);
  const suggested = button(page.getByTestId('suggestions'), / km, /);
  await expect(suggested).toHaveText([
    /Next door.*Close to you/,
    /Early riser.*Serves your area/,
    /Chef Anil/,
  ]);

  await button(page, 'Your preferences').click();
  await choose(page, 'House Cook', 'Mon', 'Morning', 'Save');
  await expect(suggested).toHaveText([/Early riser.*Free at your times/, /Next door/]);

  await make.job(hirer, { category: 'chef', title: 'Chef for the café' });
  await page.reload();
  await expect(suggested).toHaveText([/Chef Anil/]);
  await button(page.getByTestId('open-jobs'), /Chef for the café/).click();
  await expect(heading(page, 'Applicants')).toBeVisible();
});

test('an unsure hirer is led from their need to the right search', async ({ make, open }) => {
  await make.pro({ name: 'Daily' });
  await make.pro({ name: 'Business', categories: ['chef'] });
  await make.pro({ name: 'Party', categories: ['party_cook'], maxGuests: 50 });
  await make.pro({ name: 'Wedding', categories: ['catering'], maxGuests: 400 });
  const page = await open(await make.hirer());

  for (const [need, guests, found] of [
    ['Daily meals at home', null, 'Daily'],
    ['Cooking for my business', null, 'Business'],
    ['Food for an event', '50', 'Party'],
    ['Food for an event', '51', 'Wedding'],
  ]) {
    await page.getByRole('tab', { name: 'Home' }).click();
    await button(page, 'Not sure which one you need?').click();
    await choose(page, need);
    if (guests) await sheet(page).getByRole('textbox').fill(guests);
    await choose(page, 'Show results');
    await expectListed(page, [found]);
  }
});

test('a profile shows photos, rates, hours and paged reviews, and leads to an offer', async ({
  make,
  open,
}) => {
  const cook = await make.pro({
    name: 'Lakshmi Iyer',
    bio: 'Light on oil.',
    rateMonthly: 7500,
    languages: ['tamil'],
    availability: hours([1, 2, 3], '07:00', '09:00'),
  });
  for (let count = 0; count < 2; count++) await cook.upload('gallery', await picture());
  const regular = await make.hirer({ name: 'Ravi Shah' });
  for (let number = 1; number <= 21; number++) await review(make, regular, cook, 4, `Visit ${number}.`);
  const page = await open(await make.hirer(), { path: `pros/${cook.id}` });

  for (const text of ['Light on oil.', '₹7,500', 'Tamil', 'Mon–Wed, 7–9 am', '(21 reviews)'])
    await expect(visibleText(page, text)).toBeVisible();
  await button(page, 'Photo 1 of 2').click();
  await choose(page, 'Next photo');
  await expect(heading(page, 'Photo 2 of 2')).toBeVisible();
  await choose(page, 'Close');

  await expect(page.getByTestId('review')).toHaveCount(20);
  await button(page, 'More reviews').click();
  await expect(visibleText(page, 'Visit 1.')).toBeVisible();
  await expect(button(page, 'Invite to job')).toBeInViewport();

  await button(page, /Make a direct offer/).click();
  await expect(page).toHaveURL(new RegExp(`offer.*${cook.id}`));
});

test('three taps lead from the results to a sent message, after which Call works', async ({ make, open }) => {
  const cook = await make.pro();
  const page = await open(await make.hirer(), { path: 'search' });

  await cards(page).click();
  await expect(button(page, 'Call')).toBeDisabled();
  await button(page, 'Chat').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Are you free on Monday?');
  await expect(visibleText(page, 'Not connected')).toBeHidden();
  await button(page, 'Send').click();
  await expect
    .poll(async () => JSON.stringify(await cook.get('/conversations')))
    .toContain('Are you free on Monday?');

  await button(page, 'Back').click();
  await expect(button(page, 'Invite to job')).toBeVisible();
  await expect(button(page, 'Call')).toBeEnabled();
});
