import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { connect } from '../../resources/socket/test-socket.js';
import { CLOSE } from '../../resources/socket/wire.js';
import { foundBy } from '../leaving.js';
import { MODERATORS, peopleOn } from '../remote-people.js';
import { startServer } from '../server-process.js';
import { clusterStorage, newDataDir } from '../storage.js';
import { refused } from '../world.js';
import { picture } from '../pictures.js';

const shared = { ...(await clusterStorage()), MODERATORS: MODERATORS.join() };
const start = (changes) => startServer({ env: { ...shared, DATA_DIR: newDataDir(), ...changes } });

// They start together on an empty database, so both try to migrate it.
const [first, second] = await Promise.all([start(), start()]);
after(() => Promise.all([first.stop(), second.stop()]));
const [onFirst, onSecond] = [peopleOn(first), peopleOn(second)];

/** A hirer on the first server and a cook on the second, who have exchanged a message. */
async function pairAcross() {
  const [hirer, pro] = [await onFirst.hirer(), await onSecond.pro()];
  const { id } = await hirer.post('/conversations', { userId: pro.id });
  hirer.socket = await connect(first.url, hirer.token);
  pro.socket = await connect(second.url, pro.token);
  await hirer.socket.say(id, 'Namaste');
  return { hirer, pro, id };
}

test('a chat and a picture cross between servers', async () => {
  const { hirer, pro, id } = await pairAcross();
  assert.equal((await pro.socket.next('message.new')).text, 'Namaste');
  await pro.socket.say(id, 'Ji');
  await hirer.socket.next('message.new', ({ text }) => text === 'Ji');
  const { url } = await pro.upload('avatar', await picture());
  assert.deepEqual(await hirer.get(url), await pro.get(url));
});

test('a call crosses, with audio both ways', async () => {
  const { hirer, pro, id } = await pairAcross();
  hirer.socket.send('call.offer', { conversationId: id });
  pro.socket.send('call.answer', { callId: (await pro.socket.next('call.incoming')).callId });
  for (const { socket } of [hirer, pro]) await socket.next('call.answered');
  hirer.socket.raw.send(Buffer.alloc(480, 1));
  pro.socket.raw.send(Buffer.alloc(480, 255));
  assert.deepEqual(await pro.socket.next('audio'), Buffer.alloc(480, 1));
  assert.deepEqual(await hirer.socket.next('audio'), Buffer.alloc(480, 255));
  pro.socket.send('call.hangup');
  assert.equal((await hirer.socket.next('call.ended')).reason, 'hangup');
});

test('a suspension on one server closes the socket on the other', async () => {
  const { hirer, pro, id } = await pairAcross();
  await (
    await onFirst.moderator()
  ).post(`/moderation/users/${pro.id}/suspend`, { reason: 'Asked for an advance' });
  assert.equal(await pro.socket.closed, CLOSE.suspended);
  await assert.rejects(hirer.socket.say(id, 'Hello?'), { code: 'read_only' });
});

test('a deletion on one server signs the person out of the other, and hides them there', async () => {
  const { hirer, pro } = await pairAcross();
  const elsewhere = await connect(first.url, pro.token);
  assert.ok((await foundBy(hirer, onFirst)).includes(pro.id));
  await pro.post('/me/deletion');
  assert.equal(await elsewhere.closed, CLOSE.signedOut);
  assert.ok(!(await foundBy(hirer, onFirst)).includes(pro.id));
  await refused(pro.get('/me'), 401);
});

test('a server that would be out of step is refused', async () => {
  await assert.rejects(start({ SECRET: 'another secret, just as long as the first' }), /SECRET differs/);
  await assert.rejects(start({ MODERATORS: 'other@example.com' }), /MODERATORS differs/);
  await assert.rejects(start({ S3_PREFIX: 'elsewhere/' }), /S3_URL or S3_PREFIX differs/);
  await assert.rejects(start({ REDIS_URL: '' }), /Another server is using this database/);
});
