import { eraseRows, finishErasures } from '../resources/deletion/purge.js';
import { requestDeletion, restoreAccount } from '../resources/deletion/request.js';
import { deletionKey } from '../services/deletion-log.js';

/** The latest entry for each account, across copies of the deletion log. */
async function latestEntries(stores) {
  const entries = new Map();
  for (const store of stores) {
    for await (const key of store.keys()) {
      const entry = JSON.parse(await store.get(key));
      if (!entries.has(key) || entry.at > entries.get(key).at) entries.set(key, entry);
    }
  }
  return entries;
}

async function replay(ctx, user, { state, removeReviews, at }) {
  // The backup may hold a request that was taken back since, and perhaps made anew.
  if (user.deletionRequestedAt && user.deletionRequestedAt !== at) await restoreAccount(ctx, user.id);
  if (state === 'restored') return;
  await requestDeletion(ctx, user.id, { removeReviews, at: new Date(at) });
  if (state === 'erased') await eraseRows(ctx, user.id);
}

/** Brings a restored database up to date with the deletions made since. Gives how many accounts it touched. */
export async function replayDeletions(ctx, otherStore) {
  const { store } = ctx.deletionLog;
  const entries = await latestEntries([store, otherStore]);
  // This installation's log must know them all, in case the same backup is restored again.
  for (const [key, entry] of entries) await store.put(key, Buffer.from(JSON.stringify(entry)));

  const replaying = { ...ctx, deletionLog: { record: async () => {} } };
  const users = await ctx.db.selectFrom('users').select(['id', 'deletionRequestedAt']).execute();
  const affected = users.filter(({ id }) => entries.has(deletionKey(id)));
  for (const user of affected) await replay(replaying, user, entries.get(deletionKey(user.id)));
  await finishErasures(replaying);
  return affected.length;
}
