import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refused, startWorld } from '../../test/world.js';
import { connect } from '../socket/test-socket.js';

const world = await startWorld();
const moderator = await world.patch().moderator();

const senders = (ticket) => ticket.messages.map(({ sender }) => sender);
const write = (person, { id }, text) => person.post(`/support/tickets/${id}/messages`, { text });
const close = (person, { id }) => person.post(`/moderation/tickets/${id}/close`);
const isListed = async (status, { id }) =>
  (await moderator.get(`/moderation/tickets?status=${status}`)).items.some((item) => item.id === id);

test('a suspended user is acknowledged at once, and hears the answer live', async () => {
  const pro = await world.patch().pro();
  await moderator.post(`/moderation/users/${pro.id}/suspend`, { reason: 'Threats' });
  const socket = await connect(world.url, pro.token);
  const ticket = await pro.post('/support/tickets', { text: 'Why?' });
  assert.deepEqual(senders(ticket), ['user', 'automatic']);
  assert.equal(await isListed('waiting', ticket), true);

  await write(moderator, ticket, 'A mistake');
  await socket.next('notification.new', ({ type }) => type === 'support.reply');
  const [{ subject, status }] = (await pro.get('/support/tickets')).items;
  assert.deepEqual([subject, status], ['Why?', 'answered']);
  assert.equal(await isListed('waiting', ticket), false);
});

test('a moderator closes a ticket once, which is logged, and its user opens it again by writing', async () => {
  const hirer = await world.patch().hirer();
  const ticket = await hirer.post('/support/tickets', { text: 'Is there a fee?' });
  await refused(close(hirer, ticket), 403);
  assert.equal((await close(moderator, ticket)).status, 'closed');
  await refused(close(moderator, ticket), 409);
  assert.deepEqual([await isListed('waiting', ticket), await isListed('closed', ticket)], [false, true]);
  const [{ action, user }] = (await moderator.get('/moderation/log')).items;
  assert.deepEqual([action, user.id], ['ticket_closed', hirer.id]);

  await write(hirer, ticket, 'One more thing');
  const reopened = await write(hirer, ticket, 'And another');
  assert.deepEqual(senders(reopened), ['user', 'automatic', 'user', 'automatic', 'user']);
  assert.equal(await isListed('waiting', ticket), true);
});

test("nobody reads or writes in another user's ticket", async () => {
  const make = world.patch();
  const [hirer, other] = [await make.hirer(), await make.hirer()];
  const ticket = await hirer.post('/support/tickets', { text: 'A private matter' });
  await refused(other.get(`/support/tickets/${ticket.id}`), 404);
  await refused(write(other, ticket, 'Hello'), 404);
  assert.deepEqual((await other.get('/support/tickets')).items, []);
});
