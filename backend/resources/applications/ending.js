import { OPEN_APPLICATION } from '@cook/rules';
import { sql } from 'kysely';
import { emit } from '../../services/realtime.js';
import { notify } from '../notifications/notifications.js';

export const isOpen = sql`applications.status = any(${OPEN_APPLICATION})`;

/** Tells the other side of each application that `by` (a role) has moved it, and refreshes both sides' screens. */
export async function tellOfMoves(ctx, applications, by) {
  for (const { id, jobId, hirerId, proId, status } of applications) {
    for (const userId of [hirerId, proId]) emit(ctx, userId, 'application.updated', { id, jobId, status });
  }
  await notify(
    ctx,
    applications.map(({ id, jobId, hirerId, proId, status, endReason, hireId }) => ({
      userId: by === 'hirer' ? proId : hirerId,
      actorId: by === 'hirer' ? hirerId : proId,
      type: status === 'applied' ? 'application.new' : `application.${status}`,
      jobId,
      applicationId: id,
      hireId,
      reason: endReason ?? undefined,
    })),
  );
}

/** Ends the open applications that match `which`: declined if `by` is the hirer, withdrawn if the professional. */
export async function endApplications(ctx, which, { by, reason }) {
  const ended = await ctx.db
    .updateTable('applications')
    .set({ status: by === 'hirer' ? 'declined' : 'withdrawn', endReason: reason })
    .from('jobs')
    .whereRef('jobs.id', '=', 'applications.jobId')
    .where(isOpen)
    .where(which)
    .returningAll('applications')
    .returning('jobs.hirerId')
    .execute();
  await tellOfMoves(ctx, ended, by);
}
