import { OPEN_APPLICATION } from '@cook/rules';
import { sql } from 'kysely';
import { emit } from '../../services/realtime.js';
import { notify, toOtherSide } from '../notifications/notifications.js';

export const isOpen = sql`applications.status = any(${OPEN_APPLICATION})`;

/** Tells the other side of each application that `by` (a role) has moved it, and refreshes both sides' screens. */
export async function tellOfMoves(ctx, applications, by) {
  for (const { id, jobId, hirerId, proId, status } of applications) {
    for (const userId of [hirerId, proId]) emit(ctx, userId, 'application.updated', { id, jobId, status });
  }
  const noticeOf = (application) => ({
    type: application.status === 'applied' ? 'application.new' : `application.${application.status}`,
    jobId: application.jobId,
    applicationId: application.id,
    hireId: application.hireId,
    reason: application.endReason ?? undefined,
    ...toOtherSide(application, by),
  });
  await notify(ctx, applications.map(noticeOf));
}

/** Ends the open applications that match `which`: declined if `by` is the hirer, withdrawn if the professional. */
export async function endApplications(ctx, which, { by, reason }) {
  const changes = { status: by === 'hirer' ? 'declined' : 'withdrawn', endReason: reason };
  const ended = await ctx.db
    .updateTable('applications')
    .set(changes)
    .from('jobs')
    .whereRef('jobs.id', '=', 'applications.jobId')
    .where(isOpen)
    .where(which)
    .returning(['applications.id', 'jobId', 'proId', 'hirerId'])
    .execute();
  await tellOfMoves(
    ctx,
    ended.map((application) => Object.assign(application, changes)),
    by,
  );
}
