import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { leave } from '../../test/leaving.js';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const make = world.patch();
afterEach(world.resetClock);

const receiptIn = async (call) => (await refused(call, 401, 'signed_out')).params?.receipt;

test('the token that asked is refused with the receipt, until the account is restored', async () => {
  const hirer = await make.hirer();
  const otherPhone = await make.signIn(hirer.contact);
  const receipt = await hirer.post('/me/deletion');
  assert.deepEqual(await receiptIn(hirer.post('/me/deletion')), receipt);
  assert.deepEqual(await receiptIn(hirer.get('/me')), receipt);
  assert.equal(await receiptIn(otherPhone.get('/me')), undefined);

  await (await make.signIn(hirer.contact)).post('/me/deletion/restore');
  assert.equal(await receiptIn(hirer.get('/me')), undefined);
});

test('the token that asked for Erase now is told so for a day', async () => {
  const back = await leave(make, await make.pro());
  await back.post('/me/deletion/erase');
  await world.runTask('forget-receipts');
  assert.deepEqual(await receiptIn(back.post('/me/deletion/erase')), { erased: true });

  world.advance({ days: 1, minutes: 1 });
  await world.runTask('forget-receipts');
  assert.equal(await receiptIn(back.get('/me')), undefined);
});
