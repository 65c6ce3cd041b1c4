import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { snap } from '@cook/rules';
import { inDays } from '../../test/remote-people.js';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
afterEach(world.resetClock);

async function offered() {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const send = () =>
    hirer.post('/offers', { proId: pro.id, category: 'house_cook', startDate: inDays(2), rate: '8,000' });
  return { hirer, pro, send, url: `/offers/${(await send()).id}` };
}

test('an offer unlocks nothing until the professional accepts it', async () => {
  const { hirer, pro, url, send } = await offered();
  assert.doesNotMatch(JSON.stringify([await hirer.get('/offers'), await pro.get('/offers')]), /\+91/);
  assert.deepEqual((await hirer.get('/hires')).items, []);
  await refused(hirer.post(`${url}/accept`), 403);
  await refused(send(), 409, 'offer_waiting');

  const hire = await pro.post(`${url}/accept`);
  assert.deepEqual(
    [hire.jobId, hire.rate, hire.rateUnit, hire.hirer.phone],
    [null, 8000, 'month', hirer.contact],
  );
  const [{ type, payload }] = (await hirer.get('/notifications')).items;
  assert.deepEqual([type, payload.hireId], ['offer.accepted', hire.id]);
  await refused(pro.post(`${url}/accept`), 409);
});

test("an offer is at the hirer's grid point, and does not follow them to a new home", async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer({ km: 0.05 }), await make.pro({ km: 3 })];
  const offer = await hirer.post('/offers', { proId: pro.id, category: 'house_cook', startDate: inDays(2) });
  const place = { ...snap(hirer.location), locality: hirer.location.locality };
  assert.notEqual(place.lat, hirer.location.lat);
  await hirer.put('/me', { location: { ...make.at(9), locality: 'New home' } });

  const [waiting] = (await pro.get('/offers')).items;
  for (const { location } of [waiting, await pro.post(`/offers/${offer.id}/accept`)]) {
    const { distanceKm, ...seen } = location;
    assert.deepEqual([seen, Math.round(distanceKm)], [place, 3]);
  }
});

test('an offer can be for a venue, which has to be in India', async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro({ km: 0 })];
  const send = (point) =>
    hirer.post('/offers', {
      proId: pro.id,
      category: 'house_cook',
      startDate: inDays(2),
      location: { ...point, locality: 'Club hall' },
    });
  await refused(send({ lat: 51.5, lng: 0 }), 422);
  await send(make.at(8));
  const [{ location }] = (await pro.get('/offers')).items;
  assert.deepEqual([location.locality, Math.round(location.distanceKm)], ['Club hall', 8]);
});

test("an offer's days and hours carry over to the hire", async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const terms = { proId: pro.id, category: 'house_cook', startDate: inDays(2), weekdays: [5, 1] };
  const { problems } = await refused(hirer.post('/offers', { ...terms, endTime: '09:00' }), 422);
  assert.equal(problems.startTime.code, 'required');

  const offer = await hirer.post('/offers', { ...terms, startTime: '07:30' });
  for (const { weekdays, startTime, endTime } of [offer, await pro.post(`/offers/${offer.id}/accept`)])
    assert.deepEqual([weekdays, startTime, endTime], [[1, 5], '07:30', '09:30']);
});

test("an offer's menu, note and place stay with the hire, until the other side leaves", async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro({ menuTypes: ['jain'] })];
  const asked = { menuType: 'jain', note: 'No onion or garlic' };
  const offer = await hirer.post('/offers', {
    proId: pro.id,
    category: 'house_cook',
    startDate: inDays(2),
    ...asked,
  });
  await pro.post(`/offers/${offer.id}/accept`);
  const kept = async () => {
    const [{ menuType, note, location }] = (await pro.get('/hires')).items;
    return { menuType, note, locality: location?.locality };
  };
  assert.deepEqual(await kept(), { ...asked, locality: hirer.location.locality });
  await hirer.post('/me/deletion', {});
  assert.deepEqual(await kept(), { menuType: null, note: null, locality: undefined });
});

test('a withdrawn or declined offer cannot be accepted', async () => {
  const [first, second] = [await offered(), await offered()];
  await first.hirer.post(`${first.url}/withdraw`);
  await second.pro.post(`${second.url}/decline`);
  for (const { pro, url } of [first, second]) await refused(pro.post(`${url}/accept`), 409);
});

test('a professional who no longer fits cannot accept', async () => {
  const { pro, url } = await offered();
  await pro.put('/me/profile', { categories: ['chef'], radiusKm: 5 });
  await refused(pro.post(`${url}/accept`), 409, 'unfit_category');
});

test('an offer left unanswered past its start date is declined', async () => {
  const { hirer, pro, url } = await offered();
  world.advance({ days: 3 });
  await refused(pro.post(`${url}/accept`), 409);
  await world.runTask('expire-offers');
  assert.equal((await hirer.get('/offers')).items[0].status, 'declined');
});
