import { jobWindows, overlapShare, snap, weekOf } from '@cook/rules';
import { newestFirst } from '../../database/paging.js';
import { findOwnJob } from '../jobs/jobs.js';
import { jobsForPro } from '../jobs/views.js';
import { reachableBy } from '../people/people.js';
import { presentPro, selectPros } from '../profiles/cards.js';
import { requireOwnProfile } from '../profiles/own-profile.js';

export async function listApplicants(ctx, jobId, page) {
  const job = await findOwnJob(ctx, jobId);
  const windows = jobWindows(job);
  const applicants = selectPros(ctx)
    .innerJoin('applications', 'applications.proId', 'users.id')
    .selectAll('applications')
    .where('jobId', '=', jobId)
    .where(reachableBy(ctx.user.id, 'users.id'));
  return newestFirst(applicants, 'applications.seq', page, (row) => ({
    ...row,
    pro: presentPro(row, snap(job)),
    overlapShare: overlapShare(weekOf(row.availability), windows),
  }));
}

export async function listOwnApplications(ctx, page) {
  const own = ctx.db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .selectAll('applications')
    .select('category')
    .where('proId', '=', ctx.user.id);
  const { items, nextCursor } = await newestFirst(own, 'applications.seq', page);
  const jobs = await jobsForPro(
    ctx,
    items.map(({ jobId }) => jobId),
    await requireOwnProfile(ctx),
  );
  const withJob = (application) => {
    const job = jobs.get(application.jobId);
    return { ...application, job: job && !job.deletedAt ? job : null };
  };
  return { items: items.map(withJob), nextCursor };
}
