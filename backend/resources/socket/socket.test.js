import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { publish } from '../../services/realtime.js';
import { startWorld } from '../../test/world.js';
import { chatPair } from '../chat/test-pair.js';
import { connect, openSocket } from './test-socket.js';
import { allowance, CLOSE } from './wire.js';

const world = await startWorld();

test('a socket does nothing before a valid token', async () => {
  for (const [event, data] of [
    ['auth', { token: 'made-up' }],
    ['typing', { conversationId: randomUUID() }],
  ]) {
    const socket = await openSocket(world.url);
    socket.send(event, data);
    assert.equal((await socket.next('error')).code, 'signed_out');
    assert.equal(await socket.closed, CLOSE.signedOut);
  }
});

test('logging out closes that sign-in’s socket and no other, and tells nobody its token', async (t) => {
  t.after(world.resetClock);
  const { make, hirer } = await chatPair(world);
  world.advance({ minutes: 1 });
  const otherPhone = await connect(world.url, (await make.signIn(hirer.contact)).token);
  await hirer.post('/auth/logout');
  assert.equal(await hirer.socket.closed, CLOSE.signedOut);
  assert.deepEqual([...hirer.socket.frames, ...(await otherPhone.heard('session.ended'))], []);
});

test('a socket ends with its token', async (t) => {
  t.after(world.resetClock);
  const { hirer, pro, id } = await chatPair(world);
  world.advance({ days: 30, minutes: 1 });
  await assert.rejects(hirer.socket.say(id, 'Too late'), { code: 'signed_out' });
  await publish(world.ctx, pro.id, 'typing', { conversationId: id });
  assert.deepEqual([await pro.socket.closed, pro.socket.frames], [CLOSE.signedOut, []]);
});

test('a bad frame gets an error, and the socket carries on', async () => {
  const { hirer, id } = await chatPair(world);
  const frames = [
    ['not json', 'bad_frame'],
    ['null', 'bad_frame'],
    ['{"event":"constructor"}', 'bad_frame'],
    ['{"event":"auth","data":{"token":"again"}}', 'bad_frame'],
    ['{"event":"message.send","data":7}', 'bad_frame'],
    ['{"event":"message.send"}', 'invalid'],
    ['{"event":"call.mute","data":{"muted":true}}', 'no_call'],
    ['x'.repeat(70_000), 'too_large'],
    [Buffer.alloc(480), 'no_call'],
    [Buffer.alloc(4000), 'too_large'],
  ];
  for (const [frame, code] of frames) {
    hirer.socket.raw.send(frame);
    assert.equal((await hirer.socket.next('error')).code, code);
  }
  await hirer.socket.say(id, 'Still here');
});

test('a huge frame closes only its own socket', async () => {
  const { hirer, pro, id } = await chatPair(world);
  hirer.socket.raw.send('x'.repeat(300_000));
  assert.equal(await hirer.socket.closed, 1009);
  await pro.socket.say(id, 'Still here');
});

test('a flood is refused, and others are served', async () => {
  const { hirer, pro, id } = await chatPair(world);
  for (let n = 0; n < 900; n++) hirer.socket.send('typing', { conversationId: id });
  assert.equal((await hirer.socket.next('error')).code, 'too_often');
  await pro.socket.say(id, 'Still here');
});

test('a reader that has stalled is cut off, so that its events do not pile up', async () => {
  const { pro } = await chatPair(world);
  pro.socket.raw.pause();
  const events = 600;
  for (let n = 0; n < events; n++) await publish(world.ctx, pro.id, 'filler', 'x'.repeat(50_000));
  pro.socket.raw.resume();
  await pro.socket.closed;
  assert.ok(pro.socket.frames.length < events);
});

test('an allowance gives its burst and no more', () => {
  const take = allowance({ perSecond: 0, burst: 1000 });
  assert.deepEqual([take(480), take(480), take(480), take(40)], [true, true, false, true]);
});

test('a push token lasts as long as its sign-in', async () => {
  const { hirer } = await chatPair(world);
  const tokens = () =>
    world.ctx.db.selectFrom('pushTokens').select('token').where('userId', '=', hirer.id).execute();
  for (const token of ['first', 'second']) await hirer.put('/me/push-token', { token, platform: 'android' });
  assert.deepEqual(await tokens(), [{ token: 'second' }]);
  await hirer.post('/auth/logout');
  assert.deepEqual(await tokens(), []);
});

test('after the bus has silently dropped events, sockets are asked to reconnect and so catch up', async (t) => {
  const { pro } = await chatPair(world);
  await world.settled();
  t.mock.method(world.ctx.bus, 'publish', async () => {}, { times: 2 });
  assert.equal(await pro.socket.closed, CLOSE.restart);
});

test('so are they after one event that the bus refused', async (t) => {
  const { hirer, pro, id } = await chatPair(world);
  const { publish: realPublish } = world.ctx.bus;
  t.mock.method(world.ctx.bus, 'publish', (channel, message) =>
    channel.includes(pro.id) ? Promise.reject(new Error('The bus is down')) : realPublish(channel, message),
  );
  hirer.socket.send('message.send', { conversationId: id, clientId: randomUUID(), text: 'Not announced' });
  assert.equal(await pro.socket.closed, CLOSE.restart);
  assert.equal((await pro.get(`/conversations/${id}/messages`)).items[0].text, 'Not announced');
});
