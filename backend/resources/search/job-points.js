import { demandsOf, snap, weekdayOf } from '@cook/rules';
import { categoryNumber, pointColumns, traitMask } from './columns.js';

export function jobPoint(job) {
  const { category, guests, menus } = demandsOf(job);
  const days = job.recurring ? job.weekdays : [weekdayOf(job.startDate)];
  return {
    jobId: job.id,
    hirerId: job.hirerId,
    ...pointColumns(snap(job)),
    category: categoryNumber(category),
    guests,
    menus: traitMask({ menuTypes: menus }),
    firstDay: job.startDate,
    lastDay: job.recurring ? 'infinity' : job.startDate,
    weekdays: days.reduce((mask, day) => mask | (1 << day), 0),
  };
}

/** Rewrites what the board knows of a hirer's jobs. Call it, with the hirer locked, when they or a job change. */
export async function refreshJobPoints(ctx, hirerId) {
  await ctx.db.deleteFrom('jobPoints').where('hirerId', '=', hirerId).execute();
  const jobs = await ctx.db
    .selectFrom('jobs')
    .innerJoin('users', 'users.id', 'jobs.hirerId')
    .selectAll('jobs')
    .where('hirerId', '=', hirerId)
    .where('jobs.status', '=', 'open')
    .where('users.status', '=', 'active')
    .execute();
  if (jobs.length) await ctx.db.insertInto('jobPoints').values(jobs.map(jobPoint)).execute();
}
