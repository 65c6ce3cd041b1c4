import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { extendRun } from '@cook/rules';
import { dice } from '../../test/population.js';
import { peopleOn } from '../../test/remote-people.js';
import { eventually, startServer } from '../../test/server-process.js';
import { connect } from '../socket/test-socket.js';

const MESSAGES = 1000;
const KILLS = 3;
const CUTS = 40;
const SEED = 20_270_106;

/** Behaves as the app does: it keeps a run of messages, and catches up from the last one when it reconnects. */
function phoneOf(person, server, conversationId) {
  const phone = { run: [], acknowledged: [], socket: null, reconnections: 0 };

  async function catchUp() {
    for (let more = true; more;) {
      const after = phone.run.at(-1).id;
      const page = await person.get(`/conversations/${conversationId}/messages?after=${after}`);
      phone.run = extendRun(phone.run, page.items).messages;
      more = page.nextCursor;
    }
  }

  async function reconnect() {
    phone.socket?.raw.terminate();
    phone.socket = await connect(server.url, person.token);
    phone.reconnections += 1;
    await catchUp();
  }

  phone.takeArrivals = async () => {
    const arrivals = await phone.socket.heard('message.new');
    phone.socket.frames.length = 0;
    const { messages, missed } = extendRun(phone.run, arrivals);
    phone.run = messages;
    if (missed) await catchUp();
  };

  /** Taps again until it works. Only a broken line may stand in the way: a refusal fails the test. */
  phone.insist = (action) =>
    eventually(async () => {
      try {
        if (phone.socket?.raw.readyState !== 1) await reconnect();
        await action();
        return true;
      } catch (error) {
        if (error.event || error.status) throw error;
        phone.socket?.raw.terminate();
        return false;
      }
    }, 'the server to come back');

  return phone;
}

test('with sockets cut and the server killed at random, every acknowledged message arrives once and in order', async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const make = peopleOn(server);
  const people = [await make.hirer(), await make.pro()];
  const { id } = await people[0].post('/conversations', { userId: people[1].id });
  const greeting = await (await connect(server.url, people[0].token)).say(id, 'Namaste');
  const phones = people.map((person) => Object.assign(phoneOf(person, server, id), { run: [greeting] }));

  const random = dice(SEED);
  const someMessages = (count) => new Set(Array.from({ length: count }, () => random.int(1, MESSAGES - 20)));
  const [kills, cuts] = [someMessages(KILLS), someMessages(CUTS)];
  let faults = Promise.resolve();
  let started = 0;

  /** Strikes a moment into a send: before the commit, between it and the acknowledgement, or after both. */
  function strike(fault) {
    const delay = random.int(0, 15);
    faults = faults.then(() => sleep(delay)).then(fault);
  }

  async function write(phone) {
    while (started < MESSAGES) {
      const number = ++started;
      if (kills.has(number)) strike(() => server.restart('SIGKILL'));
      if (cuts.has(number)) strike(() => phones[number % 2].socket?.raw.terminate());
      const clientId = randomUUID();
      await phone.insist(async () =>
        phone.acknowledged.push(await phone.socket.say(id, `${number}`, { clientId })),
      );
      if (number % 10 === 0) await phone.insist(phone.takeArrivals);
    }
  }
  await Promise.all(phones.map(write));
  await faults;

  const acknowledged = phones.flatMap((phone) => phone.acknowledged).sort((a, b) => a.position - b.position);
  assert.equal(acknowledged.length, MESSAGES);
  for (const phone of phones) {
    await eventually(async () => {
      await phone.insist(phone.takeArrivals);
      return phone.run.length > MESSAGES;
    }, 'the last messages');
    assert.deepEqual(phone.run, [greeting, ...acknowledged]);
    assert.deepEqual(
      phone.acknowledged,
      phone.run.filter((message) => phone.acknowledged.some((own) => own.id === message.id)),
    );
    assert.ok(phone.reconnections > KILLS);
  }
});
