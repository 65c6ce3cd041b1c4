import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { snap } from '@cook/rules';
import { inDays } from '../../test/remote-people.js';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
afterEach(world.resetClock);

const types = async (person) => (await person.get('/notifications')).items.map(({ type }) => type);
const outcome = async (pro) =>
  (await pro.get('/applications')).items.map(({ status, endReason }) => [status, endReason]);

async function posted(fields, account) {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(account), await make.pro()];
  const job = await make.job(hirer, fields);
  await world.settled();
  return { make, hirer, pro, job, url: `/jobs/${job.id}` };
}

test("a business's name shows on its jobs, and an end time defaults to two hours on", async () => {
  const { pro, url } = await posted({ startTime: '23:00' }, { businessName: 'Third Wave Café' });
  const { hirer, endTime } = await pro.get(url);
  assert.deepEqual([hirer.businessName, endTime], ['Third Wave Café', '01:00']);
});

test('only the owner and the hired professional get the exact point', async () => {
  const point = { lat: 18.00061, lng: 80.00072 };
  const { hirer, pro, url } = await posted(point);
  const pointFor = (person) => person.get(url).then(({ lat, lng }) => ({ lat, lng }));
  const application = await pro.post(`${url}/applications`);
  assert.deepEqual([await pointFor(hirer), await pointFor(pro)], [point, snap(point)]);
  await hirer.post(`/applications/${application.id}/hire`);
  assert.deepEqual(await pointFor(pro), point);
});

test('titles count characters as a reader does; past dates and phone numbers are refused', async () => {
  const { make, hirer } = await posted({ title: 'कि'.repeat(80) });
  const bad = { title: 'कि'.repeat(81), description: 'Ring 9876543210', startTime: '07:20', budget: '50-60' };
  assert.deepEqual(Object.keys((await refused(make.job(hirer, bad), 422)).fields), Object.keys(bad));
  for (const startDate of [inDays(-1), '2027-02-30', '15/03/2027']) {
    assert.ok((await refused(make.job(hirer, { startDate }), 422)).fields.startDate);
  }
});

test('an edit keeps what it leaves out, including a start date that has since passed', async () => {
  const { hirer, url, job } = await posted({
    recurring: true,
    weekdays: [3, 1],
    budget: 7000,
    startDate: inDays(0),
  });
  world.advance({ days: 2 });
  assert.deepEqual(await hirer.put(url, { title: 'Lunch too', status: 'filled' }), {
    ...job,
    title: 'Lunch too',
  });
});

test('closing or deleting a job declines its applicants and takes it off the board', async () => {
  for (const end of [(hirer, url) => hirer.post(`${url}/close`), (hirer, url) => hirer.delete(url)]) {
    const { hirer, pro, url } = await posted();
    await pro.post(`${url}/applications`);
    await end(hirer, url);
    assert.deepEqual(await outcome(pro), [['declined', 'job_closed']]);
    assert.equal((await types(pro))[0], 'application.declined');
    assert.deepEqual((await pro.get('/jobs/board')).items, []);
  }
});

test('a job with an active hire cannot be deleted', async () => {
  const { make, hirer, pro } = await posted();
  const hire = await make.hire(hirer, pro);
  await refused(hirer.delete(`/jobs/${hire.jobId}`), 409, 'job_has_hire');
  await hirer.post(`/hires/${hire.id}/complete`);
  await hirer.delete(`/jobs/${hire.jobId}`);
  await refused(hirer.get(`/jobs/${hire.jobId}`), 404);
  assert.equal((await pro.get(`/hires/${hire.id}`)).status, 'completed');
});

test('a hirer has at most 50 open jobs, listed in pages', async () => {
  const { make, hirer } = await posted();
  const posts = await Promise.allSettled(Array.from({ length: 51 }, () => make.job(hirer)));
  assert.deepEqual(
    posts.flatMap(({ reason }) => reason?.body.error.code ?? []),
    ['too_many_jobs', 'too_many_jobs'],
  );
  const seen = new Set();
  for (let cursor = ''; cursor !== null;) {
    const page = await hirer.get(`/jobs/mine?status=open&cursor=${cursor}`);
    for (const { id } of page.items) seen.add(id);
    cursor = page.nextCursor;
  }
  assert.equal(seen.size, 50);
});

test('professionals who fit hear of a new job, three times a day at most', async () => {
  const { make, hirer, pro } = await posted();
  const [chef, distant] = [await make.pro({ categories: ['chef'] }), await make.pro({ km: 6, radiusKm: 5 })];
  for (let more = 0; more < 4; more++) await make.job(hirer).then(world.settled);
  assert.deepEqual(
    [await types(pro), await types(chef), await types(distant)],
    [Array(3).fill('job.nearby'), [], []],
  );
});

test('a party that grows into Catering is announced to caterers, and to nobody twice', async () => {
  const make = world.patch();
  const hirer = await make.hirer();
  const caterer = await make.pro({ categories: ['catering'], maxGuests: 200 });
  const both = await make.pro({ categories: ['party_cook', 'catering'], maxGuests: 200 });
  const job = await make.job(hirer, { category: 'party_cook', guestCount: 40 });
  await world.settled();
  assert.deepEqual([await types(caterer), await types(both)], [[], ['job.nearby']]);

  await hirer.put(`/jobs/${job.id}`, { category: 'catering', guestCount: 65 });
  await world.settled();
  assert.deepEqual([await types(caterer), await types(both)], [['job.nearby'], ['job.nearby']]);
});

test('an invitation tells the professional once, and waits until they apply', async () => {
  const { hirer, pro, url, job } = await posted();
  for (let twice = 0; twice < 2; twice++) await hirer.post(`${url}/invitations`, { proId: pro.id });
  assert.deepEqual(await types(pro), ['invitation.new', 'job.nearby']);
  assert.deepEqual((await hirer.get(url)).invitedIds, [pro.id]);
  assert.deepEqual(
    (await pro.get('/jobs/invited')).items.map(({ id, invited }) => [id, invited]),
    [[job.id, true]],
  );
  await pro.post(`${url}/applications`);
  assert.deepEqual((await pro.get('/jobs/invited')).items, []);
});

test('a one-off job closes after its date', async () => {
  const { make, hirer, pro, url } = await posted({ startDate: inDays(0) });
  await pro.post(`${url}/applications`);
  world.advance({ days: 1 });
  assert.deepEqual((await pro.get('/jobs/board')).items, []);
  await refused((await make.pro()).post(`${url}/applications`), 409, 'job_not_open');
  await world.runTask('expire-jobs');
  assert.deepEqual(
    [(await types(hirer))[0], await outcome(pro)],
    ['job.expired', [['declined', 'job_closed']]],
  );
  await refused(hirer.post(`${url}/reopen`), 409, 'job_date_passed');
});

test('a recurring job closes after 30 idle days, and never without three days of warning', async () => {
  const { make, hirer, url } = await posted({ recurring: true });
  async function after(days) {
    world.advance({ days });
    await world.runTask('expire-jobs');
    const again = await make.signIn(hirer.contact);
    return [(await again.get(url)).status, ...(await types(again))];
  }
  assert.deepEqual(await after(26), ['open']);
  assert.deepEqual(await after(10), ['open', 'job.idle']);
  assert.deepEqual(await after(2), ['open', 'job.idle']);
  assert.deepEqual(await after(1), ['closed', 'job.expired', 'job.idle']);
});
