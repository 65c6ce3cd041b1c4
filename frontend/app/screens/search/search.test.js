import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  HIRER,
  NO_REPLY,
  pageOf,
  PRO,
  refuse,
  renderApp,
  screen,
  setOnline,
  waitFor,
  within,
} from '../../../test';
import { tap, type } from '../../../test/gestures';
import { APPLICANT, JOB } from '../../../test/jobs';
import { COOKS, FARIDA, LAKSHMI, RAMESH } from '../../../test/pros';
import { navigationRef } from '../../navigation/goTo';

const open = (name, params, replies) => renderApp({ as: HIRER, screen: name, params, replies });
const lastSearch = (server) => server.sent('GET /search').at(-1)?.query;
const expectSearched = (server, query) => waitFor(() => expect(lastSearch(server)).toMatchObject(query));
const route = () => navigationRef.getCurrentRoute();
const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

describe('Home', () => {
  test('a new hirer sees four categories, and what to do about having no suggestions or jobs', async () => {
    await open();
    await expectText('Namaste, Asha');
    expect(screen.getAllByTestId('category-tile')).toHaveLength(4);
    await expectText('No one nearby yet — widen the radius.');
    await expectText('Post your first requirement.');
  });

  test('a suggestion says why', async () => {
    const suggestions = {
      ...pageOf([{ ...RAMESH, score: 0.7, reason: 'free' }]),
      jobId: null,
      category: null,
    };
    await open(undefined, undefined, { 'GET /suggestions': suggestions });
    await expectText('Free at your times');
  });

  test('preferences are saved without posting a job', async () => {
    const server = await open();
    await tap('Your preferences');
    await tap('Chef', 'radio');
    await tap('Sat', 'checkbox');
    await tap('Evening', 'radio');
    await tap('Save');
    await expectText('For: Chef · Sat · Evening');
    expect(server.user.preferences).toEqual({
      category: 'chef',
      weekdays: [6],
      startTime: '17:00',
      endTime: '21:00',
    });
  });

  test('an unsure host is led to the category that serves their guests', async () => {
    const server = await open();
    await tap('Not sure which one you need?');
    await tap('Food for an event', 'radio');
    await type('Guests', '2001');
    await expectText('Enter from 1 to 2000 guests.');
    await type('Guests', '51');
    await expectText('Your match: Catering');
    await tap('Show results');
    await expectSearched(server, { category: 'catering', guestCount: 51 });
  });
});

describe('Search', () => {
  test("a tile asks its task's questions, and a count over the line is blocked until the switch", async () => {
    const server = await open();
    await tap(/^Party Cook/);
    await tap('Jain', 'radio');
    await type('Guests', '60');
    expect(screen.getByRole('button', { name: 'Show results' })).toBeDisabled();
    await tap('Switch to Catering');
    await tap('Show results');
    await expectSearched(server, { category: 'catering', guestCount: 60, menuType: 'jain' });
  });

  test('a link with a count that its category cannot serve asks nothing of the server', async () => {
    const server = await open('Search', { category: 'catering', guestCount: '20' });
    await expectText(/For 20, you need a Party Cook/);
    expect(server.sent('GET /search').filter(({ query }) => query.category)).toEqual([]);
  });

  test('Home fetches the first results, so the tab opens with them and needs no reply', async () => {
    const server = await open();
    await expectSearched(server, { radiusKm: 10 });
    await setOnline(false);
    await tap('Search', 'tab');
    await expectText(LAKSHMI.name);
    expect(server.sent('GET /search')).toHaveLength(1);
  });

  test('the third tick opens Compare and a fourth is refused', async () => {
    await open('Search');
    for (const { name } of COOKS.slice(0, 3)) await tap(`Compare ${name}`, 'checkbox');
    expect(await screen.findByLabelText('Ramesh Yadav: ₹6,000 (best)')).toBeOnTheScreen();
    await tap('Back');
    await tap('Compare Sunita Devi', 'checkbox');
    await expectText('You can compare 3 at a time. Untick one first.');
    await expectText('3 of 3 ticked');
  });

  test('an empty search says what each way out would find', async () => {
    const server = await open(
      'Search',
      { radiusKm: '2', cuisine: 'goan' },
      {
        'GET /search': pageOf([]),
        'GET /search/help': {
          widen: { radiusKm: 10, count: 6, more: false },
          drop: [{ filters: ['cuisine'], count: 20, more: true }],
        },
      },
    );
    await expectText('Remove Goan: 20+ cooks');
    await tap('6 cooks within 10 km');
    await expectSearched(server, { radiusKm: 10, cuisine: 'goan' });
  });

  test('a search becomes a job in one tap', async () => {
    await open('Search', { category: 'house_cook', meals: 'lunch', weekdays: '1,2', cuisine: 'goan' });
    await tap('Post as a job');
    expect(route()).toMatchObject({
      name: 'JobForm',
      params: { category: 'house_cook', meals: ['lunch'], weekdays: [1, 2], cuisines: ['goan'] },
    });
  });

  test('words that cannot be searched get a message, and stay in the box', async () => {
    const server = await open('Search');
    await type('Name or cuisine', 'a'.repeat(81));
    expect(await screen.findByRole('alert')).toHaveTextContent(/80/);
    await type('Name or cuisine', ' पंजाबी ');
    await expectSearched(server, { q: 'punjabi' });
    expect(screen.getByLabelText('Name or cuisine')).toHaveDisplayValue(' पंजाबी ');
  });

  test('a search that gets no reply can be tried again', async () => {
    const server = await open('Search', undefined, { 'GET /search': NO_REPLY });
    await expectText('You are offline. Connect and try again.');
    server.reply('GET /search', pageOf([FARIDA]));
    await tap('Try again');
    await expectText('Rate on request');
  });
});

describe('Compare', () => {
  test("applicants are compared on their quotes and the job's hours, and one can be hired", async () => {
    await open(
      'Compare',
      { ids: `${LAKSHMI.id},${RAMESH.id}`, jobId: JOB.id },
      {
        'GET /jobs/:id/applications': ({ query }) =>
          query.cursor
            ? pageOf([{ ...APPLICANT, id: 'second', proId: RAMESH.id, pro: RAMESH, quotedRate: 6500 }])
            : { items: [APPLICANT], nextCursor: 'next' },
      },
    );
    expect(await screen.findByLabelText('Ramesh Yadav: ₹6,500 (best)')).toBeOnTheScreen();
    await expectText('Free: Mon–Sat, 7–9 am');
    await tap('Hire Ramesh Yadav');
    await expectText(/₹6,500 a month/);
  });

  test('someone who has gone is left out, with a word about it', async () => {
    await open('Compare', { ids: `${LAKSHMI.id},${RAMESH.id},${HIRER.id}` });
    await expectText('One profile is no longer available.');
    expect(screen.getAllByRole('button', { name: /^Invite / })).toHaveLength(2);
  });
});

describe('Profile Detail', () => {
  test("a result's card stands in for the profile until that arrives", async () => {
    await open('Search');
    await expectText(LAKSHMI.name);
    await setOnline(false);
    await tap(new RegExp(`^${LAKSHMI.name},`));
    expect(await screen.findByRole('heading', { name: LAKSHMI.name })).toBeOnTheScreen();
    await expectText('You are offline. Connect and try again.');
    expect(screen.queryByRole('button', { name: /favourites/ })).toBeNull();

    await setOnline(true);
    await expectText(LAKSHMI.bio);
    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  test('the card gives way when its profile has gone', async () => {
    await open('Search', undefined, { 'GET /pros/:id': refuse(404, 'not_found') });
    await tap(new RegExp(`^${LAKSHMI.name},`));
    await expectText('This profile is no longer available.');
    expect(screen.queryByRole('button', { name: 'Invite to job' })).toBeNull();
    expect(await AsyncStorage.getItem('recentlyViewed')).toBeNull();
  });

  test('reviews come a page at a time, and each can be reported', async () => {
    const review = (id, fields) => ({
      id,
      stars: 4,
      text: null,
      authorName: 'Meena',
      former: false,
      createdAt: JOB.createdAt,
      ...fields,
    });
    await open(
      'ProDetail',
      { id: LAKSHMI.id },
      {
        'GET /pros/:id/reviews': ({ query }) =>
          query.cursor
            ? pageOf([review('b', { former: true })])
            : { items: [review('a')], nextCursor: 'next' },
      },
    );
    await tap('More reviews');
    expect(await screen.findByRole('button', { name: 'Report the review by Former user' })).toBeOnTheScreen();
    expect(screen.getAllByTestId('review')).toHaveLength(2);
  });

  test('a favourite that the server refuses is not shown as kept', async () => {
    await open(
      'ProDetail',
      { id: LAKSHMI.id },
      { 'PUT /favourites/:id': refuse(409, 'too_many_favourites', { params: { max: 200 } }) },
    );
    await tap('Add to favourites');
    await expectText(/200/);
    expect(await screen.findByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });

  test('a viewed profile is remembered by its id alone', async () => {
    await open('ProDetail', { id: RAMESH.id });
    await expectText('Mon, 6–10 am');
    await tap('Back');
    expect(within(await screen.findByTestId('recently-viewed')).getByText('Ramesh Yadav')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('recentlyViewed')).toBe(JSON.stringify([RAMESH.id]));
  });

  test.each([HIRER.id, 'nonsense'])('the profile %s, which is not there, is a calm message', async (id) => {
    await open('ProDetail', { id });
    await expectText('This profile is no longer available.');
  });

  test('a professional sees their own profile with nothing to press', async () => {
    await renderApp({ as: PRO, screen: 'ProDetail', params: { id: PRO.id } });
    await expectText('Daily home cooking, light on oil.');
    expect(screen.queryByRole('button', { name: /Invite to job|Report|favourites/ })).toBeNull();
  });
});
