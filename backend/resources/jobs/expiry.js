import { daysAfter, IDLE_JOB, istDate } from '@cook/rules';
import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { notify } from '../notifications/notifications.js';
import { lockUsers } from '../people/people.js';
import { endJobs } from './status.js';

/** Runs `act(tx, hirerId, ids)` on the open jobs that are `due`, one locked hirer at a time, and tells the hirer. */
async function forDueJobs(ctx, due, type, act) {
  const dueJobs = ({ db }) => db.selectFrom('jobs').where('status', '=', 'open').where(due);
  for (const { hirerId } of await dueJobs(ctx).select('hirerId').distinct().execute()) {
    await inTransaction(ctx, async (tx) => {
      await lockUsers(tx, [hirerId]);
      const ids = (await dueJobs(tx).select('id').where('hirerId', '=', hirerId).execute()).map(
        ({ id }) => id,
      );
      await act(tx, hirerId, ids);
      await notify(
        tx,
        ids.map((jobId) => ({ userId: hirerId, type, jobId })),
      );
    });
  }
}

const markWarned = (tx, _hirerId, ids) =>
  tx.db
    .updateTable('jobs')
    .set({ warnedAt: tx.now() })
    .where(sql`id = any(${ids})`)
    .execute();

/** Closes one-off jobs after their date, and recurring ones left idle after a warning. */
export async function expireJobs(ctx) {
  const daysAgo = (days) => daysAfter(ctx.now(), -days);
  const { closeDays, warningDays } = IDLE_JOB;
  const idleFor = (days) => sql`recurring and active_at <= ${daysAgo(days)}`;

  const over = sql`(not recurring and start_date < ${istDate(ctx.now())}
                    or ${idleFor(closeDays)} and warned_at <= ${daysAgo(warningDays)})`;
  await forDueJobs(ctx, over, 'job.expired', endJobs);
  await forDueJobs(
    ctx,
    sql`(${idleFor(closeDays - warningDays)} and warned_at is null)`,
    'job.idle',
    markWarned,
  );
}
