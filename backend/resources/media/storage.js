// A file is in storage only while a row in `media` or `file_removals` names it, so none is ever forgotten.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterCommit, inTransaction } from '../../database/transaction.js';

const SIZES = ['full', 'thumb'];
const UPLOAD_GRACE_MS = 10 * 60_000;

export const fileKey = (mediaId, size = 'full') => `${mediaId}-${size}`;

/** Stores the files of a new media row, then runs `record(tx, id)` to insert it. If that fails, they are removed. */
export async function storeFiles(ctx, files, record) {
  const id = randomUUID();
  const dueAt = new Date(ctx.now().getTime() + UPLOAD_GRACE_MS);
  await ctx.db.insertInto('fileRemovals').values({ mediaId: id, dueAt }).execute();
  try {
    await Promise.all(
      SIZES.filter((size) => files[size]).map((size) => ctx.files.put(fileKey(id, size), files[size])),
    );
    await inTransaction(ctx, async (tx) => {
      await tx.db.deleteFrom('fileRemovals').where('mediaId', '=', id).execute();
      await record(tx, id);
    });
  } catch (error) {
    ctx.background.run(() => removeFiles(ctx, id));
    throw error;
  }
  return id;
}

/** Does nothing unless the removal is queued. Gives false if storage failed; the next sweep tries again. */
async function removeFiles(ctx, mediaId) {
  const queued = (query) => query.where('mediaId', '=', mediaId);
  if (!(await queued(ctx.db.selectFrom('fileRemovals').select('mediaId')).executeTakeFirst())) return true;
  try {
    await Promise.all(SIZES.map((size) => ctx.files.remove(fileKey(mediaId, size))));
  } catch (err) {
    ctx.log.error({ err }, 'A file could not be removed');
    return false;
  }
  await queued(ctx.db.deleteFrom('fileRemovals')).execute();
  return true;
}

/** Removes the files whose rows have gone. Gives how many are still left. */
export async function removeDueFiles(ctx) {
  const due = await ctx.db
    .selectFrom('fileRemovals')
    .select('mediaId')
    .where('dueAt', '<=', ctx.now())
    .execute();
  let left = 0;
  for (const { mediaId } of due) if (!(await removeFiles(ctx, mediaId))) left += 1;
  return left;
}

/** Deletes media rows now, and their files once that has committed. */
export async function deleteMedia(ctx, ids) {
  await ctx.db
    .deleteFrom('media')
    .where(sql`id = any(${ids.filter(Boolean)})`)
    .execute();
  afterCommit(ctx, removeDueFiles);
}
