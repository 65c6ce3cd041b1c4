import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inDays } from '../../test/remote-people.js';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const PROFILE = { categories: ['party_cook'], radiusKm: 10, maxGuests: 40, menuTypes: ['veg'] };
const PARTY = { category: 'party_cook', guestCount: 30, menuType: 'veg' };

async function party(fields) {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro(PROFILE)];
  const url = `/jobs/${(await make.job(hirer, { ...PARTY, ...fields })).id}`;
  await world.settled();
  return { make, hirer, pro, url, apply: (who = pro) => who.post(`${url}/applications`) };
}

const latest = async (person) =>
  (await person.get('/notifications')).items.map(({ type, payload }) => [type, payload.reason])[0];

test('someone who does not fit cannot apply, be invited or be offered the work, and is told why', async () => {
  const reasons = {
    unfit_guests: { guestCount: 41 },
    unfit_menu: { menuType: 'jain' },
    unfit_category: { category: 'catering', guestCount: 60 },
  };
  for (const [reason, fields] of Object.entries(reasons)) {
    const { hirer, pro, url, apply } = await party(fields);
    assert.equal((await pro.get(url)).misfit, reason);
    await refused(apply(), 409, reason);
    await refused(hirer.post(`${url}/invitations`, { proId: pro.id }), 409, reason);
    await refused(
      hirer.post('/offers', { ...PARTY, ...fields, proId: pro.id, startDate: inDays(3) }),
      409,
      reason,
    );
  }
});

test("a job's edit shows, then ends, the applications that no longer fit", async () => {
  const { make, hirer, pro, url, apply } = await party();
  const { id } = await apply();
  await apply(await make.pro({ ...PROFILE, maxGuests: 50 }));
  assert.deepEqual(await hirer.post(`${url}/preview`, { guestCount: 45 }), {
    ending: [{ applicationId: id, name: pro.name, reason: 'unfit_guests' }],
  });
  assert.equal((await hirer.get(url)).applicantCount, 2);
  assert.equal((await hirer.put(url, { guestCount: 45 })).applicantCount, 1);
  assert.deepEqual(await latest(pro), ['application.declined', 'unfit_guests']);

  await pro.put('/me/profile', { ...PROFILE, maxGuests: 45 });
  assert.equal((await apply()).status, 'applied');
});

test("so does a profile's, and hires already made stay", async () => {
  const { make, hirer, pro, apply } = await party({ title: 'Birthday lunch' });
  await make.hire(hirer, pro, PARTY);
  const { id } = await apply();
  const changed = { ...PROFILE, categories: ['house_cook'] };
  const { ending } = await pro.post('/me/profile/preview', changed);
  assert.deepEqual(
    ending.map(({ applicationId, job, reason }) => [applicationId, job.title, reason]),
    [[id, 'Birthday lunch', 'unfit_category']],
  );
  await pro.put('/me/profile', changed);
  assert.deepEqual(await latest(hirer), ['application.withdrawn', 'unfit_category']);
  assert.equal((await pro.get('/hires')).items[0].status, 'active');
});

const EDITS = {
  job: ({ hirer, url }) => hirer.put(url, { guestCount: 45 }),
  profile: ({ pro }) => pro.put('/me/profile', { ...PROFILE, maxGuests: 20 }),
};

/** Starts two calls together, a different one first on each round. */
const race = (round, ...calls) =>
  Promise.allSettled((round % 2 ? calls.reverse() : calls).map((call) => call()));

for (const [name, edit] of Object.entries(EDITS)) {
  test(`a ${name} edit racing an application leaves none open that does not fit`, async () => {
    for (let round = 0; round < 6; round++) {
      const scene = await party();
      await race(round, () => edit(scene), scene.apply);
      assert.equal((await scene.hirer.get(scene.url)).applicantCount, 0);
    }
  });

  test(`a ${name} edit racing a hire either follows the hire or prevents it`, async () => {
    for (let round = 0; round < 6; round++) {
      const scene = await party();
      const { id } = await scene.apply();
      await race(
        round,
        () => edit(scene),
        () => scene.hirer.post(`/applications/${id}/hire`),
      );
      const [[application], hires] = [
        (await scene.pro.get('/applications')).items,
        (await scene.pro.get('/hires')).items,
      ];
      const seen = [application.endReason, hires.map(({ guestCount }) => guestCount)];
      assert.deepEqual(seen, application.status === 'hired' ? [null, [30]] : ['unfit_guests', []]);
    }
  });
}

test('two edits that each still fit, but not together, end the application', async () => {
  for (let round = 0; round < 6; round++) {
    const scene = await party();
    await scene.apply();
    await race(
      round,
      () => scene.hirer.put(scene.url, { guestCount: 38 }),
      () => scene.pro.put('/me/profile', { ...PROFILE, maxGuests: 35 }),
    );
    assert.equal((await scene.hirer.get(scene.url)).applicantCount, 0);
  }
});
