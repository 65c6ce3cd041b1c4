import { verify } from '../backend/test/pictures.js';
import { button, sheet, visibleText } from './support/controls.js';
import { cards, choose, expectListed, filterBy, hours, review } from './support/finding.js';
import { expect, inDays, test } from './support/index.js';

const NOBODY = 'No one nearby yet — widen the radius.';
// These are read when the socket connects, or by Home just after it is drawn.
const NOT_THE_SEARCH = ['/me', '/conversations', '/notifications', '/jobs/mine'];
const searchBox = (page) => page.getByRole('textbox', { name: 'Name or cuisine' });

test('check 3: a verified cook at 4 km is absent within 2 km, and listed within 5', async ({
  make,
  open,
}) => {
  await verify(await make.pro({ name: 'Meena Iyer', km: 4, radiusKm: 10 }), await make.moderator());
  const page = await open(await make.hirer());
  await page.getByRole('tab', { name: 'Search' }).click();

  await filterBy(page, '2 km');
  await expect(visibleText(page, NOBODY)).toBeVisible();
  await expectListed(page, []);

  await filterBy(page, '5 km', 'Verified only');
  await expectListed(page, ['Meena Iyer']);
  await expect(cards(page)).toContainText(/(3\.9|4\.0|4\.1) km/);
  await expect(cards(page).getByRole('img', { name: 'ID checked' })).toBeVisible();
});

test('each filter narrows the list, and each sort orders it', async ({ make, open }) => {
  const hirer = await make.hirer();
  await make.pro({
    name: 'Anita',
    km: 1,
    rateMonthly: 9000,
    experienceYears: 5,
    cuisines: ['punjabi'],
    availability: hours([1], '06:00', '10:00'),
  });
  await make.pro({
    name: 'Babu',
    km: 2,
    rateMonthly: 5000,
    experienceYears: 20,
    languages: ['tamil'],
    availability: hours([1], '17:00', '21:00'),
  });
  const chitra = await make.pro({
    name: 'Chitra',
    km: 3,
    rateMonthly: 4000,
    menuTypes: ['jain'],
    availability: hours([2], '06:00', '10:00'),
  });
  await review(make, hirer, chitra, 5);
  const page = await open(hirer, { path: 'search?category=house_cook' });
  await expectListed(page, ['Anita', 'Babu', 'Chitra']);

  for (const [sort, names] of [
    ['Lowest rate', ['Chitra', 'Babu', 'Anita']],
    ['Most years', ['Babu', 'Anita', 'Chitra']],
    ['Best rated', ['Chitra', 'Anita', 'Babu']],
    ['Nearest first', ['Anita', 'Babu', 'Chitra']],
  ]) {
    await button(page, /^Sort/).click();
    await choose(page, sort);
    await expectListed(page, names);
  }

  for (const [chips, names] of [
    [['Mon'], ['Anita', 'Babu']],
    [['Mon', 'Evening'], ['Babu']],
    [['Punjabi'], ['Anita']],
    [['Jain'], ['Chitra']],
    [['Add: Language', 'Tamil'], ['Babu']],
    [['4+ stars'], ['Chitra']],
    [[], ['Anita', 'Babu', 'Chitra']],
  ]) {
    await filterBy(page, ...chips);
    await expectListed(page, names);
  }

  await page.getByRole('checkbox', { name: 'Morning' }).click();
  await expectListed(page, ['Anita', 'Chitra']);
});

test('the box finds names and cuisines, in English and in Hindi', async ({ make, open }) => {
  await make.pro({ name: 'Harpreet Kaur', km: 1, cuisines: ['punjabi'] });
  await make.pro({ name: 'सुनीता देवी', km: 2, cuisines: ['rajasthani'] });
  const page = await open(await make.hirer(), { path: 'search' });

  for (const [typed, names] of [
    [' KAUR ', ['Harpreet Kaur']],
    ['सुनी', ['सुनीता देवी']],
    ['पंजाबी', ['Harpreet Kaur']],
    ['raja', ['सुनीता देवी']],
    ['<b>%&', []],
  ]) {
    await searchBox(page).fill(typed);
    await expectListed(page, names);
  }

  await searchBox(page).fill('पंज');
  await button(page, 'Cuisine: Punjabi').click();
  await expectListed(page, ['Harpreet Kaur']);
  await expect(searchBox(page)).toHaveValue('');
});

test("each tile asks its own task's questions", async ({ make, open }) => {
  await make.pro({ name: 'Café chef', categories: ['chef'], venueTypes: ['cafe'], level: 'head_chef' });
  await make.pro({ name: 'Hotel chef', categories: ['chef'], venueTypes: ['hotel'], level: 'head_chef' });
  await make.pro({
    name: 'Lunch cook',
    workTypes: ['part_time'],
    availability: hours([1], '11:00', '13:00'),
  });
  await make.pro({
    name: 'Dinner cook',
    workTypes: ['part_time'],
    availability: hours([1], '18:00', '20:00'),
  });
  await make.pro({ name: 'Small parties', categories: ['party_cook'], maxGuests: 15 });
  await make.pro({ name: 'Big parties', categories: ['party_cook'], maxGuests: 50 });
  await make.pro({ name: 'Jain caterer', categories: ['catering'], maxGuests: 300, menuTypes: ['jain'] });
  await make.pro({ name: 'Veg caterer', categories: ['catering'], maxGuests: 300 });
  const page = await open(await make.hirer());

  for (const [tile, answers, found] of [
    [/^Chef, /, ['Café', 'Sous chef'], 'Café chef'],
    [/^House Cook, /, ['Part-time', 'Lunch', 'Mon'], 'Lunch cook'],
    [/^Party Cook, /, ['30', 'Veg'], 'Big parties'],
    [/^Catering, /, ['200', 'Jain'], 'Jain caterer'],
  ]) {
    await page.getByRole('tab', { name: 'Home' }).click();
    await button(page, tile).click();
    await choose(page, ...answers, 'Show results');
    await expectListed(page, [found]);
  }
});

const WORDS = {
  en: {
    tile: /^Party Cook, /,
    guests: 'Guests',
    jain: 'Jain',
    show: 'Show results',
    up: 'Switch to Catering',
    down: 'Switch to Party Cook',
    none: /2000 guests/,
  },
  hi: {
    tile: /^पार्टी कुक, /,
    guests: 'मेहमान',
    jain: 'जैन',
    show: 'नतीजे दिखाएँ',
    up: 'केटरिंग में बदलें',
    down: 'पार्टी कुक में बदलें',
    none: /2000 के बीच/,
  },
};

for (const [language, words] of Object.entries(WORDS)) {
  test(`guests switch the search's category both ways, keeping the rest (${language})`, async ({
    make,
    open,
  }) => {
    const jain = { menuTypes: ['jain'], ratePerPlate: 500 };
    await make.pro({ name: 'Pooja', categories: ['party_cook'], maxGuests: 50, ...jain });
    await make.pro({ name: 'Kamal', categories: ['catering'], maxGuests: 200, ...jain });
    await make.pro({ name: 'Not Jain', categories: ['party_cook', 'catering'], maxGuests: 200 });
    const page = await open(await make.hirer(), { language });
    const guests = sheet(page).getByRole('textbox', { name: words.guests });

    await button(page, words.tile).click();
    await choose(page, words.jain);
    await guests.fill('2001');
    await expect(sheet(page).getByRole('alert')).toHaveText(words.none);
    await expect(button(page, words.up)).toBeHidden();
    await guests.fill('६०');
    await expect(button(page, words.show)).toBeDisabled();
    await choose(page, words.up, words.show);
    await expectListed(page, ['Kamal']);
    await expect(cards(page)).toContainText('₹30,000');

    await button(page, new RegExp(`^${words.guests}: 60`)).click();
    await guests.fill('50');
    await expect(button(page, words.show)).toBeDisabled();
    await choose(page, words.down, words.show);
    await expectListed(page, ['Pooja']);
  });
}

test('an empty search says what widening or dropping a filter finds', async ({ make, open }) => {
  await make.pro({ name: 'Near', km: 1 });
  await make.pro({ name: 'Far', km: 8, cuisines: ['goan'] });
  const page = await open(await make.hirer(), { path: 'search?radiusKm=2&cuisine=goan' });

  await button(page, '1 cook within 10 km').click();
  await expectListed(page, ['Far']);

  await page.goto('search?radiusKm=2&cuisine=goan');
  await button(page, 'Remove Goan: 1 cook').click();
  await expectListed(page, ['Near']);

  await page.goto('search?cuisine=thai&verifiedOnly=true');
  await button(page, 'Search without the filters').click();
  await expectListed(page, ['Near', 'Far']);
});

test('a search is posted as a job, with nothing to type again', async ({ make, open }) => {
  const hirer = await make.hirer();
  const date = inDays(9);
  const page = await open(hirer, {
    path: `search?category=catering&guestCount=120&menuType=jain&date=${date}&from=17:00&to=21:00&serviceStyle=buffet`,
  });
  await button(page, 'Post as a job').click();
  await button(page, 'Publish').click();

  await expect
    .poll(async () => (await hirer.get('/jobs/mine')).items)
    .toMatchObject([
      {
        category: 'catering',
        guestCount: 120,
        menuType: 'jain',
        startDate: date,
        startTime: '17:00',
        serviceStyle: 'buffet',
      },
    ]);
});

test('four whole cards fit the screen, and each page is one request', async ({ make, open }) => {
  const profile = {
    rateMonthly: 12_500,
    experienceYears: 12,
    cuisines: ['north_indian', 'maharashtrian', 'goan'],
  };
  for (let number = 1; number <= 25; number++)
    await make.pro({ name: `Cook ${number}`, km: number * 0.35, ...profile });
  const page = await open(await make.hirer());
  await expect(visibleText(page, 'Post your first requirement.')).toBeVisible();

  const requests = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.resourceType() === 'xhr' && !NOT_THE_SEARCH.includes(pathname)) requests.push(pathname);
  });
  await page.getByRole('tab', { name: 'Search' }).click();
  for (const number of [1, 2, 3, 4]) {
    const card = cards(page).filter({ has: page.getByText(`Cook ${number}`, { exact: true }) });
    await expect(card).toBeInViewport({ ratio: 1 });
    await expect(card).toContainText('₹12,500 a month');
  }
  expect(requests).toEqual(['/search']);

  await page.getByTestId('results').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(visibleText(page, 'Cook 25')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(requests).toEqual(['/search', '/search']);
});

test('a pin on the map opens its card, and the card its profile', async ({ make, open }) => {
  await make.pro({ name: 'Near', km: 1 });
  await make.pro({ name: 'Far', km: 4, bio: 'I cook on the far side.' });
  const page = await open(await make.hirer(), { path: 'search' });

  await button(page, 'Map').click();
  await button(page.getByTestId('map'), 'Far').click();
  await expectListed(page, ['Far']);
  await button(page, /^Far, /).click();
  await expect(visibleText(page, 'I cook on the far side.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'List').click();
  await expectListed(page, ['Near', 'Far']);
});

test('a recent search runs on a tap, after a restart too', async ({ make, open }) => {
  await make.pro({ name: 'Harpreet', cuisines: ['punjabi'] });
  await make.pro({ name: 'Chef Anil', categories: ['chef'] });
  const page = await open(await make.hirer(), { path: 'search' });
  await filterBy(page, 'House Cook', 'Punjabi');
  await filterBy(page, 'Chef');

  await button(page, 'Recent searches').click();
  await choose(page, 'House Cook · 10 km · Punjabi');
  await expectListed(page, ['Harpreet']);

  await page.goto('');
  await button(page, 'Chef · 10 km').click();
  await expectListed(page, ['Chef Anil']);
});

test('after a restart, cached results show before any reply, and with no server at all', async ({
  make,
  open,
  server,
}) => {
  await make.pro({ name: 'Meena Iyer' });
  const page = await open(await make.hirer(), { path: 'search' });
  await expectListed(page, ['Meena Iyer']);
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('Meena Iyer')));

  const isApi = (url) => url.origin === server.url && !url.pathname.startsWith('/app/');
  for (const answer of [() => {}, (route) => route.abort('internetdisconnected')]) {
    await page.route(isApi, answer);
    await page.reload();
    await expectListed(page, ['Meena Iyer']);
  }

  await page.context().setOffline(true);
  await expect(visibleText(page, 'Offline. Showing what was saved.')).toBeVisible();
  await expectListed(page, ['Meena Iyer']);
  await filterBy(page, 'Chef');
  await expect(visibleText(page, 'You are offline. Connect and try again.')).toBeVisible();
});
