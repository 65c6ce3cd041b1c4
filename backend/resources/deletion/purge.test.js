import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { eraseNow, foundBy, leave, photo, reviewedHire, storedFiles, userRow } from '../../test/leaving.js';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const { ctx } = world;
const purge = () => world.runTask('purge-accounts');
const overdue = async () => (await world.stranger.get('/health')).overduePurges;
const rowsOf = (table) => ctx.db.selectFrom(table).selectAll().execute();
const complaints = () => world.logged.map((line) => JSON.parse(line)).filter(({ level }) => level >= 50);

// Each test starts today, with nobody waiting and nothing logged.
beforeEach(async () => {
  await ctx.db.deleteFrom('users').execute();
  for (const table of ['erasures', 'hires', 'reviews']) await ctx.db.deleteFrom(table).execute();
  await world.runTask('remove-files');
  world.resetClock();
  world.logged.length = 0;
});

async function pair() {
  const make = world.patch();
  return { make, hirer: await make.hirer(), pro: await make.pro() };
}

test('on day 13 the account is whole, and can be restored for good', async () => {
  const { make, hirer, pro } = await pair();
  await pro.post('/me/deletion');
  world.advance({ days: 13, minutes: 23 * 60 + 58 });
  await purge();
  await (await make.signIn(pro.contact)).post('/me/deletion/restore');

  world.advance({ days: 2 });
  await purge();
  assert.deepEqual(await foundBy(hirer, make), [pro.id]);
  assert.deepEqual(await rowsOf('erasures'), []);
});

test('on day 14 it is too late to restore, and the purge leaves one record of dates', async () => {
  const { make, pro } = await pair();
  const { purgeAt } = await pro.post('/me/deletion');
  world.advance({ days: 14 });
  const late = await make.signIn(pro.contact);
  await refused(late.post('/me/deletion/restore'), 409, 'restore_too_late');

  await purge();
  assert.equal(await userRow(world, pro), undefined);
  await refused(late.get('/me'), 401);
  const [{ id, receiptFor, ...dates }, ...others] = await rowsOf('erasures');
  assert.deepEqual([dates.dueAt, receiptFor, others, complaints()], [purgeAt, null, [], []]);
  assert.notEqual(id, pro.id);
  for (const date of Object.values(dates)) assert.match(date, /^\d{4}-.*Z$/);
});

test('after downtime until day 31, the purge is reported as overdue and then catches up', async () => {
  const { hirer, pro } = await pair();
  for (const person of [hirer, pro]) await person.post('/me/deletion');
  world.advance({ days: 31 });
  assert.equal(await overdue(), 2);

  await purge();
  assert.deepEqual(
    complaints().map(({ msg, count }) => [msg, count]),
    [['Account purges are overdue', 2]],
  );
  assert.deepEqual([await overdue(), await rowsOf('users')], [0, []]);
});

test('a second request, after a restore, has its own 14 days', async () => {
  const { make, pro } = await pair();
  await pro.post('/me/deletion');
  world.advance({ days: 10 });
  const back = await make.signIn(pro.contact);
  await back.post('/me/deletion/restore');
  await back.post('/me/deletion');
  world.advance({ days: 10 });
  await purge();
  assert.equal((await userRow(world, pro)).status, 'deleted');
});

test('a new sign-up with the same phone inherits nothing', async () => {
  const { make, hirer, pro } = await pair();
  await reviewedHire(make, hirer, pro, { stars: 5 });
  await hirer.put(`/favourites/${pro.id}`);
  await hirer.post('/conversations', { userId: pro.id });
  await eraseNow(make, pro);

  const fresh = await make.signIn(pro.contact);
  assert.notEqual(fresh.id, pro.id);
  assert.deepEqual([fresh.role, fresh.name, fresh.location, fresh.status], [null, null, null, 'active']);
  const again = await make.pro({ contact: pro.contact });
  assert.equal((await again.get('/me/profile')).ratingCount, 0);
  for (const route of ['/hires', '/applications', '/conversations', '/notifications']) {
    assert.deepEqual((await again.get(route)).items, [], route);
  }
  assert.deepEqual((await hirer.get('/favourites')).items, []);
  assert.equal((await hirer.get('/hires')).items[0].pro.former, true);
});

test('after an avatar was replaced twice, all three are gone', async () => {
  const { make, pro } = await pair();
  for (const shade of [10, 20, 30]) await pro.upload('avatar', await photo(shade));
  await eraseNow(make, pro);
  assert.deepEqual(await storedFiles(ctx.files), []);
});

test('a file that will not go is tried again, and is overdue until it has gone', async (t) => {
  const { make, pro } = await pair();
  await pro.upload('avatar', await photo());
  const broken = t.mock.method(ctx.files, 'remove', () => Promise.reject(new Error('The disk is read-only')));
  await eraseNow(make, pro);
  assert.equal(await userRow(world, pro), undefined);

  world.advance({ minutes: 61 });
  await purge();
  assert.deepEqual([await overdue(), (await storedFiles(ctx.files)).length], [1, 2]);
  assert.ok(complaints().some(({ msg }) => msg === 'Account purges are overdue'));

  broken.mock.restore();
  await purge();
  assert.deepEqual([await overdue(), await storedFiles(ctx.files)], [0, []]);
});

test('an account whose purge fails stays whole, and does not hold up the others', async (t) => {
  const { hirer, pro } = await pair();
  for (const person of [hirer, pro]) await person.post('/me/deletion');
  world.advance({ days: 14 });
  t.mock.method(ctx.deletionLog, 'record', async (id) => assert.notEqual(id, hirer.id));
  await purge();
  assert.deepEqual(
    (await rowsOf('users')).map(({ id }) => id),
    [hirer.id],
  );
});

test('two purges at once erase each account once, and leave no hire with nobody on it', async () => {
  for (let pairs = 0; pairs < 4; pairs++) {
    const { make, hirer, pro } = await pair();
    await reviewedHire(make, hirer, pro, { stars: 3, text: 'Fine' });
    for (const person of [hirer, pro]) await person.post('/me/deletion');
  }
  world.advance({ days: 14 });
  await Promise.all([purge(), purge()]);
  assert.equal((await rowsOf('erasures')).length, 8);
  assert.deepEqual(
    [await rowsOf('users'), await rowsOf('hires'), await rowsOf('reviews'), complaints()],
    [[], [], [], []],
  );
});

test("a hirer's reviews outlast the purge, still counted, and tied to nothing", async () => {
  const { make, hirer, pro } = await pair();
  const viewer = await make.hirer();
  for (const stars of [5, 4]) await reviewedHire(make, hirer, pro, { stars, text: `Worth ${stars}` });
  await eraseNow(make, hirer);

  const { ratingAvg, ratingCount } = await viewer.get(`/pros/${pro.id}`);
  assert.deepEqual([ratingAvg, ratingCount], [4.5, 2]);
  const { items } = await viewer.get(`/pros/${pro.id}/reviews`);
  assert.deepEqual(
    items.map(({ authorName, text }) => `${authorName}: ${text}`),
    ['Former user: Worth 4', 'Former user: Worth 5'],
  );
  for (const { hirerId, hireId } of await rowsOf('reviews'))
    assert.deepEqual([hirerId, hireId], [null, null]);
});

test('a hirer keeps a bare record of a hire: category, dates, status and the stars they gave', async () => {
  const { make, hirer, pro } = await pair();
  const hire = await make.hire(hirer, pro, {
    category: 'house_cook',
    budget: 9000,
    recurring: true,
    startTime: '07:00',
  });
  await hirer.post(`/hires/${hire.id}/complete`);
  await hirer.post(`/hires/${hire.id}/review`, { stars: 4, text: 'Sunita cooks well' });
  await eraseNow(make, pro);

  const kept = await hirer.get(`/hires/${hire.id}`);
  assert.deepEqual(
    [kept.category, kept.startDate, kept.status, kept.review.stars],
    ['house_cook', hire.startDate, 'completed', 4],
  );
  assert.deepEqual([kept.proId, kept.rate, kept.review.text, kept.canReview], [null, null, null, false]);
  assert.deepEqual([kept.weekdays, kept.startTime, kept.endTime], [[], null, null]);
});

test('a suspended account restores to suspended, cannot be erased early, and is purged on its date', async () => {
  const { make, hirer, pro } = await pair();
  await ctx.db.updateTable('users').set({ suspendedAt: ctx.now() }).where('id', '=', pro.id).execute();
  const back = await leave(make, await make.signIn(pro.contact));
  await refused(back.post('/me/deletion/erase'), 403, 'erase_suspended');
  assert.equal((await back.post('/me/deletion/restore')).status, 'suspended');
  assert.deepEqual(await foundBy(hirer, make), []);

  await back.post('/me/deletion');
  world.advance({ days: 14 });
  await purge();
  assert.equal(await userRow(world, pro), undefined);
});
