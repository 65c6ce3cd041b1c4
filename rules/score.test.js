import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { ratingAverage, suggestionReason, suggestionScore } from './index.js';

const candidate = { distanceKm: 4, ratingAvg: 4.5, overlapShare: 0.5, verified: true };

test('4 km, 4.5 stars, half the time and verified scores 0.71', () => {
  assert.equal(suggestionScore(candidate).toFixed(10), '0.7100000000');
});

test('the reason given is one that holds', () => {
  const plain = { ...candidate, ratingAvg: 0, verified: false };
  const reasons = [{ overlapShare: 1 }, { ratingAvg: 4.5 }, { distanceKm: 1 }, { verified: true }, {}].map(
    (merit) => suggestionReason({ ...plain, ...merit }),
  );
  assert.deepEqual(reasons, ['free', 'rated', 'near', 'verified', 'in_reach']);
});

test('the average rounds half up', () => {
  assert.deepEqual([ratingAverage(87, 20), ratingAverage(0, 0)], [4.4, 0]);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 200 }), (reviews) => {
      const stars = reviews.reduce((sum, given) => sum + given);
      const error = Math.round(ratingAverage(stars, reviews.length) * 20) * reviews.length - stars * 20;
      assert.ok(error > -reviews.length && error <= reviews.length);
    }),
    { seed: 1 },
  );
});
