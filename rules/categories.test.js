import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { GUEST_CASES, MAX_GUESTS_CASES } from './test/guest-cases.js';
import * as rules from './index.js';

const JOB = { title: 'Dinner', lat: 12.9, lng: 77.6, locality: 'Koramangala', startDate: '2027-03-15' };
const check = (job) => rules.validate(rules.jobInput, { ...JOB, ...job });

test('each guest count is saved, refused or sent to the other category, as the table of cases says', () => {
  for (const { category, guestCount, saved, suggested } of GUEST_CASES) {
    const { data, problems } = check({ category, guestCount });
    assert.equal(data?.guestCount, saved, `${category} with ${guestCount}`);
    assert.equal(problems?.guestCount.params?.suggestedCategory, suggested);
  }
});

test('maxGuests follows its rule for all 15 sets of categories', () => {
  assert.equal(new Set(MAX_GUESTS_CASES.map(({ categories }) => categories.join())).size, 15);
  for (const { categories, maxGuests, saved } of MAX_GUESTS_CASES) {
    const { data } = rules.validate(rules.profileInput, { categories, maxGuests, radiusKm: 5 });
    assert.equal(data && (data.maxGuests ?? null), saved, `${categories} with ${maxGuests}`);
  }
});

test('every count from 1 to 2000 suits exactly one event category, and the other points to it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2000 }), (count) => {
      const problems = ['party_cook', 'catering'].map((category) =>
        rules.guestProblem(category, ` ${count} `),
      );
      const [problem, ...others] = problems.filter(Boolean);
      assert.deepEqual(others, []);
      assert.equal(rules.guestProblem(problem.params.suggestedCategory, count), null);
    }),
    { seed: 1 },
  );
});

test('words and ranges get a message with no switch', () => {
  for (const typed of ['sixty', '50-60'])
    assert.deepEqual(rules.guestProblem('party_cook', typed), { code: 'guests_whole' });
});

test('an unsure hirer is led from their need to a category', () => {
  const led = [['daily'], ['business'], ['event', 50], ['event', 51], ['event', 0]].map(([need, guests]) =>
    rules.categoryForNeed(need, guests),
  );
  assert.deepEqual(led, ['house_cook', 'chef', 'party_cook', 'catering', null]);
});

test("a budget takes its category's unit, and is asked for again where its own no longer fits", () => {
  assert.equal(check({ category: 'party_cook', guestCount: 20, budget: 4000 }).data.budgetUnit, 'day');
  const { problems } = check({ category: 'catering', guestCount: 60, budget: 4000, budgetUnit: 'day' });
  assert.equal(problems.budget.code, 'unit_unfit');
});

test("another category's details are left behind", () => {
  const { data } = check({ category: 'chef', level: 'commis', occasion: 'wedding', meals: ['lunch'] });
  assert.deepEqual([data.level, data.occasion, data.meals], ['commis', null, []]);
});

test('fit goes by category, then guests, then menu; and menu binds only for events', () => {
  const pro = { categories: ['party_cook', 'house_cook'], maxGuests: 30, menuTypes: ['veg'] };
  const party = { category: 'party_cook', guestCount: 30 };
  assert.equal(rules.misfit(pro, { ...party, menuType: 'veg' }), null);
  assert.equal(rules.misfit(pro, { category: 'chef' }), 'unfit_category');
  assert.equal(rules.misfit(pro, { ...party, guestCount: 31 }), 'unfit_guests');
  for (const menuType of ['jain', 'mixed', 'non_veg'])
    assert.equal(rules.misfit(pro, { ...party, menuType }), 'unfit_menu');
  assert.equal(
    rules.misfit({ ...pro, menuTypes: ['veg', 'non_veg'] }, { ...party, menuType: 'mixed' }),
    null,
  );
  assert.equal(rules.misfit(pro, { category: 'house_cook', menuType: 'jain' }), null);
});

test("the rate shown is the category's, and a plate rate multiplies by the guests", () => {
  const pro = { categories: ['house_cook', 'catering'], rateMonthly: 7500, ratePerPlate: 550 };
  assert.deepEqual(rules.rateFor(pro, 'house_cook'), { amount: 7500, unit: 'month' });
  assert.equal(rules.eventEstimate(rules.rateFor(pro, 'catering'), 120), 66_000);
  assert.equal(rules.eventEstimate(rules.rateFor(pro, 'house_cook'), 120), null);
});
