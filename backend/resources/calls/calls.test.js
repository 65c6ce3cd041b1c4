import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWorld } from '../../test/world.js';
import { chatPair } from '../chat/test-pair.js';
import { connect } from '../socket/test-socket.js';

const world = await startWorld();

async function ringing() {
  const pair = await chatPair(world);
  await pair.pro.socket.say(pair.id, 'Namaste');
  pair.hirer.socket.send('call.offer', { conversationId: pair.id });
  return { ...pair, incoming: await pair.pro.socket.next('call.incoming') };
}

async function talking() {
  const call = await ringing();
  call.pro.socket.send('call.answer', { callId: call.incoming.callId });
  for (const { socket } of [call.hirer, call.pro]) await socket.next('call.answered');
  return call;
}

const endOf = async ({ socket }) => (await socket.next('call.ended')).reason;
const sound = (byte) => Buffer.alloc(480, byte);
const missedCalls = async (person) =>
  (await person.get('/notifications')).items.filter(({ type }) => type === 'call.missed').length;

test('a call needs one message first, from either side', async () => {
  const { hirer, pro, id } = await chatPair(world);
  const allowed = async () => (await hirer.get(`/conversations/${id}`)).canCall;
  hirer.socket.send('call.offer', { conversationId: id });
  assert.equal((await hirer.socket.next('error')).code, 'call_needs_message');
  assert.equal(await allowed(), false);

  await pro.socket.say(id, 'Namaste');
  assert.equal(await allowed(), true);
  hirer.socket.send('call.offer', { conversationId: id });
  const { callId, from } = await pro.socket.next('call.incoming');
  assert.deepEqual([from.name, (await hirer.socket.next('call.ringing')).callId], ['Asha Rao', callId]);
});

test('audio passes both ways once answered, and not while ringing or muted', async () => {
  const { hirer, pro } = await ringing();
  hirer.socket.raw.send(sound(1));
  await hirer.socket.heard();
  pro.socket.send('call.answer');
  for (const { socket } of [hirer, pro]) await socket.next('call.answered');
  pro.socket.raw.send(sound(2));
  assert.deepEqual(await hirer.socket.next('audio'), sound(2));

  for (const [muted, byte] of [
    [true, 3],
    [false, 4],
  ]) {
    hirer.socket.send('call.mute', { muted });
    assert.equal((await pro.socket.next('call.muted')).muted, muted);
    hirer.socket.raw.send(sound(byte));
  }
  assert.deepEqual(await pro.socket.next('audio'), sound(4));
});

test('hanging up ends it for both, and frees them to call again', async () => {
  const { hirer, pro, id } = await talking();
  pro.socket.send('call.hangup');
  assert.deepEqual([await endOf(hirer), await endOf(pro), await missedCalls(pro)], ['hangup', 'hangup', 0]);
  pro.socket.send('call.offer', { conversationId: id });
  await hirer.socket.next('call.incoming');
});

test('a declined call is not a missed one, and a call given up is', async () => {
  const declined = await ringing();
  declined.pro.socket.send('call.hangup');
  assert.deepEqual([await endOf(declined.hirer), await missedCalls(declined.pro)], ['declined', 0]);

  const { hirer, pro } = await ringing();
  hirer.socket.send('call.hangup');
  assert.deepEqual([await endOf(pro), await missedCalls(pro)], ['cancelled', 1]);
});

test('a call unanswered for 30 seconds is missed, and cannot be answered after', async (t) => {
  t.after(world.resetClock);
  const { hirer, pro } = await ringing();
  world.advance({ seconds: 30 });
  assert.deepEqual([await endOf(hirer), await endOf(pro), await missedCalls(pro)], ['missed', 'missed', 1]);
  pro.socket.send('call.answer');
  assert.equal((await pro.socket.next('error')).code, 'no_call');
});

test('someone on a call is busy, and an outsider cannot touch the call', async () => {
  const { make, hirer, pro, incoming } = await talking();
  const other = await make.hirer();
  other.socket = await connect(world.url, other.token);
  const { id } = await other.post('/conversations', { userId: pro.id });
  await other.socket.say(id, 'Are you free?');
  other.socket.send('call.hangup', { callId: incoming.callId });
  other.socket.send('call.offer', { conversationId: id });
  assert.deepEqual([await endOf(other), await missedCalls(pro)], ['busy', 1]);
  hirer.socket.raw.send(sound(5));
  assert.deepEqual(await pro.socket.next('audio'), sound(5));
});

test('two people calling each other at once make one call', async () => {
  const { hirer, pro, id } = await chatPair(world);
  await pro.socket.say(id, 'Call me');
  for (const { socket } of [hirer, pro]) socket.send('call.offer', { conversationId: id });
  const calls = [...(await hirer.socket.heard('call.ringing')), ...(await pro.socket.heard('call.ringing'))];
  assert.equal(calls.length, 1);
});

test('a phone that connects late rings too, and only the one that answers hears the call', async () => {
  const { hirer, pro, incoming } = await ringing();
  const late = await connect(world.url, pro.token);
  assert.deepEqual(await late.next('call.incoming'), incoming);
  late.send('call.answer');
  await hirer.socket.next('call.answered');
  pro.socket.send('call.answer');
  assert.equal((await pro.socket.next('error')).code, 'no_call');
  hirer.socket.raw.send(sound(6));
  await late.next('audio');
  assert.deepEqual(await pro.socket.heard('audio'), []);
});

test('a cut socket or a logout drops the call', async () => {
  for (const leave of [(person) => person.socket.raw.terminate(), (person) => person.post('/auth/logout')]) {
    const { hirer, pro } = await talking();
    await leave(pro);
    assert.equal(await endOf(hirer), 'dropped');
  }
});

test('a call whose servers have stopped keeping it lapses', async (t) => {
  t.after(world.resetClock);
  const { hirer } = await talking();
  world.advance({ minutes: 1 });
  await world.runTask('end-lapsed-calls');
  assert.equal(await endOf(hirer), 'dropped');
});
