import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { inDays } from '../../test/remote-people.js';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
afterEach(world.resetClock);

async function hired(jobFields) {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  return { make, hirer, pro, hire: await make.hire(hirer, pro, jobFields) };
}

test("a hire and its notification carry what the job's title was proposed from", async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  await make.hire(hirer, pro, { title: 'House Cook: Lunch', meals: ['lunch'] });
  for (const list of ['/hires', '/notifications']) {
    const { title, category, meals } = (await pro.get(list)).items[0].job;
    assert.deepEqual([title, category, meals], ['House Cook: Lunch', 'house_cook', ['lunch']]);
  }
});

test('from a search to a review', async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro({ km: 4, rateMonthly: '7,500' })];
  const search = () => hirer.get(`/search?${new URLSearchParams({ ...make.at(), radiusKm: 5 })}`);
  const [card] = (await search()).items;
  assert.deepEqual([card.id, Math.round(card.distanceKm), card.rateMonthly], [pro.id, 4, 7500]);
  assert.equal((await hirer.get('/suggestions')).items[0].id, pro.id);

  const job = await make.job(hirer);
  assert.equal((await pro.get('/jobs/board')).items[0].id, job.id);
  await pro.post(`/jobs/${job.id}/applications`, { quotedRate: 7000 });
  const [applicant] = (await hirer.get(`/jobs/${job.id}/applications`)).items;
  const hire = await hirer.post(`/applications/${applicant.id}/hire`);
  assert.deepEqual([hire.rate, hire.rateUnit, hire.job.status], [7000, 'month', 'filled']);

  await hirer.post(`/hires/${hire.id}/complete`);
  await hirer.post(`/hires/${hire.id}/review`, { stars: 4 });
  assert.equal((await search()).items[0].ratingAvg, 4);
  await world.settled();
  assert.deepEqual((await pro.get('/notifications')).items.map(({ type }) => type).sort(), [
    'application.hired',
    'hire.completed',
    'job.nearby',
    'review.new',
  ]);
});

test('phone numbers show while a hire is active and for 30 days after it completes', async () => {
  const { make, hirer, pro, hire } = await hired();
  assert.equal(hire.pro.phone, pro.contact);
  assert.equal((await pro.get(`/hires/${hire.id}`)).hirer.phone, hirer.contact);
  await hirer.post(`/hires/${hire.id}/complete`);

  world.advance({ days: 29 });
  assert.equal((await hirer.get(`/hires/${hire.id}`)).pro.phone, pro.contact);
  world.advance({ days: 1, minutes: 1 });
  const later = await make.signIn(hirer.contact);
  assert.doesNotMatch(JSON.stringify(await later.get('/hires')), /\+91/);
});

test('cancelling hides the number, and lets the job reopen and the professional apply again', async () => {
  const { hirer, pro, hire } = await hired();
  await refused(hirer.post(`/jobs/${hire.jobId}/reopen`), 409, 'job_done');
  const cancelled = await pro.post(`/hires/${hire.id}/cancel`, { reason: 'I am moving away' });
  assert.deepEqual(
    [cancelled.status, cancelled.endedBy, cancelled.hirer.phone],
    ['cancelled', 'pro', undefined],
  );
  assert.equal((await hirer.get(`/hires/${hire.id}`)).endReason, 'I am moving away');
  await refused(hirer.post(`/hires/${hire.id}/review`, { stars: 1 }), 409, 'review_too_early');
  assert.equal((await hirer.post(`/jobs/${hire.jobId}/reopen`)).status, 'open');
  assert.equal((await pro.post(`/jobs/${hire.jobId}/applications`)).status, 'applied');
});

test('a professional who leaves once the start date has come completes the hire', async () => {
  const { hirer, pro, hire } = await hired({ startDate: inDays(0) });
  assert.equal((await pro.post(`/hires/${hire.id}/cancel`, { reason: 'Unwell' })).status, 'completed');
  assert.equal((await hirer.get(`/hires/${hire.id}`)).canReview, true);
});

test('only the hirer completes a hire, and only once', async () => {
  const { hirer, pro, hire } = await hired();
  await refused(pro.post(`/hires/${hire.id}/complete`), 403);
  await hirer.post(`/hires/${hire.id}/complete`);
  await refused(hirer.post(`/hires/${hire.id}/complete`), 409);
  await refused(hirer.post(`/hires/${hire.id}/cancel`), 409);
});
