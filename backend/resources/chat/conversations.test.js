import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inDays } from '../../test/remote-people.js';
import { refused, startWorld } from '../../test/world.js';
import { chatPair } from './test-pair.js';

const world = await startWorld();

test('a pair has one thread, whoever opens it and however often', async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const opened = await Promise.all([1, 2, 3].map(() => hirer.post('/conversations', { userId: pro.id })));
  const fromPro = await pro.post('/conversations', { userId: hirer.id });
  assert.deepEqual([...new Set([...opened, fromPro].map(({ id }) => id))], [fromPro.id]);
  assert.equal(fromPro.other.name, 'Asha Rao');
});

test('a professional writes first only after an application, an invitation or an offer', async () => {
  const make = world.patch();
  const hirer = await make.hirer();
  const job = await make.job(hirer);
  const waysIn = [
    (pro) => pro.post(`/jobs/${job.id}/applications`),
    (pro) => hirer.post(`/jobs/${job.id}/invitations`, { proId: pro.id }),
    (pro) => hirer.post('/offers', { proId: pro.id, category: 'house_cook', startDate: inDays(3) }),
  ];
  for (const wayIn of waysIn) {
    const pro = await make.pro();
    await refused(pro.post('/conversations', { userId: hirer.id }), 403, 'chat_not_yet');
    await wayIn(pro);
    assert.equal((await pro.post('/conversations', { userId: hirer.id })).hirerId, hirer.id);
  }
});

test('a hirer cannot open a thread with a hirer, themselves or a paused professional', async () => {
  const make = world.patch();
  const hirer = await make.hirer();
  for (const { id } of [await make.hirer(), hirer, await make.pro({ visible: false })])
    await refused(hirer.post('/conversations', { userId: id }), 404);
});

test('the 21st new thread of a day is refused, and old ones still open', async (t) => {
  t.after(world.resetClock);
  const make = world.patch();
  const hirer = await make.hirer();
  const pros = await Promise.all(Array.from({ length: 21 }, () => make.pro()));
  const open = (pro) => hirer.post('/conversations', { userId: pro.id });
  for (const pro of pros.slice(0, 20)) await open(pro);
  await refused(open(pros[20]), 429, 'too_many_chats');
  await open(pros[0]);
  world.advance({ days: 1 });
  await open(pros[20]);
});

test('a thread is private to its two people', async () => {
  const { make, id } = await chatPair(world);
  const outsider = await make.hirer();
  await refused(outsider.get(`/conversations/${id}`), 404);
  await refused(outsider.get(`/conversations/${id}/messages`), 404);
  await refused(outsider.put(`/conversations/${id}/read`, { position: 1 }), 404);
  assert.deepEqual((await outsider.get('/conversations')).items, []);
});

test('the list has the latest thread first, and an empty one only for whoever opened it', async () => {
  const { make, hirer, pro, id } = await chatPair(world);
  const later = await hirer.post('/conversations', { userId: (await make.pro()).id });
  const listed = async (person) => (await person.get('/conversations')).items.map((thread) => thread.id);
  assert.deepEqual([await listed(hirer), await listed(pro)], [[later.id, id], []]);
  await hirer.socket.say(id, 'Namaste');
  assert.deepEqual([await listed(hirer), await listed(pro)], [[id, later.id], [id]]);
});

test('unread counts follow the read mark, which never moves back or past the end', async () => {
  const { hirer, pro, id } = await chatPair(world);
  for (const text of ['One', 'Two', 'Three']) await hirer.socket.say(id, text);
  const unreadAfter = async (position) => {
    await pro.put(`/conversations/${id}/read`, { position });
    const { items, unread } = await pro.get('/conversations');
    assert.equal(items[0].unread, unread);
    return unread;
  };
  assert.equal((await hirer.get('/conversations')).unread, 0);
  assert.deepEqual([await unreadAfter(2), await unreadAfter(1), await unreadAfter(99)], [1, 1, 0]);
  await hirer.socket.say(id, 'Four');
  assert.equal(await unreadAfter(0), 1);
});

test('a thread gives the phone number only once there is a hire', async () => {
  const { make, hirer, pro, id } = await chatPair(world);
  const phoneFor = async (person) => (await person.get(`/conversations/${id}`)).phone;
  assert.equal(await phoneFor(hirer), null);
  const hire = await make.hire(hirer, pro);
  assert.deepEqual([await phoneFor(hirer), await phoneFor(pro)], [pro.contact, hirer.contact]);
  await hirer.post(`/hires/${hire.id}/cancel`, { reason: 'Plans changed' });
  assert.equal(await phoneFor(hirer), null);
});
