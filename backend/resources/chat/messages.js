import { CHAT } from '@cook/rules';
import { sql } from 'kysely';
import { badCursor } from '../../database/paging.js';
import { inTransaction } from '../../database/transaction.js';
import { conflict, invalid } from '../../refusal.js';
import { emit } from '../../services/realtime.js';
import { deleteMedia } from '../media/storage.js';
import { markReadFrom, notifyOnce } from '../notifications/notifications.js';
import { requireUnsentPicture } from './pictures.js';
import { lockThread, otherIn, requireThread, requireWritable, sideOf } from './threads.js';
import { presentMessage } from './views.js';

/** Puts a message at the end of a locked thread. Whoever writes has read what came before. */
async function appendMessage(ctx, thread, { clientId, text, mediaId }) {
  const senderId = ctx.user.id;
  const position = thread.lastPosition + 1;
  const readMark = `${sideOf(thread, senderId)}Read`;
  const row = await ctx.db
    .with('moved', (db) =>
      db
        .updateTable('conversations')
        .set({ seq: sql`default`, lastPosition: position, [readMark]: position })
        .where('id', '=', thread.id),
    )
    .insertInto('messages')
    .values({ conversationId: thread.id, position, senderId, clientId, text, mediaId, createdAt: ctx.now() })
    .returningAll()
    .executeTakeFirst();

  const message = presentMessage(row);
  const otherId = otherIn(thread, senderId);
  for (const userId of [otherId, senderId]) emit(ctx, userId, 'message.new', message);
  if (thread[readMark] < thread.lastPosition) await markReadFrom(ctx, 'message.new', otherId);
  await notifyOnce(ctx, {
    userId: otherId,
    type: 'message.new',
    actorId: senderId,
    conversationId: thread.id,
  });
  return message;
}

/** Resolves once the message is stored. A repeat of its client id gives the first one back. */
export const sendMessage = (outer, input) =>
  inTransaction(outer, async (ctx) => {
    const thread = await lockThread(ctx, input.conversationId);
    const earlier = await ctx.db
      .selectFrom('messages')
      .selectAll()
      .where((eb) => eb.and({ senderId: ctx.user.id, clientId: input.clientId }))
      .executeTakeFirst();
    if (earlier && earlier.conversationId !== thread.id) throw conflict('client_id_used');
    if (earlier) return presentMessage(earlier);

    requireWritable(thread);
    if (input.mediaId) await requireUnsentPicture(ctx, input.mediaId);
    return appendMessage(ctx, thread, input);
  });

async function startOfPage(messages, { after, before, cursor }) {
  if (cursor) {
    const [, direction, position] = /^(newer|older)-(\d{1,9})$/.exec(cursor) ?? [];
    if (!direction) throw badCursor();
    return { direction, position: Number(position) };
  }
  const direction = after ? 'newer' : 'older';
  if (!after && !before) return { direction };
  const { position } = await messages
    .where('id', '=', after ?? before)
    .executeTakeFirstOrThrow(() => invalid({ [after ? 'after' : 'before']: { code: 'unknown_message' } }));
  return { direction, position };
}

/** The newest messages first, or those `before` one; or, `after` one, those that followed it, oldest first. */
export async function listMessages(ctx, conversationId, query) {
  await requireThread(ctx, conversationId);
  const messages = ctx.db.selectFrom('messages').selectAll().where('conversationId', '=', conversationId);
  const { direction, position } = await startOfPage(messages, query);
  const newer = direction === 'newer';
  const rows = await messages
    .$if(position !== undefined, (rest) => rest.where('position', newer ? '>' : '<', position))
    .orderBy('position', newer ? 'asc' : 'desc')
    .limit(CHAT.page + 1)
    .execute();
  const items = rows.slice(0, CHAT.page).map(presentMessage);
  return { items, nextCursor: rows.length > CHAT.page ? `${direction}-${items.at(-1).position}` : null };
}

/** Erases a message's words and picture for both sides. It keeps its place in the thread. */
export async function removeMessage(ctx, id) {
  const message = await ctx.db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'conversationId')
    .select(['conversationId', 'mediaId', 'hirerId', 'proId'])
    .where('messages.id', '=', id)
    .executeTakeFirst();
  if (!message) return;
  const { conversationId, mediaId, hirerId, proId } = message;
  await ctx.db
    .updateTable('messages')
    .set({ text: null, removedAt: ctx.now() })
    .where('id', '=', id)
    .execute();
  if (mediaId) await deleteMedia(ctx, [mediaId]);
  for (const userId of [hirerId, proId]) emit(ctx, userId, 'conversation.updated', { conversationId });
}
