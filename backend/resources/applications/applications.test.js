import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();

const statuses = (settled) => settled.map(({ reason }) => reason?.status ?? 'ok').sort();

async function withApplicants(count, jobFields) {
  const make = world.patch();
  const hirer = await make.hirer();
  const url = `/jobs/${(await make.job(hirer, jobFields)).id}`;
  const pros = await Promise.all(Array.from({ length: count }, () => make.pro()));
  const applications = await Promise.all(pros.map((pro) => pro.post(`${url}/applications`)));
  const move = (index, name) =>
    (name === 'withdraw' ? pros[index] : hirer).post(`/applications/${applications[index].id}/${name}`);
  const statusOf = async (index) => (await pros[index].get('/applications')).items[0].status;
  return { make, hirer, url, pros, move, statusOf };
}

test('hiring on a one-off job fills it, declines the rest and tells everyone', async () => {
  const { hirer, url, pros, move, statusOf } = await withApplicants(2);
  await move(1, 'shortlist');
  await move(0, 'hire');
  assert.deepEqual(
    [(await hirer.get(url)).status, await statusOf(0), await statusOf(1)],
    ['filled', 'hired', 'declined'],
  );
  const [latest] = (await pros[1].get('/notifications')).items;
  assert.deepEqual(
    [latest.type, latest.payload.reason, latest.actor.name],
    ['application.declined', 'job_filled', hirer.name],
  );
});

test('a recurring job stays open after a hire', async () => {
  const { hirer, url, move, statusOf } = await withApplicants(2, { recurring: true });
  await move(0, 'hire');
  const { status, applicantCount, hireCount } = await hirer.get(url);
  assert.deepEqual([status, applicantCount, hireCount, await statusOf(1)], ['open', 1, 1, 'applied']);
});

test('two applicants hired at once on a one-off job make one hire and one 409', async () => {
  for (let round = 0; round < 5; round++) {
    const { hirer, move } = await withApplicants(2);
    assert.deepEqual(statuses(await Promise.allSettled([move(0, 'hire'), move(1, 'hire')])), [409, 'ok']);
    assert.equal((await hirer.get('/hires')).items.length, 1);
  }
});

test('a hire racing a withdrawal ends one way or the other', async () => {
  for (let round = 0; round < 5; round++) {
    const { hirer, move, statusOf } = await withApplicants(1);
    assert.deepEqual(statuses(await Promise.allSettled([move(0, 'hire'), move(0, 'withdraw')])), [409, 'ok']);
    assert.equal((await hirer.get('/hires')).items.length, (await statusOf(0)) === 'hired' ? 1 : 0);
  }
});

test('with 19 open, two applications at once make 20', async () => {
  const make = world.patch();
  const [pro, hirers] = [await make.pro(), [await make.hirer(), await make.hirer()]];
  const jobs = await Promise.all(Array.from({ length: 21 }, (_, index) => make.job(hirers[index % 2])));
  const apply = ({ id }) => pro.post(`/jobs/${id}/applications`);
  await Promise.all(jobs.slice(0, 19).map(apply));
  assert.deepEqual(statuses(await Promise.allSettled(jobs.slice(19).map(apply))), [409, 'ok']);
});

test('an application can be renewed after a withdrawal, but not after the hirer declined it', async () => {
  const { url, pros, move } = await withApplicants(1);
  const again = (body) => pros[0].post(`${url}/applications`, body);
  await refused(again(), 409, 'already_applied');
  await move(0, 'withdraw');
  await refused(move(0, 'hire'), 409);
  assert.equal((await again({ note: 'Free again' })).note, 'Free again');
  await move(0, 'decline');
  await refused(again(), 409, 'declined_before');
});

test('distance and schedule label an applicant, and do not bar them', async () => {
  const { make, hirer, url } = await withApplicants(0, {
    recurring: true,
    weekdays: [1, 2],
    startTime: '07:00',
  });
  const availability = [{ weekday: 1, startTime: '06:00', endTime: '10:00' }];
  await (await make.pro({ km: 30, radiusKm: 2, availability })).post(`${url}/applications`);
  const [{ pro, overlapShare }] = (await hirer.get(`${url}/applications`)).items;
  assert.deepEqual([Math.round(pro.distanceKm), overlapShare], [30, 0.5]);
});

test('a repeat with the same Idempotency-Key succeeds again and makes nothing new', async () => {
  const { make, hirer, url } = await withApplicants(0);
  const pro = await make.pro();
  const apply = (body) => pro.post(`${url}/applications`, body, { 'idempotency-key': 'one-tap' });
  const [first, second] = await Promise.all([apply({ quotedRate: 6000 }), apply({ quotedRate: 6000 })]);
  assert.deepEqual(second, first);
  assert.equal((await hirer.get('/notifications')).items.length, 1);
  await refused(apply({ quotedRate: 9000 }), 422, 'idempotency_mismatch');
});
