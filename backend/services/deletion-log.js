import { createHash } from 'node:crypto';
import path from 'node:path';
import { diskFiles, s3Files } from './files.js';

export const deletionKey = (userId) => createHash('sha256').update(userId).digest('hex');
export const deletionsBeside = (backupDir) => diskFiles(path.join(backupDir, 'deletions'));

/**
 * Remembers, outside the database, which accounts were deleted, so that restoring an older backup can
 * delete them again. An entry is named by a hash of the account's id, and says nothing of the person.
 */
export function createDeletionLog(config) {
  const store = config.s3 ? s3Files(config.s3, 'deletions/') : deletionsBeside(config.backupDir);
  return {
    store,
    /** `state` is 'requested', 'restored' or 'erased'. Call it before the change is committed. */
    record: (userId, { state, removeReviews = false, at = new Date() }) =>
      store.put(deletionKey(userId), Buffer.from(JSON.stringify({ state, removeReviews, at }))),
  };
}
