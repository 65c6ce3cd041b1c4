import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { makeBackup } from '../backup/backup.js';
import { eventually } from '../test/server-process.js';
import { queryOnce } from '../test/storage.js';
import { refused, startWorld } from '../test/world.js';
import { migrate } from './migrate.js';

const world = await startWorld();
const { ctx } = world;

test('a request stuck behind a lock is given up on, while a migration, a backup and a purge wait', async () => {
  const make = world.patch();
  const [hirer, leaver] = [await make.hirer(), await make.pro()];
  await leaver.post('/me/deletion');
  const back = await make.signIn(leaver.contact);

  const waiting = () =>
    queryOnce(
      ctx.config.databaseUrl,
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
  let longWork;
  await ctx.db.transaction().execute(async (locker) => {
    await sql`lock table jobs, erasures, kysely_migration`.execute(locker);
    longWork = Promise.all([migrate(ctx.db), makeBackup(ctx), back.post('/me/deletion/erase')]);
    await eventually(async () => (await waiting()).rowCount === 3, 'all three to wait');
    await refused(hirer.get('/jobs/mine'), 503, 'unavailable');
  });

  await longWork;
  assert.deepEqual((await hirer.get('/jobs/mine')).items, []);
  assert.deepEqual(await ctx.db.selectFrom('users').select('id').execute(), [{ id: hirer.id }]);
});
