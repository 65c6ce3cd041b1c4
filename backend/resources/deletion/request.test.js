import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { DAY_MS } from '@cook/rules';
import { foundBy, leave, photo, reviewedHire, userRow } from '../../test/leaving.js';
import { inDays } from '../../test/remote-people.js';
import { refused, startWorld } from '../../test/world.js';
import { chatPair } from '../chat/test-pair.js';
import { routes } from '../index.js';

const world = await startWorld();
afterEach(world.resetClock);

async function pair() {
  const make = world.patch();
  return { make, hirer: await make.hirer(), pro: await make.pro() };
}

const itemsOf = async (person, route) => (await person.get(route)).items;
const typesTold = async (person) => (await itemsOf(person, '/notifications')).map(({ type }) => type);
const offerTo = (pro) => ({ proId: pro.id, category: 'house_cook', startDate: inDays(3) });

test('a professional vanishes at once from everywhere a hirer looks', async () => {
  const { make, hirer, pro } = await pair();
  const pictures = [await pro.upload('avatar', await photo()), await pro.upload('gallery', await photo())];
  const hire = await make.hire(hirer, pro);
  const [applied, invited] = [await make.job(hirer), await make.job(hirer)];
  await pro.post(`/jobs/${applied.id}/applications`);
  await hirer.post(`/jobs/${invited.id}/invitations`, { proId: pro.id });
  await hirer.post('/offers', offerTo(pro));
  await hirer.put(`/favourites/${pro.id}`);
  assert.deepEqual(await foundBy(hirer, make), [pro.id]);

  await pro.post('/me/deletion');

  assert.deepEqual(await foundBy(hirer, make), []);
  const lists = [
    '/suggestions',
    `/pros?ids=${pro.id}`,
    '/favourites',
    '/offers',
    `/jobs/${applied.id}/applications`,
  ];
  for (const route of lists) assert.deepEqual(await itemsOf(hirer, route), [], route);
  for (const route of [`/pros/${pro.id}`, `/pros/${pro.id}/reviews`]) await refused(hirer.get(route), 404);
  for (const { url, thumbUrl } of pictures) {
    await refused(world.stranger.get(url), 404);
    await refused(hirer.get(thumbUrl), 404);
  }
  const [cancelled] = await itemsOf(hirer, '/hires');
  assert.deepEqual([cancelled.id, cancelled.status], [hire.id, 'cancelled']);
  assert.deepEqual(cancelled.pro, {
    id: null,
    name: 'Former user',
    businessName: null,
    avatarUrl: null,
    former: true,
  });
  assert.deepEqual((await typesTold(hirer)).slice(0, 3), [
    'hire.cancelled',
    'offer.declined',
    'application.withdrawn',
  ]);
  assert.doesNotMatch(JSON.stringify(await hirer.get('/notifications')), new RegExp(`${pro.name}|${pro.id}`));
  assert.equal((await hirer.post(`/jobs/${hire.jobId}/reopen`)).status, 'open');
});

test("a hirer's jobs close, and everyone waiting on them learns the outcome", async () => {
  const { make, hirer, pro } = await pair();
  await make.hire(hirer, pro);
  const [applied, invited] = [await make.job(hirer), await make.job(hirer)];
  await pro.post(`/jobs/${applied.id}/applications`);
  await hirer.post(`/jobs/${invited.id}/invitations`, { proId: pro.id });
  await hirer.post('/offers', offerTo(pro));
  await world.settled();

  await hirer.post('/me/deletion');

  for (const route of ['/jobs/board', '/jobs/invited', '/offers'])
    assert.deepEqual(await itemsOf(pro, route), [], route);
  await refused(pro.get(`/jobs/${applied.id}`), 404);
  const [application] = await itemsOf(pro, '/applications');
  assert.deepEqual(
    [application.status, application.endReason, application.job],
    ['declined', 'account_closed', null],
  );
  const [hire] = await itemsOf(pro, '/hires');
  assert.deepEqual(
    [hire.status, hire.hirer.name, hire.hirer.phone, hire.job],
    ['cancelled', 'Former user', undefined, null],
  );
  assert.deepEqual((await typesTold(pro)).slice(0, 3), [
    'hire.cancelled',
    'offer.withdrawn',
    'application.declined',
  ]);
  assert.doesNotMatch(
    JSON.stringify(await pro.get('/notifications')),
    new RegExp(`${hirer.name}|${applied.title}`),
  );
});

test('their socket, call and push token end, and the chat turns read-only', async () => {
  const { hirer, pro, id } = await chatPair(world);
  await pro.put('/me/push-token', { token: 'a-phone', platform: 'android' });
  await pro.socket.say(id, 'Namaste');
  hirer.socket.send('call.offer', { conversationId: id });
  pro.socket.send('call.answer', { callId: (await pro.socket.next('call.incoming')).callId });
  await hirer.socket.next('call.answered');

  await pro.post('/me/deletion');

  await pro.socket.closed;
  await hirer.socket.next('call.ended');
  const told = await hirer.socket.next('notification.new', ({ type }) => type === 'person.left');
  assert.equal(told.actor.name, 'Former user');
  await assert.rejects(hirer.socket.say(id, 'Hello?'), { code: 'read_only' });
  assert.doesNotMatch(JSON.stringify(await hirer.get('/conversations')), new RegExp(pro.name));
  assert.equal((await itemsOf(hirer, `/conversations/${id}/messages`))[0].text, 'Namaste');
  assert.deepEqual(await world.ctx.db.selectFrom('pushTokens').selectAll().execute(), []);
});

test("the preview gives the user's own counts", async () => {
  const { make, hirer, pro } = await pair();
  await reviewedHire(make, hirer, pro, { stars: 5 });
  await make.hire(hirer, pro);
  await make.job(hirer);
  await pro.post(`/jobs/${(await make.job(hirer)).id}/applications`);
  await hirer.post('/offers', offerTo(pro));
  await pro.upload('gallery', await photo());

  const counts = async (person) => ({ ...(await person.get('/me/deletion')), purgeAt: null });
  const shared = { purgeAt: null, openOffers: 1, activeHires: 1, hires: 2, chats: 0 };
  assert.deepEqual(await counts(hirer), {
    ...shared,
    openJobs: 2,
    openApplications: 0,
    photos: 0,
    reviewsWritten: 1,
    reviewsReceived: 0,
  });
  assert.deepEqual(await counts(pro), {
    ...shared,
    openJobs: 0,
    openApplications: 1,
    photos: 1,
    reviewsWritten: 0,
    reviewsReceived: 1,
  });
});

test('every token ends, and a new one can only restore, erase or leave', async () => {
  const { make, hirer } = await pair();
  const otherPhone = await make.signIn(hirer.contact);
  const again = await leave(make, hirer);
  for (const old of [hirer, otherPhone]) await refused(old.get('/me'), 401);
  assert.equal((await again.get('/me')).status, 'deleted');

  const allowed = [
    'GET /me',
    'POST /auth/logout',
    'POST /me/deletion',
    'POST /me/deletion/restore',
    'POST /me/deletion/erase',
  ];
  for (const { method, url } of routes.filter((route) => !route.public)) {
    if (allowed.includes(`${method} ${url}`)) continue;
    await refused(again[method.toLowerCase()](url.replaceAll(/:\w+/g, hirer.id)), 403, 'deletion_pending');
  }
});

test('a repeated request does not move the purge, or tell anyone twice', async () => {
  const { make, hirer, pro } = await pair();
  await make.hire(hirer, pro);
  const { purgeAt } = await hirer.post('/me/deletion');
  assert.equal(new Date(purgeAt) - new Date((await userRow(world, hirer)).deletionRequestedAt), 14 * DAY_MS);
  await world.settled();
  const told = await typesTold(pro);

  world.advance({ days: 5 });
  assert.deepEqual(await (await make.signIn(hirer.contact)).post('/me/deletion'), { purgeAt });
  assert.deepEqual(await typesTold(pro), told);
});

test('a request that fails half-way changes nothing', async (t) => {
  const { make, hirer, pro } = await pair();
  await make.hire(hirer, pro);
  t.mock.method(world.ctx.deletionLog, 'record', () =>
    Promise.reject(Object.assign(new Error('Down'), { code: 'UNAVAILABLE' })),
  );

  await refused(pro.post('/me/deletion'), 503);
  assert.deepEqual(await foundBy(hirer, make), [pro.id]);
  assert.equal((await itemsOf(pro, '/hires'))[0].status, 'active');
});

test('a repeated POST does not replay the name or number of someone who has left', async () => {
  const { make, hirer, pro } = await pair();
  const application = await pro.post(`/jobs/${(await make.job(hirer)).id}/applications`);
  const hire = () => hirer.post(`/applications/${application.id}/hire`, {}, { 'idempotency-key': 'once' });
  assert.equal((await hire()).pro.phone, pro.phone);
  await pro.post('/me/deletion');
  await refused(hire(), 404);
});

test('reviews stay as "Former user", unless their author removes them', async () => {
  const { make, hirer, pro } = await pair();
  const [keeper, remover] = [await make.hirer({ businessName: 'Green Leaf Café' }), await make.hirer()];
  await reviewedHire(make, hirer, pro, { stars: 5 });
  await reviewedHire(make, keeper, pro, { stars: 4, text: 'Good dosas' });
  await reviewedHire(make, remover, pro, { stars: 1, text: 'Late' });
  const rating = async () =>
    (await itemsOf(hirer, '/suggestions')).map((card) => [card.ratingAvg, card.ratingCount]);

  await keeper.post('/me/deletion');
  assert.deepEqual(await rating(), [[3.3, 3]]);
  await remover.post('/me/deletion', { removeReviews: true });
  assert.deepEqual(await rating(), [[4.5, 2]]);
  const reviews = await itemsOf(hirer, `/pros/${pro.id}/reviews`);
  assert.deepEqual(
    reviews.map(({ authorName, text }) => [authorName, text]),
    [
      ['Former user', 'Good dosas'],
      [hirer.name, null],
    ],
  );
});

test('signing in restores nothing; Restore brings back the profile, but not what ended', async () => {
  const { make, hirer, pro } = await pair();
  const { url } = await pro.upload('avatar', await photo());
  await make.hire(hirer, pro);
  const back = await leave(make, pro);
  assert.deepEqual(await foundBy(hirer, make), []);

  const account = await back.post('/me/deletion/restore');
  assert.deepEqual([account.status, account.deletionRequestedAt], ['active', null]);
  assert.deepEqual(await foundBy(hirer, make), [pro.id]);
  assert.ok((await hirer.get(url)).length > 0);
  const [hire] = await itemsOf(hirer, '/hires');
  assert.deepEqual([hire.status, hire.pro.name], ['cancelled', pro.name]);

  const job = await make.job(hirer);
  const hirerBack = await leave(make, hirer);
  await hirerBack.post('/me/deletion/restore');
  assert.equal((await hirerBack.get(`/jobs/${job.id}`)).status, 'closed');
  assert.deepEqual(await itemsOf(back, '/jobs/board'), []);
});

test('an account that is not being deleted cannot be restored or erased', async () => {
  const { hirer } = await pair();
  for (const move of ['restore', 'erase'])
    await refused(hirer.post(`/me/deletion/${move}`), 409, 'no_deletion_request');
  await refused(hirer.post('/me/deletion', { removeReviews: 'perhaps' }), 422);
  assert.equal((await hirer.get('/me')).status, 'active');
});

test('someone who never finished signing up, and a moderator, can leave too', async () => {
  const make = world.patch();
  for (const person of [await make.signIn(), await make.moderator()]) {
    await (await leave(make, person)).post('/me/deletion/erase');
    assert.equal(await userRow(world, person), undefined);
  }
});

test("the deletion page's sign-in makes no account for an unknown number", async () => {
  const { hirer } = await pair();
  async function verify(phone) {
    await world.stranger.post('/auth/otp/request', { phone });
    return world.stranger.post('/auth/otp/verify-existing', { phone, code: world.codeFor(phone) });
  }
  assert.equal((await verify(hirer.phone)).user.id, hirer.id);
  const error = await refused(verify('+919812345678'), 422);
  assert.equal(error.problems.phone.code, 'no_account');
  assert.deepEqual(
    await world.ctx.db.selectFrom('users').select('id').where('phone', '=', '+919812345678').execute(),
    [],
  );
});
