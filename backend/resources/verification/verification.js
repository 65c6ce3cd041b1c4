// A professional's side of the ID check.
import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { forbidden, invalid } from '../../refusal.js';
import { emit } from '../../services/realtime.js';
import { deleteMedia } from '../media/storage.js';
import { tellModerators } from '../moderation/log.js';
import { lockCaller, lockUsers } from '../people/people.js';
import { findProfile } from '../profiles/own-profile.js';
import { refreshListing } from '../search/listings.js';

const UNSUBMITTED_FILE_MS = 3_600_000;

const selectIdFiles = (ctx) =>
  ctx.db.selectFrom('media').select(['id', 'ownerId']).where('kind', '=', 'id_doc');

const idFilesOf = async (ctx, proId) =>
  (await selectIdFiles(ctx).where('ownerId', '=', proId).execute()).map(({ id }) => id);

const findSubmission = (ctx, proId) =>
  ctx.db.selectFrom('idVerifications').selectAll().where('proId', '=', proId).executeTakeFirst();

const deleteSubmission = (ctx, proId) =>
  ctx.db.deleteFrom('idVerifications').where('proId', '=', proId).execute();

/** Sets the status that a locked professional's badge follows. */
export async function setVerification(ctx, proId, status) {
  await ctx.db.updateTable('profiles').set({ verification: status }).where('userId', '=', proId).execute();
  await refreshListing(ctx, proId);
  emit(ctx, proId, 'verification.updated', { status });
  tellModerators(ctx);
}

const statusOf = async (ctx, proId) => (await findProfile(ctx, proId))?.verification ?? 'none';

export const readVerification = async (ctx) => ({
  ...(await findSubmission(ctx, ctx.user.id)),
  status: await statusOf(ctx, ctx.user.id),
});

export async function submitId(ctx, submission) {
  const proId = ctx.user.id;
  await lockCaller(ctx);
  if (!(await findProfile(ctx, proId))) throw forbidden('onboarding');
  const files = await idFilesOf(ctx, proId);
  if (!files.includes(submission.docMediaId)) throw invalid({ docMediaId: { code: 'id_file_gone' } });

  // A new row has a new id, so a moderator who is looking at the old one cannot approve this one unseen.
  await deleteSubmission(ctx, proId);
  await ctx.db
    .insertInto('idVerifications')
    .values({ ...submission, proId, createdAt: ctx.now() })
    .execute();
  await deleteMedia(
    ctx,
    files.filter((id) => id !== submission.docMediaId),
  );
  await setVerification(ctx, proId, 'pending');
  return readVerification(ctx);
}

/** Forgets a locked user's submission if it has one of `statuses`, with its file. */
async function withdrawId(ctx, userId, statuses) {
  if (!statuses.includes(await statusOf(ctx, userId))) return;
  await deleteSubmission(ctx, userId);
  await deleteMedia(ctx, await idFilesOf(ctx, userId));
  await setVerification(ctx, userId, 'none');
}

/** For when no moderator will look at it. A file that was uploaded and never submitted goes too. */
export async function withdrawPendingId(ctx, userId) {
  await withdrawId(ctx, userId, ['pending']);
  const unsubmitted = await idFilesOf(ctx, userId);
  if (unsubmitted.length) await deleteMedia(ctx, unsubmitted);
}

/** The badge vouches for a name. A new name needs a new check, even if the last one is still waiting. */
export const dropBadge = (ctx, userId) => withdrawId(ctx, userId, ['pending', 'verified']);

/** Erases ID files that were uploaded an hour ago and never submitted. */
export const eraseUnsubmittedFiles = (ctx) =>
  inTransaction(ctx, async (tx) => {
    const stale = selectIdFiles(tx)
      .where('createdAt', '<', new Date(tx.now() - UNSUBMITTED_FILE_MS))
      .where(sql`not exists (select from id_verifications where doc_media_id = media.id)`);
    const ownerIds = (await stale.execute()).map(({ ownerId }) => ownerId);
    await lockUsers(tx, ownerIds);
    const files = await stale.where(sql`owner_id = any(${ownerIds})`).execute();
    await deleteMedia(
      tx,
      files.map(({ id }) => id),
    );
  });
