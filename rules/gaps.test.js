import assert from 'node:assert/strict';
import { test } from 'node:test';
import { profileGaps } from './gaps.js';

const complete = {
  avatarUrl: '/media/1',
  categories: ['house_cook'],
  rateMonthly: 7000,
  verification: 'verified',
  bio: 'Home food',
  availability: [{ weekday: 1, startTime: '06:00', endTime: '10:00' }],
  cuisines: ['tamil'],
  languages: ['tamil'],
  gallery: [{ id: '2' }],
};

test('a complete profile lacks nothing', () => {
  assert.deepEqual(profileGaps(complete), []);
});

test('each category needs a rate in one of its own units', () => {
  const caterer = { ...complete, categories: ['house_cook', 'catering'] };
  assert.deepEqual(profileGaps(caterer), ['rate']);
  assert.deepEqual(profileGaps({ ...caterer, ratePerPlate: 400 }), []);
});

test('an ID under review is not asked for again, and a rejected one is', () => {
  assert.deepEqual(profileGaps({ ...complete, verification: 'pending' }), []);
  assert.deepEqual(profileGaps({ ...complete, verification: 'rejected' }), ['id']);
});
