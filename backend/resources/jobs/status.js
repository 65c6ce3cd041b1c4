import { sql } from 'kysely';
import { endApplications } from '../applications/ending.js';
import { refreshJobPoints } from '../search/job-points.js';

/** Marks activity on a job, which keeps a recurring one from closing by itself. */
export const touchJob = (ctx, id, changes) =>
  ctx.db
    .updateTable('jobs')
    .set({ ...changes, activeAt: ctx.now(), warnedAt: null })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

/** Takes some of a locked hirer's jobs off the board, and gives every open applicant the outcome. */
export async function endJobs(ctx, hirerId, ids, { status = 'closed', reason = 'job_closed' } = {}) {
  const chosen = (column) => sql`${sql.ref(column)} = any(${ids})`;
  await ctx.db.updateTable('jobs').set({ status }).where(chosen('id')).execute();
  await ctx.db.deleteFrom('invitations').where(chosen('jobId')).execute();
  await endApplications(ctx, chosen('jobId'), { by: 'hirer', reason });
  await refreshJobPoints(ctx, hirerId);
}

/** Deletes a locked hirer's job. Its row stays, so that those who applied still see their outcome. */
export async function removeJob(ctx, hirerId, id) {
  await endJobs(ctx, hirerId, [id]);
  await touchJob(ctx, id, { deletedAt: ctx.now(), description: null });
}
