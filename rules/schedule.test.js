import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as rules from './index.js';

const { overlapsAll, overlapShare, wantedWindows, weekOf } = rules;
const slot = (weekday, startTime, endTime) => ({ weekday, startTime, endTime });
const windowOf = ({ weekday, ...times }) => wantedWindows({ weekdays: [weekday], ...times });

test('slots that only touch do not overlap', () => {
  assert.ok(!overlapsAll(weekOf([slot(1, '06:00', '10:00')]), windowOf(slot(1, '10:00', '14:00'))));
});

test('a job with no time takes the whole day, and one with no end takes two hours', () => {
  const week = weekOf([slot(1, '07:00', '08:00')]);
  assert.equal(overlapShare(week, rules.jobWindows({ startDate: '2027-03-15' })), 1 / 24);
  assert.equal(overlapShare(week, rules.jobWindows({ startDate: '2027-03-15', startTime: '07:00' })), 1 / 2);
  assert.equal(overlapShare(week, wantedWindows({})), 0);
});

test('wanting several days or meals means every one of them', () => {
  const week = weekOf([slot(1, '07:00', '09:00'), slot(2, '07:00', '09:00')]);
  assert.ok(overlapsAll(week, wantedWindows({ weekdays: [1, 2], meals: ['breakfast'] })));
  assert.ok(!overlapsAll(week, wantedWindows({ weekdays: [1, 3] })));
  assert.ok(!overlapsAll(week, wantedWindows({ meals: ['breakfast', 'dinner'] })));
});

test('the overlap share equals counting quarter hours round the week', () => {
  const run = fc.record({ start: fc.nat(671), length: fc.integer({ min: 1, max: 96 }) });
  const asSlot = ({ start, length }) =>
    slot(Math.floor(start / 96), rules.timeOfStep(start), rules.timeOfStep(start + length));
  const quarters = ({ start, length }) => Array.from({ length }, (_, offset) => (start + offset) % 672);
  fc.assert(
    fc.property(fc.array(run, { maxLength: 12 }), run, (free, wanted) => {
      const covered = new Set(free.flatMap(quarters));
      const expected = quarters(wanted).filter((quarter) => covered.has(quarter)).length / wanted.length;
      assert.equal(overlapShare(weekOf(free.map(asSlot)), windowOf(asSlot(wanted))), expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('dates are in IST: at 00:10 on Monday 15 March, the 14th is past', () => {
  const now = new Date('2027-03-14T18:40:00Z');
  assert.deepEqual(
    [rules.istDate(now), rules.istTime(now), rules.weekdayOf('2027-03-15')],
    ['2027-03-15', '00:10', 1],
  );
  assert.deepEqual(rules.startDateProblem('2027-03-14', now), { code: 'date_past' });
  assert.equal(rules.startDateProblem('2027-03-15', now), null);
});
