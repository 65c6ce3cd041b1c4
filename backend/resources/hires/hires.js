import { statusAfterCancel } from '@cook/rules';
import { sql } from 'kysely';
import { lockDealing, nextStatus } from '../moves.js';
import { notify } from '../notifications/notifications.js';
import { readHire } from './views.js';

/** Records a hire on the given terms, and gives its id. Both people must be locked. */
export async function startHire(
  ctx,
  { hirerId, proId, category, startDate, guestCount, rate, rateUnit },
  job,
) {
  const { id } = await ctx.db
    .insertInto('hires')
    .values({ hirerId, proId, category, startDate, guestCount, rate, rateUnit, ...job, createdAt: ctx.now() })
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
    .returningAll()
    .execute();
  if (status === 'cancelled') {
    // The professional may then apply again, should the job be reopened.
    await sql`
      update applications set status = ${by === 'hirer' ? 'declined' : 'withdrawn'}, end_reason = 'hire_cancelled'
      from hires where hires.id = any(${ended.map(({ id }) => id)})
        and (applications.job_id, applications.pro_id) = (hires.job_id, hires.pro_id)`.execute(ctx.db);
  }
  await notify(
    ctx,
    ended.map(({ id, jobId, hirerId, proId }) => ({
      userId: by === 'hirer' ? proId : hirerId,
      actorId: by === 'hirer' ? hirerId : proId,
      type: `hire.${status}`,
      jobId,
      hireId: id,
    })),
  );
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
