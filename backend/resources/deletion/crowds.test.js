// A request that concerns hundreds of other people, whose share of the work goes through the backlog.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { insertPros } from '../../test/load-population.js';
import { samplePro } from '../../test/population.js';
import { reviewedHire } from '../../test/leaving.js';
import { startWorld } from '../../test/world.js';
import { connect } from '../socket/test-socket.js';
import { requestDeletion } from './request.js';

const CROWD = 300;

const world = await startWorld();
const { ctx } = world;
const crowd = Array.from({ length: CROWD }, (_, index) => samplePro(index));
await insertPros(ctx.db, crowd);
const inCrowd = sql`unnest(${crowd.map(({ userId }) => userId)}::uuid[]) crowd (id)`;
const count = async (rows) => (await sql`select from ${sql.raw(rows)}`.execute(ctx.db)).rows.length;
const typesIn = (notifications) => notifications.map(({ type }) => type);

beforeEach(() => ctx.db.deleteFrom('notifications').execute());

/** A hirer whom the whole crowd has applied to, chatted with and been reviewed by. So has `pro`, who can sign in. */
async function busyHirer() {
  const make = world.patch();
  const [hirer, pro] = [await make.hirer(), await make.pro()];
  await reviewedHire(make, hirer, pro, { stars: 1 });
  const job = await make.job(hirer);
  await pro.post(`/jobs/${job.id}/applications`);
  await sql`
    with applied as (
      insert into applications (job_id, pro_id, status, created_at) select ${job.id}, id, 'applied', now() from ${inCrowd}
    ), chatted as (
      insert into conversations (hirer_id, pro_id, last_position, created_at) select ${hirer.id}, id, 1, now() from ${inCrowd}
    )
    insert into reviews (hirer_id, pro_id, stars, created_at) select ${hirer.id}, id, 1, now() from ${inCrowd}`.execute(
    ctx.db,
  );
  await world.settled();
  return { make, hirer, pro };
}

/** Commits the request, as a server would that then stops before it does anything more. */
async function requestAndStop(hirer) {
  await requestDeletion({ ...ctx, background: { run() {} } }, hirer.id, { removeReviews: true });
  assert.ok(await count('backlog'));
}

async function assertAllDone(pro) {
  assert.equal(await count('backlog'), 0);
  assert.equal(await count(`notifications where type = 'application.declined'`), CROWD + 1);
  assert.equal((await pro.get('/me/profile')).ratingCount, 0);
}

test('everyone is told once, live, and every rating is recounted', async () => {
  const { hirer, pro } = await busyHirer();
  const socket = await connect(world.url, pro.token);
  await hirer.post('/me/deletion', { removeReviews: true });
  await socket.next('notification.new', ({ type }) => type === 'application.declined');
  await socket.close();
  await world.settled();
  await assertAllDone(pro);
  assert.equal(await count(`notifications where type = 'person.left'`), CROWD);
});

test('from the commit on, whoever looks has been told; a timer finishes the rest', async () => {
  const { hirer, pro } = await busyHirer();
  await requestAndStop(hirer);
  const [list, download] = await Promise.all([pro.get('/notifications'), pro.get('/me/export')]);
  for (const told of [list.items, download.notifications])
    assert.ok(typesIn(told).includes('application.declined'));

  await world.runTask('clear-backlogs');
  await assertAllDone(pro);
});

test('Erase now leaves nothing waiting that names the person', async () => {
  const { make, hirer, pro } = await busyHirer();
  await requestAndStop(hirer);
  await (await make.signIn(hirer.contact)).post('/me/deletion/erase');
  await assertAllDone(pro);
});

test('after Restore, nobody is told late that the person has left', async () => {
  const { make, hirer } = await busyHirer();
  await requestAndStop(hirer);
  await (await make.signIn(hirer.contact)).post('/me/deletion/restore');
  await world.runTask('clear-backlogs');
  assert.equal(await count(`notifications where type = 'person.left'`), 0);
});
