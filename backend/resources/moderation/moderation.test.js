import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const moderator = await world.patch().moderator();

const find = async (q) =>
  (await moderator.get(`/moderation/users?q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);
const move = ({ id }, name, reason) => moderator.post(`/moderation/users/${id}/${name}`, { reason });

test('people are found by how a name starts, or by a whole contact however it is typed', async () => {
  const make = world.patch();
  const pro = await make.pro({ name: 'Farida Begum', contact: '+919876543210' });
  const hirer = await make.hirer({ businessName: 'Monsoon Café', contact: 'owner@example.com' });

  for (const q of [' fARIDA ', 'farida  b', 'beg', '098765-43210', '९८७६५४३२१०'])
    assert.deepEqual(await find(q), [pro.id]);
  for (const q of ['monsoon', ' Owner@Example.com']) assert.deepEqual(await find(q), [hirer.id]);
  for (const q of ['98765', 'owner@', '%', '_', "'; --"]) assert.deepEqual(await find(q), []);
  assert.doesNotMatch(JSON.stringify(await moderator.get('/moderation/users?q=Farida')), /9876543210/);

  await pro.post('/me/deletion');
  assert.deepEqual(await find('Farida'), []);
});

test('a common name is paged, with each person once', async () => {
  const make = world.patch();
  const everyone = [];
  for (let count = 0; count < 21; count++)
    everyone.push((await make.hirer({ name: ['Zoya Rao', 'Asha Zope', 'Zoya Zope'][count % 3] })).id);
  const first = await moderator.get('/moderation/users?q=zo');
  const second = await moderator.get(`/moderation/users?q=zo&cursor=${first.nextCursor}`);
  assert.equal(second.nextCursor, null);
  assert.deepEqual([...first.items, ...second.items].map(({ id }) => id).sort(), everyone.sort());
});

test('a suspended cook leaves search at once and is listed until reinstated, and both moves are logged', async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const { lat, lng } = make.at();
  const results = async () => (await hirer.get(`/search?lat=${lat}&lng=${lng}&radiusKm=5`)).items.length;

  await refused(move(pro, 'suspend', ' '), 422);
  await move(pro, 'suspend', 'Threats');
  await refused(move(pro, 'suspend', 'Again'), 409, 'already_suspended');
  assert.deepEqual([await results(), await find('')], [0, [pro.id]]);
  assert.equal((await pro.get('/me')).suspensionReason, 'Threats');

  await move(pro, 'reinstate');
  await refused(move(pro, 'reinstate'), 409, 'not_suspended');
  assert.deepEqual([await results(), await find('')], [1, []]);
  assert.deepEqual(
    (await moderator.get('/moderation/log')).items.map(({ action, user, reason }) => [
      action,
      user.id,
      reason,
    ]),
    [
      ['reinstated', pro.id, null],
      ['suspended', pro.id, 'Threats'],
    ],
  );
});

test('a moderator cannot be suspended', async () => {
  await refused(move(await world.patch().moderator(), 'suspend', 'A quarrel'), 403);
});
