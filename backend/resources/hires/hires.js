import { statusAfterCancel } from '@cook/rules';
import { sql } from 'kysely';
import { lockDealing, nextStatus } from '../moves.js';
import { notify, toOtherSide } from '../notifications/notifications.js';
import { readHire } from './views.js';

const TERMS = [
  'hirerId',
  'proId',
  'category',
  'startDate',
  'weekdays',
  'startTime',
  'endTime',
  'guestCount',
  'rate',
  'rateUnit',
];

/** Records a hire on the terms of a job or an offer, and gives its id. Both people must be locked. */
export async function startHire(ctx, agreed, origin) {
  const terms = Object.fromEntries(TERMS.map((name) => [name, agreed[name]]));
  const { id } = await ctx.db
    .insertInto('hires')
    .values({ ...terms, ...origin, createdAt: ctx.now() })
    .returning('id')
    .executeTakeFirst();
  return id;
}

/** Ends the active hires that match `which` as `status`, on behalf of `by` (a role), and tells the other side. */
export async function endHires(ctx, which, { status, by, reason = null }) {
  const ended = await ctx.db
    .updateTable('hires')
    .set({ status, endedBy: by, endReason: reason, completedAt: status === 'completed' ? ctx.now() : null })
    .where('status', '=', 'active')
    .where(which)
    .returning(['id', 'jobId', 'hirerId', 'proId'])
    .execute();
  if (!ended.length) return;
  if (status === 'cancelled') {
    // The professional may then apply again, should the job be reopened.
    await sql`
      update applications set status = ${by === 'hirer' ? 'declined' : 'withdrawn'}, end_reason = 'hire_cancelled'
      from unnest(${ended.map(({ jobId }) => jobId)}::uuid[], ${ended.map(({ proId }) => proId)}::uuid[]) hired (job, pro)
      where (job_id, pro_id) = (job, pro)`.execute(ctx.db);
  }
  const notices = ended.map((hire) => ({ jobId: hire.jobId, hireId: hire.id, ...toOtherSide(hire, by) }));
  await notify(ctx, notices, { type: `hire.${status}` });
}

export const lockHire = (ctx, id) =>
  lockDealing(ctx, ctx.db.selectFrom('hires').selectAll().where('id', '=', id));

export async function moveHire(ctx, id, move, body) {
  const by = ctx.user.role;
  const hire = await lockHire(ctx, id);
  const next = nextStatus(ctx, 'hire', move, hire);
  const status = move === 'cancel' ? statusAfterCancel(hire, by, ctx.now()) : next;
  await endHires(ctx, sql`id = ${id}`, { status, by, reason: move === 'cancel' ? body.reason : null });
  return readHire(ctx, id);
}
