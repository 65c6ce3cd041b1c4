// A moderator's side of the ID check.
import { oldestFirst } from '../../database/paging.js';
import { conflict, forbidden, notFound } from '../../refusal.js';
import { sendFile } from '../media/media.js';
import { deleteMedia } from '../media/storage.js';
import { logAction } from '../moderation/log.js';
import { notify } from '../notifications/notifications.js';
import { lockCaller, personAt, presentPerson } from '../people/people.js';
import { setVerification } from './verification.js';

// A submission has a file only while it is pending.
const selectPending = (ctx) =>
  ctx.db
    .selectFrom('idVerifications')
    .innerJoin('media', 'media.id', 'docMediaId')
    .selectAll('idVerifications')
    .select('media.contentType as fileType')
    .where('status', '=', 'pending');

export const listPending = (ctx, page) =>
  oldestFirst(
    selectPending(ctx).select(personAt('idVerifications.proId').as('pro')),
    'idVerifications.seq',
    page,
    (row) => ({ ...row, pro: presentPerson(row.pro), fileUrl: `/moderation/verifications/${row.id}/file` }),
  );

export async function sendIdFile(ctx, id, reply) {
  const { proId, docMediaId, fileType } = await selectPending(ctx)
    .where('idVerifications.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  await logAction(ctx, 'id_viewed', proId);
  reply.header('cache-control', 'no-store');
  return sendFile(ctx, { id: docMediaId, contentType: fileType }, 'full', reply);
}

/** Decides a submission once, and erases its file. `status` is verified or rejected. */
export async function decide(ctx, id, status, reason = null) {
  const submission = ctx.db.selectFrom('idVerifications').selectAll().where('id', '=', id);
  await lockCaller(ctx, (await submission.executeTakeFirstOrThrow(notFound)).proId);
  const { proId, docMediaId, status: before } = await submission.executeTakeFirstOrThrow(notFound);
  if (proId === ctx.user.id) throw forbidden();
  if (before !== 'pending') throw conflict('id_decided');

  await ctx.db
    .updateTable('idVerifications')
    .set({ status, reason, docMediaId: null, reviewedBy: ctx.user.id, reviewedAt: ctx.now() })
    .where('id', '=', id)
    .execute();
  await deleteMedia(ctx, [docMediaId]);
  await setVerification(ctx, proId, status);
  await notify(ctx, { userId: proId, type: `verification.${status}` });
  await logAction(ctx, status === 'verified' ? 'id_approved' : 'id_rejected', proId, reason);
}
