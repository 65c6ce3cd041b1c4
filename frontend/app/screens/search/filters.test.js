import { CATEGORY_IDS, jobFields, MEALS, searchQuery, TIME_PRESETS, validate } from '@cook/rules';
import * as fc from 'fast-check';
import { PLACE } from '../../../test/people';
import { changeFilters, describeSearch, jobFromSearch, readFilters, toParams } from './filters';
import { cuisinesLike, filtersLike, searchText } from './results/typedWords';

const MORNING = { from: '06:00', to: '10:00' };

test('a link is read leniently: what makes no sense is left out', () => {
  const params = {
    category: 'House Cook',
    radiusKm: '900',
    cuisine: 'martian',
    weekdays: '1,3',
    verifiedOnly: 'true',
    to: '10:00',
    cursor: 'x',
  };
  expect(readFilters(params)).toEqual({
    category: 'house_cook',
    radiusKm: 10,
    weekdays: [1, 3],
    verifiedOnly: true,
  });
});

test('a guest count alone picks its category, and a date that has passed is dropped', () => {
  expect(readFilters({ guestCount: '१२०', date: '2020-01-01' })).toEqual({
    category: 'catering',
    guestCount: 120,
    radiusKm: 10,
  });
});

test('guests and a date left over from an event never reach a House Cook search', () => {
  const event = {
    category: 'catering',
    guestCount: 120,
    date: '2099-01-01',
    serviceStyle: 'buffet',
    menuType: 'jain',
  };
  expect(changeFilters(event, { category: 'house_cook' })).toEqual({
    category: 'house_cook',
    menuType: 'jain',
    radiusKm: 10,
  });
});

test('meals and a time of day replace each other', () => {
  const atMeals = changeFilters({ category: 'house_cook', ...MORNING }, { meals: ['dinner'] });
  expect(describeSearch(atMeals)).toBe('House Cook · 10 km · Dinner');
  expect(describeSearch(changeFilters(atMeals, MORNING))).toBe('House Cook · 10 km · Morning');
});

test('after any changes, a search survives its address, and suits the server and the job form', () => {
  const times = Object.values(TIME_PRESETS).map(({ startTime, endTime }) => ({
    from: startTime,
    to: endTime,
  }));
  const change = fc.oneof(
    fc.record({ category: fc.constantFrom(null, ...CATEGORY_IDS) }),
    fc.record({ weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]) }),
    fc.record({ meals: fc.subarray(MEALS) }),
    fc.record({ verifiedOnly: fc.boolean() }),
    fc.constantFrom(
      ...times,
      { from: null },
      { date: '2099-01-01' },
      { level: 'commis' },
      { cuisine: 'goan' },
    ),
  );
  const holds = (changes) => {
    const filters = changes.reduce(changeFilters, readFilters());
    expect(readFilters(toParams(filters))).toEqual(filters);
    expect(validate(searchQuery, { ...filters, ...PLACE }).problems).toBeUndefined();
    expect(validate(jobFields.partial().strict(), jobFromSearch(filters)).problems).toBeUndefined();
  };
  fc.assert(fc.property(fc.array(change), holds), { seed: 1 });
});

test.each([
  ['पंजाबी', 'punjabi'],
  [' दक्षिण  भारतीय ', 'south indian'],
  ['मुगलई', 'mughlai'],
  ['Diet food', 'diet'],
  ['सुनीता', 'सुनीता'],
  ['राज', 'राज'],
])('"%s" is searched for as "%s"', (typed, sent) => {
  expect(searchText(typed)).toBe(sent);
});

test('the start of any word of a cuisine offers it, in either language', () => {
  expect(cuisinesLike('indi')).toEqual(['north_indian', 'south_indian']);
  expect(cuisinesLike('राज')).toEqual(['rajasthani']);
  expect(cuisinesLike('p')).toEqual([]);
});

test.each([
  ['pure vegetarian', ['Menu: Veg']],
  ['non veg', ['Menu: Non-veg']],
  ['शाकाहारी खाना', ['Menu: Veg']],
  ['south indain', ['Cuisine: South Indian']],
  ['caterer', ['Category: Catering']],
  ['Sunita', []],
])('"%s" offers the filters %j', (typed, names) => {
  expect(filtersLike(typed).map(({ name }) => name)).toEqual(names);
});

test('a venue needs its name and its point, and becomes the place of the job', () => {
  const venue = { locality: 'Whitefield', lat: 12.97, lng: 77.75 };
  expect(jobFromSearch(readFilters(toParams(venue)))).toEqual(venue);
  for (const missing of Object.keys(venue))
    expect(readFilters({ ...venue, [missing]: '' })).toEqual({ radiusKm: 10 });
});
