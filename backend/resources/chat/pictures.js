import { daysAfter } from '@cook/rules';
import { sql } from 'kysely';
import { afterCommit } from '../../database/transaction.js';
import { invalid } from '../../refusal.js';
import { removeDueFiles } from '../media/storage.js';
import { includes } from './threads.js';

const isUnsent = sql`kind = 'chat' and not exists (select from messages where media_id = media.id)`;

/** A chat picture is for its owner and, once sent, for the other person in that thread. */
export async function isInChatWith(ctx, media) {
  if (!ctx.user) return false;
  if (ctx.user.id === media.ownerId) return true;
  const message = await ctx.db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select('messages.id')
    .where('mediaId', '=', media.id)
    .where(includes(ctx.user.id))
    .executeTakeFirst();
  return Boolean(message);
}

export const requireUnsentPicture = (ctx, id) =>
  ctx.db
    .selectFrom('media')
    .select('id')
    .where((eb) => eb.and({ id, ownerId: ctx.user.id }))
    .where(isUnsent)
    .executeTakeFirstOrThrow(() => invalid({ mediaId: { code: 'picture_gone' } }));

export async function removeUnsentPictures(ctx) {
  await ctx.db
    .deleteFrom('media')
    .where(isUnsent)
    .where('createdAt', '<', daysAfter(ctx.now(), -1))
    .execute();
  afterCommit(ctx, removeDueFiles);
}
