import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inDays } from '../../test/remote-people.js';
import { refused, startWorld } from '../../test/world.js';
import { chatPair } from '../chat/test-pair.js';

const world = await startWorld();

const ids = async (person, route) => (await person.get(route)).items.map(({ id }) => id);

/** A pair with a chat, an application, an invitation and an offer between them, and a call ringing. */
async function busyPair() {
  const { make, hirer, pro, id } = await chatPair(world);
  const [appliedFor, invitedTo] = [await make.job(hirer), await make.job(hirer)];
  const invite = () => hirer.post(`/jobs/${invitedTo.id}/invitations`, { proId: pro.id });
  const offer = () => hirer.post('/offers', { proId: pro.id, category: 'house_cook', startDate: inDays(2) });
  await pro.post(`/jobs/${appliedFor.id}/applications`);
  await invite();
  const { id: offerId } = await offer();
  await hirer.socket.say(id, 'Namaste');
  hirer.socket.send('call.offer', { conversationId: id });
  await pro.socket.next('call.incoming');
  return { make, hirer, pro, id, appliedFor, invitedTo, offerId, invite, offer };
}

for (const [role, otherRole, endings] of [
  ['hirer', 'pro', { application: 'declined', offer: 'withdrawn' }],
  ['pro', 'hirer', { application: 'withdrawn', offer: 'declined' }],
]) {
  test(`a ${role}'s block ends the pair's call, application, invitation and offer, and bars new ones`, async () => {
    const pair = await busyPair();
    const { hirer, pro, id } = pair;
    assert.deepEqual(await ids(pro, '/jobs/invited'), [pair.invitedTo.id]);
    await pair[role].post('/blocks', { userId: pair[otherRole].id });

    for (const person of [hirer, pro]) {
      await person.socket.next('call.ended');
      await assert.rejects(person.socket.say(id, 'Hello'), { code: 'read_only' });
      person.socket.send('call.offer', { conversationId: id });
      assert.equal((await person.socket.next('error')).code, 'read_only');
    }
    await refused(pro.post(`/jobs/${pair.invitedTo.id}/applications`), 404);
    await refused(pair.invite(), 404);
    await refused(pair.offer(), 404);

    // Lifting the block brings none of them back.
    await pair[role].delete(`/blocks/${pair[otherRole].id}`);
    assert.equal((await pro.get(`/jobs/${pair.appliedFor.id}`)).application.status, endings.application);
    assert.equal((await hirer.get('/offers')).items[0].status, endings.offer);
    await refused(pro.post(`/offers/${pair.offerId}/accept`), 409);
    assert.deepEqual(await ids(pro, '/jobs/invited'), []);
    await pro.socket.say(id, 'Hello again');
  });
}

test('a block hides two people from each other alone, and only its maker can see or lift it', async () => {
  const make = world.patch();
  const [hirer, neighbour, pro] = [await make.hirer(), await make.hirer(), await make.pro()];
  const job = await make.job(hirer);
  const { lat, lng } = make.at();
  const search = `/search?lat=${lat}&lng=${lng}&radiusKm=5`;
  const sights = async () => [await ids(hirer, search), await ids(pro, '/jobs/board')];

  await hirer.post('/blocks', { userId: pro.id });
  await pro.delete(`/blocks/${hirer.id}`);
  assert.deepEqual(await sights(), [[], []]);
  await refused(hirer.get(`/pros/${pro.id}`), 404);
  assert.deepEqual(await ids(neighbour, search), [pro.id]);
  assert.deepEqual([await ids(hirer, '/blocks'), await ids(pro, '/blocks')], [[pro.id], []]);

  await hirer.delete(`/blocks/${pro.id}`);
  assert.deepEqual(await sights(), [[pro.id], [job.id]]);
});

test('a hire outlasts a block', async () => {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  const hire = await make.hire(hirer, pro);
  await pro.post('/blocks', { userId: hirer.id });
  assert.equal((await hirer.post(`/hires/${hire.id}/complete`)).status, 'completed');
});
