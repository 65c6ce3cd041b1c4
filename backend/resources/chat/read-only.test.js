import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, startWorld } from '../../test/world.js';
import { connect, openSocket } from '../socket/test-socket.js';
import { CLOSE } from '../socket/wire.js';
import { chatPair } from './test-pair.js';

const world = await startWorld();

/** A pair in the middle of a call. */
async function talkingPair() {
  const pair = await chatPair(world);
  await pair.pro.socket.say(pair.id, 'Namaste');
  pair.hirer.socket.send('call.offer', { conversationId: pair.id });
  pair.pro.socket.send('call.answer', await pair.pro.socket.next('call.incoming'));
  await pair.hirer.socket.next('call.answered');
  return pair;
}

async function expectReadOnly(person, id) {
  await assert.rejects(person.socket.say(id, 'Hello?'), { code: 'read_only' });
  for (const event of ['call.offer', 'typing']) {
    person.socket.send(event, { conversationId: id });
    assert.equal((await person.socket.next('error')).code, 'read_only');
  }
  const { readOnly, canCall, lastMessage } = await person.get(`/conversations/${id}`);
  assert.deepEqual([readOnly, canCall, lastMessage.text], [true, false, 'Namaste']);
}

test('suspension ends the call, closes the socket and makes the thread read-only, until it is lifted', async () => {
  const { make, hirer, pro, id } = await talkingPair();
  const moderator = await make.moderator();
  await moderator.post(`/moderation/users/${pro.id}/suspend`, { reason: 'Abuse' });
  assert.equal(await pro.socket.closed, CLOSE.suspended);
  await hirer.socket.next('call.ended');

  pro.socket = await connect(world.url, pro.token);
  for (const person of [hirer, pro]) await expectReadOnly(person, id);

  await moderator.post(`/moderation/users/${pro.id}/reinstate`, { reason: 'Cleared' });
  await pro.socket.next('conversation.updated');
  await pro.socket.say(id, 'Back again');
});

test('a block ends the call and makes the thread read-only for both', async () => {
  const { hirer, pro, id } = await talkingPair();
  await pro.post('/blocks', { userId: hirer.id });
  for (const person of [hirer, pro]) {
    await person.socket.next('call.ended');
    await expectReadOnly(person, id);
  }
});

test('a deletion request ends the call and the socket, and leaves a read-only thread with a former user', async (t) => {
  t.after(world.resetClock);
  const { make, hirer, pro, id } = await talkingPair();
  await pro.post('/me/deletion');
  assert.equal(await pro.socket.closed, CLOSE.signedOut);
  await hirer.socket.next('call.ended');
  await expectReadOnly(hirer, id);
  const { other, proId } = await hirer.get(`/conversations/${id}`);
  assert.deepEqual([other.name, other.id, proId], ['Former user', null, null]);
  await refused(hirer.post('/conversations', { userId: pro.id }), 404);

  world.advance({ minutes: 1 });
  const socket = await openSocket(world.url);
  socket.send('auth', { token: (await make.signIn(pro.contact)).token });
  assert.equal((await socket.next('error')).code, 'deletion_pending');
});
