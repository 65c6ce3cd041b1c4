import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { GUEST_CASES, MAX_GUESTS_CASES } from '../../../rules/test/guest-cases.js';
import { refused, startWorld } from '../../test/world.js';

const world = await startWorld();
const make = world.patch();

/** Whether the database itself takes the change. A fraction is refused by the column's type. */
const stores = (statement) =>
  statement.execute(world.ctx.db).then(
    () => true,
    (error) => (['23514', '22P02'].includes(error.code) ? false : Promise.reject(error)),
  );

test('the API holds every category to its guest range, on new and edited jobs', async () => {
  const hirer = await make.hirer();
  const { id } = await make.job(hirer);
  for (const { category, guestCount, saved, suggested } of GUEST_CASES) {
    const fields = { category, guestCount };
    for (const send of [() => make.job(hirer, fields), () => hirer.put(`/jobs/${id}`, fields)]) {
      if (saved !== undefined) {
        assert.equal((await send()).guestCount, saved);
        continue;
      }
      const error = await refused(send(), 422);
      assert.deepEqual([Object.keys(error.fields), error.suggestedCategory], [['guestCount'], suggested]);
    }
  }
});

test('so does the database', async () => {
  const { id } = await make.job(await make.hirer());
  for (const { category, guestCount, saved } of GUEST_CASES) {
    const stored = await stores(
      sql`update jobs set category = ${category}, guest_count = ${guestCount} where id = ${id}`,
    );
    assert.equal(stored, saved === guestCount, `${category} with ${guestCount}`);
  }
});

test('the API and the database hold maxGuests to its rule for all 15 sets of categories', async () => {
  const pro = await make.pro();
  for (const { categories, maxGuests, saved } of MAX_GUESTS_CASES) {
    const saving = pro.put('/me/profile', { categories, maxGuests, radiusKm: 5 });
    if (saved === undefined) assert.ok((await refused(saving, 422)).fields.maxGuests);
    else assert.equal((await saving).maxGuests, saved);

    const update = sql`update profiles set categories = ${categories}, max_guests = ${maxGuests} where user_id = ${pro.id}`;
    assert.equal(await stores(update), saved === maxGuests, `${categories} with ${maxGuests}`);
  }
});

test('a count left over from an event never reaches a House Cook job', async () => {
  const hirer = await make.hirer();
  const { id } = await make.job(hirer, { category: 'party_cook', guestCount: ' ३० ', occasion: 'birthday' });
  const edited = await hirer.put(`/jobs/${id}`, { category: 'house_cook' });
  assert.deepEqual([edited.guestCount, edited.occasion], [null, null]);
});

test("a day's budget is never reread as a plate's", async () => {
  const hirer = await make.hirer();
  const { id } = await make.job(hirer, { category: 'party_cook', guestCount: 40, budget: 5000 });
  const catering = { category: 'catering', guestCount: 60 };
  for (const changes of [catering, { ...catering, budget: '5,000' }]) {
    assert.ok((await refused(hirer.put(`/jobs/${id}`, changes), 422)).fields.budget);
  }
  const edited = await hirer.put(`/jobs/${id}`, { ...catering, budget: 450 });
  assert.deepEqual([edited.budget, edited.budgetUnit], [450, 'plate']);
});
