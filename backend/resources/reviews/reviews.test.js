import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
afterEach(world.resetClock);

async function completed(make, pro) {
  const hirer = await make.hirer();
  const { id } = await make.hire(hirer, pro, { recurring: true });
  await hirer.post(`/hires/${id}/complete`);
  return { hirer, url: `/hires/${id}/review` };
}

const ratingOf = (pro) =>
  pro.get('/me/profile').then(({ ratingAvg, ratingCount }) => [ratingAvg, ratingCount]);

test('the rating follows a review as it is written, edited and deleted, and there is no second one', async () => {
  const make = world.patch();
  const pro = await make.pro();
  const { hirer, url } = await completed(make, pro);
  await hirer.post(url, { stars: 4, text: 'On time' });
  assert.deepEqual(await ratingOf(pro), [4, 1]);
  await refused(hirer.post(url, { stars: 5 }), 409, 'already_reviewed');
  assert.equal((await hirer.put(url, { stars: 2 })).text, 'On time');
  assert.deepEqual(await ratingOf(pro), [2, 1]);
  await hirer.delete(url);
  assert.deepEqual(await ratingOf(pro), [0, 0]);
  await refused(hirer.post(url, { stars: 5 }), 409, 'already_reviewed');
});

test('a review can be edited for 7 days from its creation, and deleted after that', async () => {
  const make = world.patch();
  const { hirer, url } = await completed(make, await make.pro());
  await hirer.post(url, { stars: 4 });
  world.advance({ days: 6.9 });
  await hirer.put(url, { stars: 3 });
  world.advance({ days: 0.2 });
  await refused(hirer.put(url, { stars: 1 }), 409, 'review_locked');
  await hirer.delete(url);
});

test('87 stars over 20 reviews written at once make 4.4, and a 21st starts a second page', async () => {
  const make = world.patch();
  const pro = await make.pro();
  const hires = [];
  for (let count = 0; count < 21; count++) hires.push(await completed(make, pro));
  await Promise.all(
    hires.slice(1).map(({ hirer, url }, index) => hirer.post(url, { stars: index < 7 ? 5 : 4 })),
  );
  assert.deepEqual(await ratingOf(pro), [4.4, 20]);

  const [{ hirer, url }] = hires;
  await hirer.post(url, { stars: 1 });
  const first = await hirer.get(`/pros/${pro.id}/reviews`);
  const second = await hirer.get(`/pros/${pro.id}/reviews?cursor=${first.nextCursor}`);
  assert.deepEqual([first.items[0].stars, first.items[0].authorName], [1, hirer.name]);
  assert.deepEqual([first.items.length, second.items.length, second.nextCursor], [20, 1, null]);
});

test('stars are a whole number from 1 to 5, and the text holds no phone number', async () => {
  const make = world.patch();
  const { hirer, url } = await completed(make, await make.pro());
  for (const stars of [0, 6, 4.5, null])
    assert.ok((await refused(hirer.post(url, { stars }), 422)).fields.stars);
  assert.ok((await refused(hirer.post(url, { stars: 4, text: 'Her number: 9876543210' }), 422)).fields.text);
});
