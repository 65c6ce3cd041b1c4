// Each write is sent together with the request, many times and in both orders. Whichever wins, nothing
// may be left under way. The embedded database runs them in turn; `npm run test:cluster` makes them collide.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { foundBy, leave, reviewedHire, userRow } from '../../test/leaving.js';
import { inDays } from '../../test/remote-people.js';
import { startWorld } from '../../test/world.js';

const world = await startWorld();
const make = world.patch();
const HEAD_STARTS_MS = [-4, -1, 0, 2, 6];

/** Runs both, one `headStart` before the other, and gives each one's status. */
async function together(headStart, ...calls) {
  const statuses = await Promise.all(
    calls.map(async (call, index) => {
      await sleep(Math.max(0, index ? headStart : -headStart));
      return call().then(
        () => 200,
        (error) => error.status,
      );
    }),
  );
  for (const status of statuses) assert.ok(status < 500, `A racing request gave ${status}`);
  return statuses;
}

async function stillUnderWay({ id }) {
  const { rows } = await sql`
    select 'job' as kind from jobs where hirer_id = ${id} and status = 'open'
    union all select 'board' from job_points where hirer_id = ${id}
    union all select 'listing' from listings where pro_id = ${id}
    union all select 'token' from sessions where user_id = ${id}
    union all select 'hire' from hires where ${id} in (hirer_id, pro_id) and status = 'active'
    union all select 'offer' from offers where ${id} in (hirer_id, pro_id) and status = 'open'
    union all select 'invitation' from invitations join jobs on jobs.id = job_id where ${id} in (hirer_id, pro_id)
    union all select 'application' from applications join jobs on jobs.id = job_id
      where ${id} in (hirer_id, pro_id) and applications.status in ('applied', 'shortlisted')`.execute(
    world.ctx.db,
  );
  return rows.map(({ kind }) => kind);
}

const offerTo = (pro) => ({ proId: pro.id, category: 'house_cook', startDate: inDays(3) });

/** Each prepares a write between the two, and gives the call that makes it. */
const WRITES = {
  'an application':
    async ({ pro, job }) =>
    () =>
      pro.post(`/jobs/${job.id}/applications`),
  'an invitation':
    async ({ hirer, pro, job }) =>
    () =>
      hirer.post(`/jobs/${job.id}/invitations`, { proId: pro.id }),
  'an offer':
    async ({ hirer, pro }) =>
    () =>
      hirer.post('/offers', offerTo(pro)),
  'a new job':
    async ({ hirer }) =>
    () =>
      make.job(hirer),
  'a profile change':
    async ({ pro }) =>
    () =>
      pro.put('/me/profile', { categories: ['chef'], radiusKm: 5 }),
  async 'a hire'({ hirer, pro, job }) {
    const { id } = await pro.post(`/jobs/${job.id}/applications`);
    return () => hirer.post(`/applications/${id}/hire`);
  },
  async 'an accepted offer'({ hirer, pro }) {
    const { id } = await hirer.post('/offers', offerTo(pro));
    return () => pro.post(`/offers/${id}/accept`);
  },
};

for (const [name, prepare] of Object.entries(WRITES)) {
  test(`${name} does not get past a request from either side`, async () => {
    for (const role of ['hirer', 'pro']) {
      for (const headStart of HEAD_STARTS_MS) {
        const people = { hirer: await make.hirer(), pro: await make.pro() };
        const write = await prepare({ ...people, job: await make.job(people.hirer) });
        const [requested] = await together(headStart, () => people[role].post('/me/deletion'), write);
        assert.deepEqual([requested, await stillUnderWay(people[role])], [200, []]);
      }
    }
  });
}

test('a review does not get past its author removing them all, and the rating agrees', async () => {
  const pro = await make.pro();
  await reviewedHire(make, await make.hirer(), pro, { stars: 5 });
  for (const headStart of HEAD_STARTS_MS) {
    const hirer = await make.hirer();
    const { id } = await make.hire(hirer, pro);
    await hirer.post(`/hires/${id}/complete`);
    await together(
      headStart,
      () => hirer.post('/me/deletion', { removeReviews: true }),
      () => hirer.post(`/hires/${id}/review`, { stars: 1 }),
    );
    const { ratingAvg, ratingCount } = await pro.get('/me/profile');
    assert.deepEqual([ratingAvg, ratingCount], [5, 1]);
  }
});

test('a new review does not list a professional who is leaving', async () => {
  for (const headStart of HEAD_STARTS_MS) {
    const [hirer, pro] = [await make.hirer(), await make.pro()];
    const { id } = await make.hire(hirer, pro);
    await hirer.post(`/hires/${id}/complete`);
    await together(
      headStart,
      () => pro.post('/me/deletion'),
      () => hirer.post(`/hires/${id}/review`, { stars: 4 }),
    );
    assert.deepEqual(await stillUnderWay(pro), []);
  }
});

test('both sides of a hire can leave at the same moment', async () => {
  for (const headStart of HEAD_STARTS_MS) {
    const [hirer, pro] = [await make.hirer(), await make.pro()];
    await reviewedHire(make, hirer, pro, { stars: 4 });
    await make.hire(hirer, pro);
    await pro.post(`/jobs/${(await make.job(hirer)).id}/applications`);
    const leaving = [hirer, pro].map((person) => () => person.post('/me/deletion', { removeReviews: true }));
    assert.deepEqual(await together(headStart, ...leaving), [200, 200]);
    assert.deepEqual([await stillUnderWay(hirer), await stillUnderWay(pro)], [[], []]);
  }
});

test('of Restore and Erase now, only one happens', async () => {
  for (const headStart of HEAD_STARTS_MS) {
    const patch = world.patch();
    const [hirer, pro] = [await patch.hirer(), await patch.pro()];
    const back = await leave(patch, pro);
    const [restored] = await together(
      headStart,
      ...['restore', 'erase'].map((move) => () => back.post(`/me/deletion/${move}`)),
    );
    const outcome = [(await userRow(world, pro))?.status, await foundBy(hirer, patch)];
    assert.deepEqual(outcome, restored === 200 ? ['active', [pro.id]] : [undefined, []]);
  }
});
