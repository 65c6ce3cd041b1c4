import { field, istDate, jobInputAt, LIMITS, misfit, startDateProblem } from '@cook/rules';
import { countOf } from '../../database/paging.js';
import { afterCommit } from '../../database/transaction.js';
import { conflict, invalid, notFound, parse, throttle } from '../../refusal.js';
import { endUnfit, unfitAfterJobChange } from '../applications/unfit.js';
import { nextStatus, requireMove } from '../moves.js';
import { lockCaller } from '../people/people.js';
import { refreshJobPoints } from '../search/job-points.js';
import { announceJob } from './announce.js';
import { endJobs, removeJob, touchJob } from './status.js';
import { readOwnJob } from './views.js';

// Each new job reaches other people's phones, so posting and deleting in a loop has to stop somewhere.
const POSTS = { max: 200, seconds: 86_400 };

export const findOwnJob = (ctx, id) =>
  ctx.db
    .selectFrom('jobs')
    .selectAll()
    .where((eb) => eb.and({ id, hirerId: ctx.user.id, deletedAt: null }))
    .executeTakeFirstOrThrow(notFound);

const hasPassed = (ctx, job) => !job.recurring && job.startDate < istDate(ctx.now());

/** A one-off job is over with its date, even before the timer has closed it. */
export function requireOpen(ctx, job) {
  if (job.status !== 'open' || hasPassed(ctx, job)) throw conflict('job_not_open');
}

export function requireFit(pro, job) {
  const reason = misfit(pro, job);
  if (reason) throw conflict(reason);
}

async function requireRoom(ctx) {
  const open = ctx.db.selectFrom('jobs').where('hirerId', '=', ctx.user.id).where('status', '=', 'open');
  if ((await countOf(open)) >= LIMITS.openJobs) throw conflict('too_many_jobs', { max: LIMITS.openJobs });
}

/** The one check of a new job or offer that needs the clock. */
export function requireStartDate(ctx, { startDate }) {
  const problem = startDateProblem(startDate, ctx.now());
  if (problem) throw invalid({ startDate: problem });
}

export async function postJob(ctx, fields) {
  requireStartDate(ctx, fields);
  await lockCaller(ctx);
  await requireRoom(ctx);
  await throttle(ctx, 'posts', ctx.user.id, POSTS);
  const job = await ctx.db
    .insertInto('jobs')
    .values({ ...fields, hirerId: ctx.user.id, createdAt: ctx.now(), activeAt: ctx.now() })
    .returningAll()
    .executeTakeFirst();
  await refreshJobPoints(ctx, ctx.user.id);
  afterCommit(ctx, (committed) => announceJob(committed, job));
  return readOwnJob(ctx, job.id);
}

/** The stored job with `changes` laid over it, checked as a whole. */
async function editedJob(ctx, id, changes) {
  const stored = await findOwnJob(ctx, id);
  requireMove(ctx, 'job', 'edit', stored, 'job_not_open');
  const differs = (name, schema) => name in changes && schema.safeParse(changes[name]).data !== stored[name];
  const merged = {
    ...stored,
    // Only a new amount takes the new category's unit. The old amount keeps its own, and may be asked for again.
    ...(differs('category', field.category) && differs('budget', field.amount) && { budgetUnit: null }),
    ...(differs('startTime', field.time) && { endTime: null }),
    ...changes,
  };
  return parse(jobInputAt(ctx.now(), stored.startDate), merged);
}

export const previewEdit = async (ctx, id, changes) => ({
  ending: await unfitAfterJobChange(ctx, { ...(await editedJob(ctx, id, changes)), id }),
});

export async function editJob(ctx, id, changes) {
  await lockCaller(ctx);
  const { category } = await findOwnJob(ctx, id);
  const job = await touchJob(ctx, id, await editedJob(ctx, id, changes));
  // A party that grows past 50 guests needs caterers, who have not heard of it.
  if (job.category !== category) afterCommit(ctx, (committed) => announceJob(committed, job));
  await endUnfit(ctx, await unfitAfterJobChange(ctx, job), 'hirer');
  await refreshJobPoints(ctx, ctx.user.id);
  return readOwnJob(ctx, id);
}

const hiresOf = (ctx, jobId) => ctx.db.selectFrom('hires').where('jobId', '=', jobId);

async function reopen(ctx, job) {
  if (await countOf(hiresOf(ctx, job.id).where('fillsJob', '=', true).where('status', '<>', 'cancelled'))) {
    throw conflict('job_done');
  }
  if (hasPassed(ctx, job)) throw conflict('job_date_passed');
  await requireRoom(ctx);
  await touchJob(ctx, job.id, { status: 'open' });
  await refreshJobPoints(ctx, ctx.user.id);
}

export async function moveJob(ctx, id, move) {
  await lockCaller(ctx);
  const job = await findOwnJob(ctx, id);
  if (nextStatus(ctx, 'job', move, job) === 'open') await reopen(ctx, job);
  else await endJobs(ctx, ctx.user.id, [id]);
  return readOwnJob(ctx, id);
}

export async function deleteJob(ctx, id) {
  await lockCaller(ctx);
  requireMove(ctx, 'job', 'delete', await findOwnJob(ctx, id));
  if (await countOf(hiresOf(ctx, id).where('status', '=', 'active'))) throw conflict('job_has_hire');
  await removeJob(ctx, ctx.user.id, id);
}
