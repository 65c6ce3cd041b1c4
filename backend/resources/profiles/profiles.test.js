import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const BASE = { categories: ['house_cook'], radiusKm: 10 };

test('fields left out of a save keep their value, and null clears one', async () => {
  const availability = [{ weekday: 1, startTime: '07:30', endTime: '09:00' }];
  const pro = await world.patch().pro({ bio: 'Light on oil', rateMonthly: '₹ 7,500', availability });
  const saved = await pro.put('/me/profile', { ...BASE, bio: null });
  assert.deepEqual(
    [saved.bio, saved.rateMonthly, saved.availability, saved.menuTypes],
    [null, 7500, availability, ['veg']],
  );
});

test('dropping a category drops its details', async () => {
  const pro = await world
    .patch()
    .pro({ categories: ['catering', 'chef'], maxGuests: 300, fssai: '1001 9043 0025 98', level: 'commis' });
  assert.equal((await pro.get('/me/profile')).fssai, '10019043002598');
  const saved = await pro.put('/me/profile', { ...BASE, categories: ['chef'] });
  assert.deepEqual([saved.maxGuests, saved.fssai, saved.level], [null, null, 'commis']);
});

test('nobody gives themselves a badge or a rating, or puts a phone number in a bio', async () => {
  const pro = await world
    .patch()
    .pro({ verification: 'verified', verified: true, ratingCount: 9, ratingStars: 45 });
  const { verification, ratingAvg } = await pro.get('/me/profile');
  assert.deepEqual([verification, ratingAvg], ['none', 0]);
  assert.match(
    (await refused(pro.put('/me/profile', { ...BASE, bio: 'Call 98765 43210' }), 422)).fields.bio,
    /phone/,
  );
});

test('a paused professional is seen only by those they have dealt with', async () => {
  const make = world.patch();
  const [employer, stranger, pro] = [await make.hirer(), await make.hirer(), await make.pro()];
  await make.hire(employer, pro);
  await pro.put('/me/profile', { ...BASE, visible: false });
  assert.deepEqual((await stranger.get('/suggestions')).items, []);
  await refused(stranger.get(`/pros/${pro.id}`), 404);
  assert.equal((await employer.get(`/pros/${pro.id}`)).name, pro.name);
});

test('several profiles come in the order asked for, without any that are not visible', async () => {
  const make = world.patch();
  const [hirer, first, second] = [await make.hirer(), await make.pro({ km: 2 }), await make.pro()];
  const { items } = await hirer.get(`/pros?ids=${[second.id, hirer.id, first.id]}`);
  assert.deepEqual(
    items.map(({ id, distanceKm }) => [id, Math.round(distanceKm)]),
    [
      [second.id, 1],
      [first.id, 2],
    ],
  );
});

test('favourites are kept once, for one hirer, and can be removed', async () => {
  const make = world.patch();
  const [hirer, other, pro] = [await make.hirer(), await make.hirer(), await make.pro()];
  for (let twice = 0; twice < 2; twice++) await hirer.put(`/favourites/${pro.id}`);
  assert.deepEqual(
    (await hirer.get('/favourites')).items.map(({ id }) => id),
    [pro.id],
  );
  assert.deepEqual(
    [(await hirer.get(`/pros/${pro.id}`)).favourite, (await other.get(`/pros/${pro.id}`)).favourite],
    [true, false],
  );
  await hirer.delete(`/favourites/${pro.id}`);
  assert.deepEqual((await hirer.get('/favourites')).items, []);
});
