import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as rules from '@cook/rules';
import * as fc from 'fast-check';
import { everyJob, everyMatch, topTen } from '../../test/brute-force.js';
import { insertJobs, insertPros } from '../../test/load-population.js';
import * as sample from '../../test/population.js';
import { inDays } from '../../test/remote-people.js';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const town = [sample.TOWNS[2]];
const pros = Array.from({ length: 2500 }, (_, index) => sample.samplePro(index, town));
const jobs = Array.from({ length: 600 }, (_, index) => sample.sampleJob(index, town));
await insertPros(world.ctx.db, pros);
await insertJobs(world.ctx.db, jobs);
const hirer = await world.patch().hirer();

const queryString = (query) =>
  new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
const search = (person, query) => person.get(`/search?${queryString(query)}`);
const ids = (items) => items.map(({ id }) => id);

async function everyPage(person, route, query) {
  const items = [];
  let cursor;
  do {
    const page = await person.get(`${route}?${queryString({ ...query, cursor })}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

const holdsForSeeds = (numRuns, check) =>
  fc.assert(
    fc.asyncProperty(fc.noShrink(fc.nat()), (seed) => check(sample.dice(seed))),
    { seed: 7, numRuns },
  );

function withRareFilters(d, query) {
  const { guests, filters } = rules.CATEGORIES[query.category];
  const sometimes = (name, value) => d.chance(0.25) && { [name]: value };
  const ofCategory = (name, list) => filters.includes(name) && d.chance(0.4) && { [name]: d.pick(list) };
  return {
    ...query,
    ...(guests && { guestCount: d.int(guests.min, Math.min(guests.max, 600)) }),
    ...sometimes('menuType', d.pick(rules.MENU_TYPES)),
    ...sometimes('language', d.popular(rules.LANGUAGES)),
    ...sometimes('q', d.pick(['lak', 'devi su', 'सुनी', 'punj', 'indian'])),
    ...(query.weekday === undefined && sometimes('weekdays', [1, 3, 6])),
    ...ofCategory('level', rules.LEVELS),
    ...ofCategory('venueType', rules.VENUE_TYPES),
    ...ofCategory('workType', rules.WORK_TYPES),
    ...ofCategory('serviceStyle', rules.SERVICE_STYLES),
  };
}

test('search equals brute force, across pages and ties, for every filter and sort', async () => {
  let pagesBeyondTheFirst = 0;
  await holdsForSeeds(120, async (d) => {
    const plain = sample.sampleSearch(d, town);
    const query = {
      ...(d.chance(0.2) ? { ...plain, category: undefined } : withRareFilters(d, plain)),
      // From a grid point, cooks in mirrored cells are exactly as far away as each other.
      ...(d.chance(0.5) && rules.snap(plain)),
      sort: d.chance(0.5) ? undefined : d.pick(rules.SEARCH_SORTS),
    };
    const [found, expected] = [await everyPage(hirer, '/search', query), everyMatch(pros, query)];
    assert.deepEqual(ids(found), ids(expected), JSON.stringify(query));
    found.forEach((card, index) => assert.ok(Math.abs(card.distanceKm - expected[index].km) <= 0.005));
    pagesBeyondTheFirst += Math.floor(found.length / rules.LIMITS.page);
  });
  assert.ok(pagesBeyondTheFirst > 50);
});

test('suggestions equal the ten best scores among those who fit the job', async () => {
  await holdsForSeeds(45, async (d) => {
    const job = await hirer.post('/jobs', d.pick(jobs));
    const { items } = await hirer.get(`/suggestions?jobId=${job.id}`);
    const expected = topTen(pros, job);
    assert.deepEqual(ids(items), ids(expected));
    items.forEach(({ score }, index) => assert.ok(Math.abs(score - expected[index].score) < 1e-6));
    await hirer.delete(`/jobs/${job.id}`);
  });
});

test('the board equals the jobs that the fit function allows, nearest first', async () => {
  const make = world.patch();
  const cook = await make.pro();
  let shown = 0;
  await holdsForSeeds(40, async (d) => {
    const pro = d.pick(pros);
    await cook.put('/me', { location: pro });
    await cook.put('/me/profile', { ...pro, visible: false });
    const query = {
      radiusKm: d.chance(0.7) ? d.int(5, 50) : undefined,
      date: d.chance(0.3) ? inDays(d.int(1, 14)) : undefined,
      category: d.chance(0.3) ? sample.someCategory(d) : undefined,
    };
    const found = await everyPage(cook, '/jobs/board', query);
    assert.deepEqual(ids(found), ids(everyJob(jobs, pro, query)));
    shown += found.length;
  });
  assert.ok(shown > 500);
});

test('someone appears only within both the search radius and their own', async () => {
  const make = world.patch();
  const [far, shy] = [await make.pro({ km: 4, radiusKm: 10 }), await make.pro({ km: 4, radiusKm: 3 })];
  assert.deepEqual((await search(hirer, { ...make.at(), radiusKm: 2 })).items, []);
  assert.deepEqual(ids((await search(hirer, { ...make.at(), radiusKm: 25 })).items), [far.id]);
  assert.ok(ids((await search(hirer, { ...make.at(2), radiusKm: 5 })).items).includes(shy.id));
});

test('a cook at the very point searched comes first, with a real distance', async () => {
  const cook = await world.patch().pro();
  const location = { lat: 22.9323, lng: 87.625, locality: 'Same spot' };
  await cook.put('/me', { location });
  const [card] = (await search(hirer, { ...location, radiusKm: 2 })).items;
  assert.deepEqual([card.id, card.distanceKm], [cook.id, 0.02]);
});

test('two homes in one grid cell cannot be told apart', async () => {
  const make = world.patch();
  const cooks = [await make.pro({ km: 0.03 }), await make.pro({ km: -0.03 })];
  for (const km of [0.7, -3, 4.99]) {
    const { items } = await search(hirer, { ...make.at(km), radiusKm: 5 });
    const seen = [
      ...items,
      ...(await hirer.get(`/pros?ids=${ids(cooks)}&${queryString(make.at(km))}`)).items,
    ];
    assert.equal(seen.length, 4);
    assert.equal(new Set(seen.map(({ lat, lng, distanceKm }) => [lat, lng, distanceKm].join())).size, 1);
  }
});

test('a slot that runs past Saturday midnight matches early Sunday only', async () => {
  const make = world.patch();
  await make.pro({ availability: [{ weekday: 6, startTime: '22:00', endTime: '02:00' }] });
  const count = async (weekday, from, to) =>
    (await search(hirer, { ...make.at(), radiusKm: 5, weekday, from, to })).items.length;
  assert.deepEqual(
    [await count(0, '01:00', '03:00'), await count(6, '01:00', '03:00'), await count(0, '02:00', '04:00')],
    [1, 0, 0],
  );
});

test('typed text stays text', async () => {
  const make = world.patch();
  const cook = await make.pro({ name: "Maria D'Souza" });
  const found = async (q) => ids((await search(hirer, { ...make.at(), radiusKm: 5, q })).items);
  for (const q of ['%', '_', "'; --", '<script>', '\\', 'm%a', '...'])
    assert.deepEqual(await found(q), [], q);
  for (const q of [' MARIA ', 'dsouza', "d'sou mar"]) assert.deepEqual(await found(q), [cook.id], q);
  assert.ok((await refused(found('a\0'), 422)).fields.q);
});

test('a result is the same card as the profile gives', async () => {
  const make = world.patch();
  const cook = await make.pro({
    categories: ['chef', 'catering'],
    maxGuests: 300,
    cuisines: ['goan'],
    ratePerPlate: 450,
  });
  const { items } = await search(hirer, { ...make.at(), radiusKm: 5 });
  const profiles = await hirer.get(`/pros?ids=${cook.id}&${queryString(make.at())}`);
  assert.deepEqual(items, [rules.proCard.parse(profiles.items[0])]);
});

test('the longest name and locality that can be saved still fit in the index', async () => {
  const make = world.patch();
  const d = sample.dice(1);
  // Marks at random, since PostgreSQL would compress a pattern.
  const mark = () => String.fromCodePoint(d.int(0x1dc0, 0x1dff));
  const piled = (length) =>
    Array.from({ length: length * 10 }, (_, index) => (index % 10 ? mark() : 'क')).join('');
  const cook = await make.pro({
    name: piled(rules.LIMITS.name),
    cuisines: rules.CUISINES.slice(0, rules.LIMITS.cuisines),
  });
  await cook.put('/me', { location: { ...make.at(), locality: piled(rules.LIMITS.locality) } });
  assert.deepEqual(ids((await search(hirer, { ...make.at(), radiusKm: 5 })).items), [cook.id]);
});

test('a guest count that suits the other event category names it', async () => {
  const query = { ...world.patch().at(), radiusKm: 5, category: 'party_cook' };
  assert.equal(
    (await refused(search(hirer, { ...query, guestCount: 60 }), 422)).suggestedCategory,
    'catering',
  );
  assert.equal(
    (await refused(search(hirer, { ...query, guestCount: 2001 }), 422)).suggestedCategory,
    undefined,
  );
  assert.ok((await refused(search(hirer, { ...query, cursor: 'nonsense' }), 422)).fields.cursor);
});

test('an empty search is told what widening or dropping a filter would find', async () => {
  const make = world.patch();
  await make.pro({ km: 1 });
  await make.pro({ km: 8, cuisines: ['goan'] });
  assert.deepEqual(
    await hirer.get(`/search/help?${queryString({ ...make.at(), radiusKm: 2, cuisine: 'goan' })}`),
    {
      widen: { radiusKm: 10, count: 1, more: false },
      drop: [{ filters: ['cuisine'], count: 1, more: false }],
    },
  );
});

test('with no open job, suggestions follow the hirer’s preferences', async () => {
  const make = world.patch();
  const host = await make.hirer();
  await make.pro({ km: 1 });
  await make.pro({ km: 0.5, categories: ['chef'] });
  const free = await make.pro({
    km: 3,
    availability: [{ weekday: 1, startTime: '06:00', endTime: '10:00' }],
  });
  const preferences = { category: 'house_cook', weekdays: [1], startTime: '07:00', endTime: '09:00' };
  await host.put('/me', { preferences });
  const { items } = await host.get('/suggestions');
  assert.deepEqual(
    [items.length, items[0].id, items[0].reason, items[1].reason],
    [2, free.id, 'free', 'near'],
  );
});

test('the usual range is shown only where five or more list a rate', async () => {
  const make = world.patch();
  const range = async () =>
    (await hirer.get(`/rates?${queryString({ ...make.at(), category: 'house_cook' })}`)).range;
  for (const rateMonthly of [4000, 5000, 6000, 7000, null]) await make.pro({ rateMonthly });
  assert.equal(await range(), null);
  await make.pro({ rateMonthly: 90_000 });
  assert.deepEqual(await range(), { low: 5000, high: 7000, unit: 'month', count: 5 });
});
