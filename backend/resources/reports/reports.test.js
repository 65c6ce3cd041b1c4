import assert from 'node:assert/strict';
import { test } from 'node:test';
import { picture } from '../../test/pictures.js';
import { refused, startWorld } from '../../test/world.js';
import { chatPair } from '../chat/test-pair.js';
import { connect } from '../socket/test-socket.js';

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

test('suspension hides a cook and closes their socket; Support stays open; reinstating undoes it', async () => {
  const { hirer, pro, id } = await chatPair(world);
  await act(await report(hirer, 'user', pro.id), 'suspend', { reason: 'Threats' });
  await pro.socket.closed;
  await refused(hirer.get(`/pros/${pro.id}`), 404);
  await assert.rejects(hirer.socket.say(id, 'Hello'), { code: 'read_only' });
  assert.equal((await moderator.get('/moderation/users')).items[0].id, pro.id);

  const socket = await connect(world.url, pro.token);
  const ticket = await pro.post('/support/tickets', { text: 'Why?' });
  assert.equal(ticket.messages[1].sender, 'automatic');
  await refused(hirer.get(`/support/tickets/${ticket.id}`), 404);
  assert.equal((await moderator.get('/moderation/tickets')).items[0].subject, 'Why?');
  await moderator.post(`/support/tickets/${ticket.id}/messages`, { text: 'A mistake' });
  await socket.next('notification.new', ({ type }) => type === 'support.reply');
  assert.equal((await pro.get('/support/tickets')).items[0].status, 'answered');

  await moderator.post(`/moderation/users/${pro.id}/reinstate`);
  assert.equal((await hirer.get(`/pros/${pro.id}`)).id, pro.id);
});

test('a block ends what is open between two people and stops their chat, until it is lifted', async () => {
  const { make, hirer, pro, id } = await chatPair(world);
  const job = await make.job(hirer);
  await pro.post(`/jobs/${job.id}/applications`);
  await pro.post('/blocks', { userId: hirer.id });
  await refused(hirer.get(`/pros/${pro.id}`), 404);
  await assert.rejects(hirer.socket.say(id, 'Hello'), { code: 'read_only' });
  assert.equal((await pro.get('/blocks')).items[0].id, hirer.id);

  await pro.delete(`/blocks/${hirer.id}`);
  assert.equal((await pro.get(`/jobs/${job.id}`)).application.status, 'withdrawn');
});
