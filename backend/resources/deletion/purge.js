// Erasing an account for good: its rows in one transaction, then its files and the database's old bytes.
import { daysAfter, DELETION, purgeTime } from '@cook/rules';
import { sql } from 'kysely';
import { countOf } from '../../database/paging.js';
import { inTransaction } from '../../database/transaction.js';
import { endSessions } from '../auth/sessions.js';
import { removeDueFiles } from '../media/storage.js';
import { noticeBacklog } from '../notifications/notifications.js';
import { lockUsers } from '../people/people.js';
import { ratingBacklog } from '../reviews/reviews.js';
import { TABLES } from './fates.js';

const OVERDUE_AFTER_MS = 3_600_000;
// Any number will do, as long as nothing else locks on it.
const PURGE_LOCK = 4_140_030;

/** Finishes what a stopped server left. */
export async function clearBacklogs(ctx) {
  for (const backlog of [noticeBacklog, ratingBacklog]) await backlog.clear(ctx);
}

/**
 * Erases every row about a user who has asked for deletion, unless `shouldErase(user)`, asked under the
 * user's lock, says no. The files are queued for removal by the same commit.
 */
export async function eraseRows(outer, userId, shouldErase = () => true) {
  await clearBacklogs(outer);
  await inTransaction(outer, async (ctx) => {
    // One purge at a time: the two sides of a hire, purged at once, would each leave it for the other.
    await sql`select pg_advisory_xact_lock(${PURGE_LOCK})`.execute(ctx.db);
    const user = (await lockUsers(ctx, [userId])).get(userId);
    if (!user || !shouldErase(user)) return;

    // A backup may still hold reviews that the user has since removed.
    const removeReviews = (await countOf(ctx.db.selectFrom('reviews').where('hirerId', '=', userId))) === 0;
    await endSessions(ctx, userId);
    for (const { purge } of Object.values(TABLES)) {
      for (const statement of purge?.(userId, user, ctx) ?? []) await statement.execute(ctx.db);
    }
    await ctx.db.deleteFrom('users').where('id', '=', userId).execute();

    const now = ctx.now();
    const dueAt = new Date(Math.min(now, purgeTime(user.deletionRequestedAt ?? now)));
    await ctx.db
      .insertInto('erasures')
      .values({ dueAt, rowsErasedAt: now, receiptFor: ctx.user?.tokenHash })
      .execute();
    await ctx.deletionLog.record(userId, { state: 'erased', removeReviews, at: now });
  });
}

/** Does `step` once for all the erasures that lack it, and records it unless it gives false. */
async function finishStep(ctx, column, step) {
  const waiting = await ctx.db.selectFrom('erasures').select('id').where(column, 'is', null).execute();
  if (!waiting.length || (await step()) === false) return;
  await ctx.db
    .updateTable('erasures')
    .set(column, ctx.now())
    .where(sql`id = any(${waiting.map(({ id }) => id)})`)
    .execute();
}

let finishing = Promise.resolve();

/**
 * Completes the erasures whose rows have gone. What fails is left for the next run. Calls take turns,
 * so that many erasures at once share one scrub.
 */
export function finishErasures(ctx) {
  finishing = finishing
    .then(async () => {
      await finishStep(ctx, 'filesRemovedAt', async () => (await removeDueFiles(ctx)) === 0);
      await finishStep(ctx, 'scrubbedAt', () => ctx.database.scrub());
    })
    .catch((err) => ctx.log.error({ err }, 'A purge could not be finished'));
  return finishing;
}

/** The whole purge of one account, whatever its date. Not for use in a transaction. */
export async function purgeAccount(ctx, userId, shouldErase) {
  await eraseRows(ctx, userId, shouldErase);
  await finishErasures(ctx);
}

const dueBy = (moment) => sql`deletion_requested_at <= ${daysAfter(moment, -DELETION.graceDays)}`;

/** How many purges should have been complete an hour ago. */
export async function countOverduePurges(ctx) {
  const limit = new Date(ctx.now() - OVERDUE_AFTER_MS);
  const { rows } = await sql`
    select (select count(*) from users where ${dueBy(limit)})
         + (select count(*) from erasures
            where due_at <= ${limit} and (files_removed_at is null or scrubbed_at is null)) as count`.execute(
    ctx.db,
  );
  return rows[0].count;
}

/** Purges every account whose time has come, however long ago, and finishes what an earlier run left. */
export async function purgeDueAccounts(ctx) {
  const count = await countOverduePurges(ctx);
  if (count) ctx.log.error({ count }, 'Account purges are overdue');

  const due = await ctx.db.selectFrom('users').select('id').where(dueBy(ctx.now())).execute();
  const stillDue = ({ deletionRequestedAt }) =>
    deletionRequestedAt && purgeTime(deletionRequestedAt) <= ctx.now();
  for (const { id } of due) {
    // One account that cannot be purged must not hold up the rest.
    await eraseRows(ctx, id, stillDue).catch((err) =>
      ctx.log.error({ err }, 'An account could not be purged'),
    );
  }
  await finishErasures(ctx);
}
