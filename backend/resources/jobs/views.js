// Jobs as their owner sees them, and as a professional does.
import {
  jobWindows,
  misfit,
  OPEN_APPLICATION,
  overlapShare,
  shownDistanceKm,
  snap,
  weekOf,
} from '@cook/rules';
import { sql } from 'kysely';
import { newestFirst } from '../../database/paging.js';
import { notFound } from '../../refusal.js';
import { personAt, presentPerson, reachableBy } from '../people/people.js';
import { requireOwnProfile } from '../profiles/own-profile.js';

const selectJobs = (ctx) =>
  ctx.db.selectFrom('jobs').selectAll('jobs').select(personAt('jobs.hirerId').as('hirer'));

const selectOwnJobs = (ctx) =>
  selectJobs(ctx)
    .select([
      sql`(select count(*) from applications where job_id = jobs.id and status = any(${OPEN_APPLICATION})
           and ${reachableBy(ctx.user.id, 'applications.proId')})`.as('applicantCount'),
      sql`(select count(*) from hires where job_id = jobs.id and status <> 'cancelled')`.as('hireCount'),
      sql`array(select pro_id from invitations where job_id = jobs.id order by seq)`.as('invitedIds'),
    ])
    .where('hirerId', '=', ctx.user.id)
    .where('deletedAt', 'is', null);

const presentOwn = (job) => ({ ...job, hirer: presentPerson(job.hirer) });

export const readOwnJob = async (ctx, id) =>
  presentOwn(await selectOwnJobs(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound));

export const listOwnJobs = (ctx, { status, cursor }) =>
  newestFirst(
    selectOwnJobs(ctx).$if(Boolean(status), (query) => query.where('status', '=', status)),
    'seq',
    { cursor },
    presentOwn,
  );

/** The jobs with these ids as the calling professional sees them, by id. Those of unreachable hirers are left out. */
export async function jobsForPro(ctx, ids, profile) {
  const { id } = ctx.user;
  const jobs = await selectJobs(ctx)
    .select([
      sql`(select json_build_object('id', id, 'status', status, 'endReason', end_reason)
           from applications where job_id = jobs.id and pro_id = ${id})`.as('application'),
      sql`exists (select from invitations where job_id = jobs.id and pro_id = ${id})`.as('invited'),
      sql`exists (select from hires where job_id = jobs.id and pro_id = ${id} and status = 'active')`.as(
        'hired',
      ),
    ])
    .where(sql`jobs.id = any(${ids})`)
    .where(reachableBy(id, 'jobs.hirerId'))
    .execute();
  const [home, week] = [snap(ctx.user), weekOf(profile.availability)];
  const present = (job) => ({
    ...job,
    ...(!job.hired && snap(job)),
    hirer: presentPerson(job.hirer),
    distanceKm: shownDistanceKm(home, job),
    overlapShare: overlapShare(week, jobWindows(job)),
    misfit: misfit(profile, job),
  });
  return new Map(jobs.map((job) => [job.id, present(job)]));
}

/** A job that is no longer open stays readable only to those who applied or were invited. */
export async function readJobAsPro(ctx, id) {
  const job = (await jobsForPro(ctx, [id], await requireOwnProfile(ctx))).get(id);
  if (!job || job.deletedAt || !(job.status === 'open' || job.application || job.invited)) throw notFound();
  return job;
}
