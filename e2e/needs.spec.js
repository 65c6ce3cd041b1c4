// What a hirer has said once is not asked for again: the place, the days and hours, and the food.
import { WEEKDAYS } from '@cook/rules';
import { button, card, expectScreen, openTab, pick, sheet, shown, tap, textbox } from './support/controls.js';
import { cards, choose, expectListed, hours } from './support/finding.js';
import { expect, test } from './support/index.js';

const time = (scope, name) => scope.getByLabel(name, { exact: true });

test('a host searches around a venue and posts the job there, without moving home', async ({
  make,
  open,
}) => {
  const caterer = {
    categories: ['catering'],
    maxGuests: 300,
    radiusKm: 5,
    availability: hours(WEEKDAYS, '10:00', '22:00'),
  };
  await make.pro({ name: 'By the hall', km: 21, ...caterer });
  await make.pro({ name: 'By home', km: 1, ...caterer });
  const hirer = await make.hirer();
  const { lat, lng } = make.at(20);
  const page = await open(hirer, {
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng },
  });

  await tap(page, /^Catering, /);
  await choose(page, '200', 'Tomorrow', 'Near: Gandhi Nagar');
  await tap(page, 'Use my location');
  await expect(shown(page).getByRole('status')).not.toContainText('Gandhi Nagar');
  await tap(page, 'Confirm location');
  await expect(textbox(sheet(page), 'Guests')).toHaveValue('200');
  await choose(page, 'Show results');
  await expectListed(page, ['By the hall']);

  await cards(page).click();
  await expect(shown(page)).toContainText(/[01]\.\d km away/);
  await tap(page, 'Invite to job', 'Post a job and invite', 'Publish');
  await expectScreen(page, 'My jobs');
  const [job] = (await hirer.get('/jobs/mine')).items;
  expect(job).toMatchObject({ guestCount: 200, lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) });
  expect((await hirer.get('/me')).location).toEqual(hirer.location);

  await openTab(page, 'Search');
  await tap(page, /^Near: /);
  await choose(page, 'Search near your own location');
  await expectListed(page, ['By home']);
});

test('exact hours narrow a search, and go on into an offer and its hire', async ({ make, open }) => {
  const weekdays = [1, 2, 3, 4, 5];
  const early = await make.pro({ name: 'Early', availability: hours(weekdays, '06:00', '08:00') });
  await make.pro({ name: 'Later', km: 2, availability: hours(weekdays, '08:00', '10:00') });
  const page = await open(await make.hirer(), { path: 'search?category=house_cook' });

  await tap(page, /^Filters/);
  await choose(page, 'Mon–Fri');
  await time(sheet(page), 'From').selectOption('06:30');
  await time(sheet(page), 'To').selectOption('08:00');
  await choose(page, 'Show results');
  await expectListed(page, ['Early']);

  await cards(page).click();
  await tap(page, /^Make a direct offer/, 'Send offer');
  await expect(card(page, 'offer-card')).toContainText('Mon–Fri, 6:30–8 am');

  const cook = await open(early, { path: 'hires' });
  await tap(cook, 'Accept', 'Yes, accept');
  await expect(card(cook, 'hire-card')).toContainText('Mon–Fri, 6:30–8 am');
});

test('an offer made from a chat and declined stays on record', async ({ make, open }) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const thread = await hirer.post('/conversations', { userId: pro.id });
  const page = await open(hirer, { path: `chat/${thread.id}` });
  await tap(page, 'More');
  await tap(sheet(page), 'Offer work');
  await tap(page, 'Send offer');
  await expect(card(page, 'offer-card')).toContainText('Offer sent');

  await pro.post(`/offers/${(await pro.get('/offers')).items[0].id}/decline`);
  await pick(page, 'All offers');
  await expect(card(page, 'offer-card')).toContainText('Declined');
  await expect(button(page, 'Withdraw')).toBeHidden();
});

test('words that name a menu, or misspell a cuisine, lead to that filter', async ({ make, open }) => {
  await make.pro({ name: 'Lakshmi', km: 1, cuisines: ['south_indian'] });
  await make.pro({ name: 'Farida', km: 2, menuTypes: ['non_veg'] });
  const hirer = await make.hirer();

  for (const [typed, meant] of [
    ['pure vegetarian', 'Search for Veg'],
    ['south indain', 'Search for South Indian'],
  ]) {
    const page = await open(hirer, { path: 'search' });
    await textbox(page, 'Name or cuisine').fill(typed);
    await tap(page, meant);
    await expectListed(page, ['Lakshmi']);
  }
});

test('a cook hears of a new job nearby, and reads its proposed title in Hindi', async ({ make, open }) => {
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  await make.job(hirer, { title: 'House Cook: Breakfast', meals: ['breakfast'] });

  const cook = await open(pro, { path: 'notifications', language: 'hi', width: 360 });
  await tap(cook, /आसपास नया काम: “घर का कुक: नाश्ता”/);
  await expect(shown(cook).getByRole('heading', { name: 'घर का कुक: नाश्ता' })).toBeVisible();
});
