import assert from 'node:assert/strict';
import { test } from 'node:test';
import { picture } from '../../test/pictures.js';
import { refused, startWorld } from '../../test/world.js';
import { chatPair } from '../chat/test-pair.js';
import { fileKey } from '../media/storage.js';

const world = await startWorld();
const moderator = await world.patch().moderator();

async function report(reporter, kind, id) {
  assert.deepEqual(await reporter.post('/reports', { kind, id, reason: 'abuse' }), { ok: true });
  return (await moderator.get('/moderation/reports')).items.at(-1);
}
const act = ({ id }, move, body) => moderator.post(`/moderation/reports/${id}/${move}`, body);

test('a job, a review and a profile can each be reported and removed', async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro({ bio: 'Rude words' })];
  const hire = await make.hire(hirer, pro);
  await hirer.post(`/hires/${hire.id}/complete`);
  const review = await hirer.post(`/hires/${hire.id}/review`, { stars: 1 });
  const job = await make.job(hirer);

  await refused(report(hirer, 'review', review.id), 409, 'own_content');
  await act(await report(pro, 'job', job.id), 'remove');
  await refused(pro.get(`/jobs/${job.id}`), 404);
  await act(await report(pro, 'review', review.id), 'remove');
  await act(await report(hirer, 'user', pro.id), 'remove');
  const { bio, ratingCount } = await pro.get('/me/profile');
  assert.deepEqual([bio, ratingCount], [null, 0]);
});

test('a message is reported only from its thread, even after its sender blocks the reader', async () => {
  const { make, hirer, pro, id } = await chatPair(world);
  const { id: mediaId } = await pro.upload('chat', await picture());
  const message = await pro.socket.say(id, 'Rude words', { mediaId });
  await pro.post('/blocks', { userId: hirer.id });
  await refused(report(await make.hirer(), 'message', message.id), 404);

  const filed = await report(hirer, 'message', message.id);
  assert.equal(filed.content.text, 'Rude words');
  assert.ok((await moderator.get(filed.content.pictureUrls[0])).length);
  await act(filed, 'dismiss');
  await refused(act(filed, 'remove'), 409);
});

test('removing a message takes its words and picture from both sides and from storage', async () => {
  const { hirer, pro, id } = await chatPair(world);
  const { id: mediaId, url } = await pro.upload('chat', await picture());
  const message = await pro.socket.say(id, 'Rude words', { mediaId });
  await pro.socket.say(id, 'Kind words');
  const filed = await report(hirer, 'message', message.id);
  await act(filed, 'remove');

  for (const person of [hirer, pro]) {
    await person.socket.next('conversation.updated');
    const { items } = await person.get(`/conversations/${id}/messages`);
    const { removed, text, mediaUrl } = items.find((item) => item.id === message.id);
    assert.deepEqual([removed, text, mediaUrl], [true, null, null]);
    assert.equal(items.filter((item) => item.text === 'Kind words').length, 1);
    await refused(person.get(url), 404);
  }
  await refused(moderator.get(filed.content.pictureUrls[0]), 404);
  await world.settled();
  assert.ok(!(await world.ctx.files.get(fileKey(mediaId))));
  assert.equal((await moderator.get('/moderation/log')).items[0].action, 'message_removed');
  await refused(act(filed, 'remove'), 409);
});

test('suspending from a report answers every open report about that person', async () => {
  const make = world.patch();
  const [first, second, pro] = [await make.hirer(), await make.hirer(), await make.pro()];
  await report(first, 'user', pro.id);
  await act(await report(second, 'user', pro.id), 'suspend', { reason: 'Threats' });
  await refused(first.get(`/pros/${pro.id}`), 404);

  const { items } = await moderator.get('/moderation/reports?status=actioned');
  assert.equal(items.filter(({ target }) => target.id === pro.id).length, 2);
  assert.deepEqual((await moderator.get('/moderation/reports')).items, []);
});
