import { CATEGORY_IDS, searchWindows } from '@cook/rules';
import { FARIDA, LAKSHMI, RAMESH, SUNITA } from '../../../../test/pros';
import { compareRows } from './rows';

const rowsFor = (pros, need) => compareRows(pros, { category: 'house_cook', windows: [], ...need });
const rowOf = (name, pros, need) => rowsFor(pros, need).find((row) => row.name === name);
const marks = (...args) => rowOf(...args).cells.map(({ best }) => best);
const texts = (...args) => rowOf(...args).cells.map(({ text }) => text);

test.each(CATEGORY_IDS)('%s has the rows that every comparison needs, each with a label', (category) => {
  const rows = rowsFor([LAKSHMI, RAMESH], { category, guestCount: 100 });
  expect(rows.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['rating', 'experience', 'cuisines', 'rate', 'distance', 'maxGuests']),
  );
  expect(rows.filter(({ label }) => label.includes('missing'))).toEqual([]);
});

test('the lowest rate is best, and a missing one is not the lowest', () => {
  expect(marks('rate', [LAKSHMI, RAMESH, FARIDA])).toEqual([false, true, false]);
});

test('a listed rate is not marked best once a quote has replaced it', () => {
  const quotes = { [RAMESH.id]: { amount: 12_000, unit: 'month' } };
  expect(marks('rate', [LAKSHMI, RAMESH], { quotes })).toEqual([false, false]);
});

test('a tie marks both, unless everyone ties', () => {
  expect(marks('rating', [LAKSHMI, RAMESH, SUNITA])).toEqual([true, false, true]);
  expect(marks('rating', [LAKSHMI, SUNITA])).toEqual([false, false]);
});

test('a day rate is not ranked against a month rate', () => {
  const { cells } = rowOf('rate', [LAKSHMI, { ...FARIDA, rateDaily: 500 }]);
  expect(cells).toMatchObject([
    { note: 'a month', best: false },
    { note: 'a day', best: false },
  ]);
});

test("Catering's estimate follows a quote where there is one, and else the plate rate", () => {
  const caterers = [LAKSHMI, RAMESH].map((pro) => ({ ...pro, ratePerPlate: 550 }));
  const need = {
    category: 'catering',
    guestCount: 120,
    quotes: { [RAMESH.id]: { amount: 420, unit: 'plate' } },
  };
  expect(texts('estimate', caterers, need)).toEqual(['₹66,000', '₹50,400']);
});

test('it says who is free for all, some or none of the wanted time', () => {
  const works = (startTime, endTime) => ({ ...LAKSHMI, availability: [{ weekday: 6, startTime, endTime }] });
  const pros = [
    works('16:00', '22:00'),
    works('17:00', '20:00'),
    works('13:00', '17:00'),
    { ...LAKSHMI, availability: [] },
  ];
  const windows = searchWindows({ weekday: 6, from: '17:00', to: '21:00' });
  expect(texts('free', pros, { windows, when: 'Sat' })).toEqual([
    'Free',
    '3 of 4 hours',
    'Not free',
    'Ask them',
  ]);
});
