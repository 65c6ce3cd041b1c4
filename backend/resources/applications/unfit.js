// What a change to a job or a profile does to open applications. Hires already made stay.
import { misfit, MISFITS } from '@cook/rules';
import { sql } from 'kysely';
import { headingOfJob } from '../jobs/heading.js';
import { endApplications, isOpen } from './ending.js';

/**
 * The open applications that match `which`, with what fit depends on. A job and a profile can be edited
 * at once under different locks, so a save locks the applications first and sees the other's result.
 */
async function openApplications(ctx, which) {
  const open = ctx.db.selectFrom('applications').where(isOpen).where(which);
  if (ctx.effects) await open.select('id').orderBy('id').forUpdate().execute();
  return open
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .innerJoin('profiles', 'profiles.userId', 'applications.proId')
    .innerJoin('users', 'users.id', 'applications.proId')
    .select(['applications.id', 'users.name', 'category', 'guestCount', 'menuType'])
    .select(['categories', 'maxGuests', 'menuTypes', headingOfJob.as('job')])
    .orderBy('applications.seq')
    .execute();
}

const unfitOnly = (entries) => entries.filter(({ reason }) => reason);

export async function unfitAfterJobChange(ctx, job) {
  const open = await openApplications(ctx, sql`applications.job_id = ${job.id}`);
  return unfitOnly(open.map((row) => ({ applicationId: row.id, name: row.name, reason: misfit(row, job) })));
}

export async function unfitAfterProfileChange(ctx, profile) {
  const open = await openApplications(ctx, sql`applications.pro_id = ${profile.userId}`);
  return unfitOnly(
    open.map((row) => ({ applicationId: row.id, job: row.job, reason: misfit(profile, row) })),
  );
}

export async function endUnfit(ctx, unfit, by) {
  for (const reason of MISFITS) {
    const ids = unfit.filter((entry) => entry.reason === reason).map((entry) => entry.applicationId);
    if (ids.length) await endApplications(ctx, sql`applications.id = any(${ids})`, { by, reason });
  }
}
