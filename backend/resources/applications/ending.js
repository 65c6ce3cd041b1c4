import { OPEN_APPLICATION } from '@cook/rules';
import { sql } from 'kysely';
import { emitEach } from '../../services/realtime.js';
import { notify, toOtherSide } from '../notifications/notifications.js';

export const isOpen = sql`applications.status = any(${OPEN_APPLICATION})`;

function* updatesOf(applications, status) {
  for (const { id, jobId, hirerId, proId } of applications) {
    for (const userId of [hirerId, proId]) yield [userId, 'application.updated', { id, jobId, status }];
  }
}

/** Tells the other side of each application that `by` (a role) has moved it, and refreshes both sides' screens. */
export async function tellOfMove(ctx, applications, by, { status, endReason, hireId }) {
  emitEach(ctx, updatesOf(applications, status));
  const noticeOf = (application) => {
    const { userId, actorId } = toOtherSide(application, by);
    return { userId, actorId, jobId: application.jobId, applicationId: application.id };
  };
  await notify(ctx, applications.map(noticeOf), {
    type: status === 'applied' ? 'application.new' : `application.${status}`,
    reason: endReason ?? undefined,
    hireId,
  });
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
  await tellOfMove(ctx, ended, by, changes);
}
