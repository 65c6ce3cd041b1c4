import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { refused, startWorld } from '../../test/world.js';
import { fileKey } from '../media/storage.js';
import { connect } from '../socket/test-socket.js';
import { removeMessage } from './messages.js';
import { chatPair } from './test-pair.js';

const world = await startWorld();
const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'orange' } })
  .jpeg()
  .toBuffer();

const textsIn = async (person, id) =>
  (await person.get(`/conversations/${id}/messages`)).items.map(({ text }) => text);

test('a message is stored before it is acknowledged, and reaches the other side as it was typed', async () => {
  const { hirer, pro, id } = await chatPair(world);
  const text = "<script>'; -- सुनीता\n100%_";
  const sent = await hirer.socket.say(id, ` ${text} `);
  assert.deepEqual((await pro.get(`/conversations/${id}/messages`)).items, [sent]);
  assert.deepEqual(await pro.socket.next('message.new'), sent);
  assert.deepEqual((await pro.get(`/conversations/${id}`)).lastMessage, sent);
  assert.deepEqual([sent.text, sent.position, sent.senderId], [text, 1, hirer.id]);
});

test('a repeat of a client id succeeds and is not a second message, from another socket too', async () => {
  const { hirer, pro, id } = await chatPair(world);
  const clientId = randomUUID();
  const sockets = [hirer.socket, await connect(world.url, hirer.token)];
  const [first, second] = await Promise.all(sockets.map((socket) => socket.say(id, 'Once', { clientId })));
  assert.deepEqual(second, first);
  assert.deepEqual(await textsIn(pro, id), ['Once']);
});

test('messages sent at once by both sides take one order with no gaps', async () => {
  const { hirer, pro, id } = await chatPair(world);
  const burst = (person) => Promise.all([...Array(15).keys()].map((n) => person.socket.say(id, `${n}`)));
  const sides = (await Promise.all([burst(hirer), burst(pro)])).map((sent) => sent.map((m) => m.position));
  const ascending = (positions) => positions.toSorted((a, b) => a - b);
  for (const positions of sides) assert.deepEqual(positions, ascending(positions));
  assert.deepEqual(
    ascending(sides.flat()),
    Array.from({ length: 30 }, (_, index) => index + 1),
  );
});

test('120 missed messages, and one more arriving meanwhile, come in order and once each', async () => {
  const { hirer, pro, id } = await chatPair(world);
  const seen = await hirer.socket.say(id, 'Seen');
  const missed = [];
  for (let n = 0; n < 120; n++) missed.push(await hirer.socket.say(id, `Missed ${n}`));

  const pages = [await pro.get(`/conversations/${id}/messages?after=${seen.id}`)];
  missed.push(await hirer.socket.say(id, 'Meanwhile'));
  while (pages.at(-1).nextCursor)
    pages.push(await pro.get(`/conversations/${id}/messages?cursor=${pages.at(-1).nextCursor}`));
  assert.deepEqual(
    pages.map(({ items }) => items.length),
    [50, 50, 21],
  );
  assert.deepEqual(
    pages.flatMap(({ items }) => items),
    missed,
  );

  const newest = await pro.get(`/conversations/${id}/messages`);
  const older = await pro.get(`/conversations/${id}/messages?cursor=${newest.nextCursor}`);
  assert.deepEqual([...newest.items, ...older.items], missed.slice(-100).reverse());
  assert.deepEqual(await pro.get(`/conversations/${id}/messages?before=${newest.items.at(-1).id}`), older);
  await refused(pro.get(`/conversations/${id}/messages?after=${randomUUID()}`), 422);
  await refused(pro.get(`/conversations/${id}/messages?cursor=banana`), 422);
});

test('a bad message is refused with its cause, and nothing is stored', async () => {
  const { make, hirer, id } = await chatPair(world);
  const causeOf = (text) => hirer.socket.say(id, text).catch((error) => error.problems.text.code);
  assert.equal(await causeOf('  '), 'required');
  assert.equal(await causeOf('a\0b'), 'bad_characters');
  assert.equal(await causeOf('कि'.repeat(2001)), 'too_long');
  const outsider = await connect(world.url, (await make.pro()).token);
  await assert.rejects(outsider.say(id, 'Hello'), { code: 'not_found' });
  assert.deepEqual(await textsIn(hirer, id), []);
  await hirer.socket.say(id, 'कि'.repeat(2000));
});

test('typing reaches the other side alone', async () => {
  const { hirer, pro, id } = await chatPair(world);
  hirer.socket.send('typing', { conversationId: id });
  assert.deepEqual(await pro.socket.next('typing'), { conversationId: id, userId: hirer.id });
  assert.deepEqual(await hirer.socket.heard('typing'), []);
});

test('a run of messages is one notification, which reading or replying clears', async () => {
  const { hirer, pro, id } = await chatPair(world);
  const updates = async () => {
    const { items, unread } = await pro.get('/notifications');
    return [items.map(({ type, payload }) => [type, payload.conversationId]), unread];
  };
  for (const text of ['Secret one', 'Secret two']) await hirer.socket.say(id, text);
  assert.doesNotMatch(JSON.stringify(await pro.socket.next('notification.new')), /Secret/);
  assert.deepEqual(await updates(), [[['message.new', id]], 1]);
  await pro.put(`/conversations/${id}/read`, { position: 2 });
  assert.deepEqual(await updates(), [[['message.new', id]], 0]);
  await hirer.socket.say(id, 'Three');
  assert.deepEqual(await updates(), [[['message.new', id]], 1]);
  await pro.socket.say(id, 'A reply');
  assert.deepEqual(await updates(), [[['message.new', id]], 0]);
});

test('a picture is private to the pair, and only its owner can send it, once', async () => {
  const { make, hirer, pro, id } = await chatPair(world);
  const { id: mediaId, url } = await hirer.upload('chat', photo);
  await refused(pro.get(url), 404);
  await assert.rejects(pro.socket.say(id, null, { mediaId }), { code: 'invalid' });

  assert.equal((await hirer.socket.say(id, null, { mediaId })).mediaUrl, url);
  assert.equal((await sharp(await pro.get(url)).metadata()).width, 40);
  for (const outsider of [await make.pro(), world.stranger]) await refused(outsider.get(url), 404);
  await assert.rejects(hirer.socket.say(id, null, { mediaId }), { code: 'invalid' });
});

test('a picture that was never sent is erased after a day', async (t) => {
  t.after(world.resetClock);
  const { hirer, id } = await chatPair(world);
  const [sent, unsent] = [await hirer.upload('chat', photo), await hirer.upload('chat', photo)];
  await hirer.socket.say(id, null, { mediaId: sent.id });
  world.advance({ days: 1, minutes: 1 });
  await world.runTask('remove-unsent-pictures');
  await world.settled();
  assert.ok(await world.ctx.files.get(fileKey(sent.id)));
  assert.ok(!(await world.ctx.files.get(fileKey(unsent.id))));
});

test('a removed message keeps its place and loses its words and picture', async () => {
  const { hirer, pro, id } = await chatPair(world);
  const picture = await hirer.upload('chat', photo);
  const message = await hirer.socket.say(id, 'Rude', { mediaId: picture.id });
  await removeMessage(world.ctx, message.id);
  await pro.socket.next('conversation.updated');
  const { lastMessage, removedPositions } = await pro.get(`/conversations/${id}`);
  assert.deepEqual(lastMessage, { ...message, text: null, mediaId: null, mediaUrl: null, removed: true });
  assert.deepEqual(removedPositions, [1]);
  await refused(pro.get(picture.url), 404);
});
