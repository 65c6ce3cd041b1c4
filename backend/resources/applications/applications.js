import { LIMITS, unitOf, unitProblem } from '@cook/rules';
import { sql } from 'kysely';
import { countOf } from '../../database/paging.js';
import { conflict, invalid, notFound, throttle } from '../../refusal.js';
import { startHire } from '../hires/hires.js';
import { readHire } from '../hires/views.js';
import { requireMayApply } from '../jobs/invitations.js';
import { findOwnJob, requireFit, requireOpen } from '../jobs/jobs.js';
import { endJobs, touchJob } from '../jobs/status.js';
import { lockDealing, nextStatus } from '../moves.js';
import { lockPair } from '../people/people.js';
import { findProfile, requireOwnProfile } from '../profiles/own-profile.js';
import { isOpen, tellOfMove } from './ending.js';

// Withdrawing and applying again tells the hirer each time.
const APPLYING = { max: 200, seconds: 86_400 };

export async function apply(ctx, jobId, { note = null, quotedRate = null, quotedUnit }) {
  const proId = ctx.user.id;
  const readJob = () =>
    ctx.db
      .selectFrom('jobs')
      .selectAll()
      .where((eb) => eb.and({ id: jobId, deletedAt: null }))
      .executeTakeFirstOrThrow(notFound);
  await lockPair(ctx, (await readJob()).hirerId);
  const job = await readJob();

  requireOpen(ctx, job);
  requireFit(await requireOwnProfile(ctx), job);
  const problem = unitProblem(job.category, quotedRate, quotedUnit);
  if (problem) throw invalid({ quotedRate: problem });
  await requireMayApply(ctx, jobId, proId);
  const open = await countOf(ctx.db.selectFrom('applications').where('proId', '=', proId).where(isOpen));
  if (open >= LIMITS.openApplications)
    throw conflict('too_many_applications', { max: LIMITS.openApplications });
  await throttle(ctx, 'applying', proId, APPLYING);

  const fresh = {
    note,
    quotedRate,
    quotedUnit: unitOf(job.category, quotedRate, quotedUnit),
    status: 'applied',
    endReason: null,
    createdAt: ctx.now(),
  };
  const application = await ctx.db
    .insertInto('applications')
    .values({ jobId, proId, ...fresh })
    .onConflict((earlier) => earlier.columns(['jobId', 'proId']).doUpdateSet({ ...fresh, seq: sql`default` }))
    .returningAll()
    .executeTakeFirst();
  await touchJob(ctx, jobId);
  await tellOfMove(ctx, [{ ...application, hirerId: job.hirerId }], 'pro', fresh);
  return application;
}

async function hire(ctx, application) {
  const { proId, jobId, quotedRate, quotedUnit } = application;
  const job = await findOwnJob(ctx, jobId);
  requireOpen(ctx, job);
  requireFit(await findProfile(ctx, proId), job);
  const [rate, rateUnit] = quotedRate ? [quotedRate, quotedUnit] : [job.budget, job.budgetUnit];
  const hireId = await startHire(ctx, { ...job, proId, rate, rateUnit }, { jobId, fillsJob: !job.recurring });
  if (!job.recurring) await endJobs(ctx, job.hirerId, [jobId], { status: 'filled', reason: 'job_filled' });
  return hireId;
}

const ENDED_BY = { decline: 'by_hirer', withdraw: 'by_pro' };

/** Gives the application, or for `hire`, the hire. */
export async function moveApplication(ctx, id, move) {
  const query = ctx.db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .selectAll('applications')
    .select('hirerId')
    .where('applications.id', '=', id);
  // Ending an application is always possible; taking it further needs the other side to be there.
  const before = await lockDealing(ctx, query, { reachable: !ENDED_BY[move] });
  const changes = { status: nextStatus(ctx, 'application', move, before), endReason: ENDED_BY[move] ?? null };
  await ctx.db.updateTable('applications').set(changes).where('id', '=', id).execute();
  await touchJob(ctx, before.jobId);

  const application = { ...before, ...changes };
  const hireId = move === 'hire' ? await hire(ctx, application) : undefined;
  await tellOfMove(ctx, [application], ctx.user.role, { ...changes, hireId });
  return hireId ? readHire(ctx, hireId) : application;
}
