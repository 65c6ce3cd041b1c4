import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { apiClient, newPhone } from '../../test/remote-people.js';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const make = world.patch();
afterEach(world.resetClock);

const request = (contact) => apiClient(world.url).post('/auth/otp/request', contact);
const verify = (contact, code) => world.stranger.post('/auth/otp/verify', { ...contact, code });
const wrongFor = (phone) => (world.codeFor(phone) === '123456' ? '654321' : '123456');

test('one number, however it is typed, is one account', async () => {
  const ids = new Set();
  for (const phone of ['9876543210', '09876543210', '+91 98765-43210', '९८७६५४३२१०']) {
    await request({ phone });
    ids.add((await verify({ phone }, world.codeFor('+919876543210'))).user.id);
  }
  assert.equal(ids.size, 1);
  assert.match((await refused(request({ phone: '5876543210' }), 422)).fields.phone, /10-digit/);
});

test('so is one e-mail', async () => {
  const first = await make.signIn('asha@example.com');
  await request({ email: ' Asha@Example.com ' });
  assert.equal(
    (await verify({ email: 'ASHA@example.com' }, world.codeFor('asha@example.com'))).user.id,
    first.id,
  );
});

test('known and unknown contacts get the same reply', async () => {
  assert.deepEqual(
    await request({ phone: (await make.hirer()).contact }),
    await request({ phone: newPhone() }),
  );
});

test('a code works once, even when tried twice at the same moment', async () => {
  const phone = newPhone();
  await request({ phone });
  const tries = await Promise.allSettled([1, 2].map(() => verify({ phone }, world.codeFor(phone))));
  assert.deepEqual(tries.map(({ reason }) => reason?.status).sort(), [422, undefined]);
});

test('a code lasts ten minutes', async () => {
  const phone = newPhone();
  await request({ phone });
  world.advance({ minutes: 10 });
  assert.ok((await refused(verify({ phone }, world.codeFor(phone)), 422)).fields.code);
});

test('five wrong tries lock a contact for an hour, and a resend does not reset them', async () => {
  const phone = newPhone();
  await request({ phone });
  for (let tries = 0; tries < 3; tries++) await refused(verify({ phone }, wrongFor(phone)), 422);
  world.advance({ seconds: 30 });
  await request({ phone });
  for (let tries = 0; tries < 2; tries++) await refused(verify({ phone }, wrongFor(phone)), 422);
  await refused(verify({ phone }, world.codeFor(phone)), 429, 'code_locked');

  world.advance({ minutes: 60 });
  await request({ phone });
  assert.ok((await verify({ phone }, world.codeFor(phone))).token);
});

test('a resend waits 30 seconds, and there are five an hour', async () => {
  const phone = newPhone();
  for (let sent = 0; sent < 5; sent++) {
    await request({ phone });
    await refused(request({ phone }), 429, 'too_often');
    world.advance({ seconds: 30 });
  }
  assert.ok((await refused(request({ phone }), 429)).params.seconds > 3000);
});

test('neither codes, contacts nor tokens are stored as they are', async () => {
  const [phone, { token }] = [newPhone(), await make.signIn()];
  await request({ phone });
  const tables = ['signInCodes', 'sessions'].map((table) =>
    world.ctx.db.selectFrom(table).selectAll().execute(),
  );
  const stored = JSON.stringify(await Promise.all(tables));
  for (const secret of [phone, world.codeFor(phone), token]) assert.ok(!stored.includes(secret));
});

test("a token lasts 30 days, and a moderator's 12 hours", async () => {
  const [hirer, moderator] = [await make.hirer(), await make.moderator()];
  world.advance({ minutes: 719 });
  assert.equal((await moderator.get('/me')).role, 'moderator');
  world.advance({ minutes: 1 });
  await refused(moderator.get('/me'), 401);
  world.advance({ days: 29 });
  await hirer.get('/me');
  world.advance({ days: 0.5 });
  await refused(hirer.get('/me'), 401);
});

test('logging out ends that token and no other', async () => {
  const onePhone = await make.hirer();
  const another = await make.signIn(onePhone.contact);
  await onePhone.post('/auth/logout');
  await refused(onePhone.get('/me'), 401);
  assert.equal((await another.get('/me')).id, onePhone.id);
});

test('a contact changes with a code sent to the new one, and accounts never merge', async () => {
  const [hirer, other, phone] = [await make.hirer(), await make.hirer(), newPhone()];
  await request({ phone });
  await refused(hirer.put('/me/contact', { phone, code: wrongFor(phone) }), 422);
  assert.equal((await hirer.put('/me/contact', { phone, code: world.codeFor(phone) })).phone, phone);

  await request({ phone: other.contact });
  const taken = { phone: other.contact, code: world.codeFor(other.contact) };
  await refused(hirer.put('/me/contact', taken), 409, 'contact_taken');
});
