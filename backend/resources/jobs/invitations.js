import { canRenew, istDate, LIMITS } from '@cook/rules';
import { sql } from 'kysely';
import { countOf, newestFirst } from '../../database/paging.js';
import { conflict } from '../../refusal.js';
import { notify } from '../notifications/notifications.js';
import { lockPair } from '../people/people.js';
import { requireOwnProfile } from '../profiles/own-profile.js';
import { requireVisiblePro } from '../profiles/pros.js';
import { findOwnJob, requireFit, requireOpen } from './jobs.js';
import { touchJob } from './status.js';
import { jobsForPro } from './views.js';

/** Refuses unless the professional has no application for the job, or one that can be sent again. */
export async function requireMayApply(ctx, jobId, proId) {
  const earlier = await ctx.db
    .selectFrom('applications')
    .select(['status', 'endReason'])
    .where((eb) => eb.and({ jobId, proId }))
    .executeTakeFirst();
  if (earlier && !canRenew(earlier))
    throw conflict(earlier.endReason ? 'declined_before' : 'already_applied');
}

/** Asks a professional to apply. Asking twice tells them once. */
export async function invite(ctx, jobId, proId) {
  await lockPair(ctx, proId);
  const job = await findOwnJob(ctx, jobId);
  requireOpen(ctx, job);
  requireFit(await requireVisiblePro(ctx, proId), job);
  await requireMayApply(ctx, jobId, proId);
  const added = await ctx.db
    .insertInto('invitations')
    .values({ jobId, proId, createdAt: ctx.now() })
    .onConflict((invited) => invited.doNothing())
    .returning('seq')
    .executeTakeFirst();
  if (
    (await countOf(ctx.db.selectFrom('invitations').where('jobId', '=', jobId))) > LIMITS.invitationsPerJob
  ) {
    throw conflict('too_many_invitations', { max: LIMITS.invitationsPerJob });
  }
  if (added) await notify(ctx, { userId: proId, type: 'invitation.new', actorId: ctx.user.id, jobId });
  await touchJob(ctx, jobId);
  return { jobId, proId };
}

/** The jobs that the caller is invited to, still fits, and has not applied for since. */
export async function listInvitedJobs(ctx, page) {
  const waiting = ctx.db
    .selectFrom('invitations')
    .innerJoin('jobs', 'jobs.id', 'invitations.jobId')
    .select('jobId')
    .where('proId', '=', ctx.user.id)
    .where(sql`(recurring or start_date >= ${istDate(ctx.now())})`)
    .where(
      sql`not exists (select from applications where (job_id, pro_id) = (jobs.id, invitations.pro_id)
                      and created_at >= invitations.created_at)`,
    );
  const { items: ids, nextCursor } = await newestFirst(waiting, 'invitations.seq', page, (row) => row.jobId);
  const jobs = await jobsForPro(ctx, ids, await requireOwnProfile(ctx));
  return { items: ids.map((id) => jobs.get(id)).filter((job) => job && !job.misfit), nextCursor };
}
