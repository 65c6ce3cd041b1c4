import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDF, picture, submitId } from '../../test/pictures.js';
import { refused, startWorld } from '../../test/world.js';
import { fileKey } from '../media/storage.js';

const world = await startWorld();
const moderator = await world.patch().moderator();

const isStored = async (mediaId) =>
  world.settled().then(async () => Boolean(await world.ctx.files.get(fileKey(mediaId))));
const queued = async (pro) =>
  (await moderator.get('/moderation/verifications')).items.filter((item) => item.proId === pro.id);
const decide = (item, move, body) => moderator.post(`/moderation/verifications/${item.id}/${move}`, body);

async function pendingPro(bytes) {
  const make = world.patch();
  const pro = await make.pro();
  const file = await submitId(pro, bytes);
  const [item] = await queued(pro);
  const hirer = await make.hirer();
  const { lat, lng } = make.at();
  const hasBadge = async () =>
    (await hirer.get(`/search?lat=${lat}&lng=${lng}&radiusKm=5`)).items[0].verified;
  return { make, pro, hirer, file, item, hasBadge };
}

test('an approved ID gives the badge and a notification, and its file is erased', async () => {
  const { pro, file, item, hasBadge } = await pendingPro();
  assert.equal((await pro.get('/me/profile')).verification, 'pending');
  assert.equal(await hasBadge(), false);
  assert.equal(await isStored(file.id), true);

  await decide(item, 'approve');
  assert.equal(await hasBadge(), true);
  assert.equal((await pro.get('/notifications')).items[0].type, 'verification.verified');
  assert.equal(await isStored(file.id), false);
  await refused(moderator.get(item.fileUrl), 404);
  assert.deepEqual(await queued(pro), []);
});

test('a rejection needs a reason, which the professional sees, and erases the file too', async () => {
  const { pro, file, item, hasBadge } = await pendingPro();
  await refused(decide(item, 'reject', { reason: ' ' }), 422);
  await decide(item, 'reject', { reason: 'The photo is blurred' });
  assert.deepEqual(await pro.get('/me/verification'), {
    status: 'rejected',
    idType: 'pan',
    last4: '7085',
    reason: 'The photo is blurred',
  });
  assert.equal(await hasBadge(), false);
  assert.equal(await isStored(file.id), false);
});

test('an ID file is served to moderators alone, and each view is logged', async () => {
  const { pro, hirer, file, item } = await pendingPro(PDF);
  for (const caller of [world.stranger, pro, hirer, moderator]) {
    await refused(caller.get(file.url), 404);
    await refused(caller.get(file.thumbUrl), 404);
  }
  await refused(world.stranger.get(item.fileUrl), 401);
  for (const caller of [pro, hirer]) await refused(caller.get(item.fileUrl), 403);

  assert.deepEqual(await moderator.get(item.fileUrl), PDF);
  await moderator.get(item.fileUrl);
  const log = (await moderator.get('/moderation/log')).items.filter(({ user }) => user.id === pro.id);
  assert.deepEqual(
    log.map((entry) => [entry.action, entry.moderator]),
    Array(2).fill(['id_viewed', moderator.contact]),
  );
});

test('of two decisions at once, one stands', async () => {
  const { pro, item } = await pendingPro();
  const outcomes = await Promise.allSettled([
    decide(item, 'approve'),
    decide(item, 'reject', { reason: 'No' }),
  ]);
  assert.deepEqual(outcomes.map(({ reason }) => reason?.status ?? 200).sort(), [200, 409]);
  assert.equal((await pro.get('/notifications')).items.length, 1);
});

test('resubmitting erases the earlier file, and only the newest submission can be decided', async () => {
  const { pro, file, item, hasBadge } = await pendingPro();
  await submitId(pro);
  assert.equal(await isStored(file.id), false);
  await refused(decide(item, 'approve'), 404);

  const waiting = await queued(pro);
  assert.equal(waiting.length, 1);
  await decide(waiting[0], 'approve');
  await submitId(pro);
  assert.equal((await pro.get('/me/verification')).status, 'pending');
  assert.equal(await hasBadge(), false);
});

test('a name that nobody checked never has the badge', async () => {
  const { pro, file, item, hasBadge } = await pendingPro();
  await pro.put('/me', { name: 'Someone Else' });
  await refused(decide(item, 'approve'), 404);
  assert.equal(await isStored(file.id), false);

  await submitId(pro);
  await decide((await queued(pro))[0], 'approve');
  await pro.put('/me', { name: ' Someone  Else ' });
  assert.equal(await hasBadge(), true);
  await pro.put('/me', { name: 'A Third Name' });
  assert.equal(await hasBadge(), false);
  assert.deepEqual(await pro.get('/me/verification'), { status: 'none' });
});

test("a submission takes four digits and the sender's own ID file", async () => {
  const { make, file } = await pendingPro();
  const other = await make.pro();
  const own = await other.upload('id_doc', PDF);
  const avatar = await other.upload('avatar', await picture());
  const submit = (fields) =>
    other.post('/me/verification', { idType: 'aadhaar', last4: '२३४६', docMediaId: own.id, ...fields });

  for (const docMediaId of [file.id, avatar.id])
    assert.ok((await refused(submit({ docMediaId }), 422)).fields.docMediaId);
  const error = await refused(submit({ last4: '234123412346' }), 422);
  assert.equal((await submit({ number: '234123412346' })).last4, '2346');
  const rows = await world.ctx.db.selectFrom('idVerifications').selectAll().execute();
  assert.doesNotMatch(JSON.stringify([error, rows, world.logged]), /234123412346/);
});

test('a file that is never submitted is erased after an hour', async (t) => {
  const { pro, file } = await pendingPro();
  const unsent = await pro.upload('id_doc', PDF);
  await world.runTask('erase-unsubmitted-ids');
  assert.equal(await isStored(unsent.id), true);

  t.after(world.resetClock);
  world.advance({ minutes: 61 });
  await world.runTask('erase-unsubmitted-ids');
  assert.equal(await isStored(unsent.id), false);
  assert.equal(await isStored(file.id), true);
});
