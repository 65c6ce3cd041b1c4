import { CHAT, daysAfter } from '@cook/rules';
import { sql } from 'kysely';
import { countOf } from '../../database/paging.js';
import { forbidden, notFound, Refusal } from '../../refusal.js';
import { emit, emitEach, publish } from '../../services/realtime.js';
import { endCalls, involving } from '../calls/calls.js';
import { markReadFrom } from '../notifications/notifications.js';
import { lockCaller, lockPair } from '../people/people.js';
import { requireVisiblePro } from '../profiles/pros.js';
import { includes, lockThread, otherIn, requireThread, requireWritable, sideOf } from './threads.js';
import { readConversation } from './views.js';

/** A professional may write first only to a hirer with whom something is already afoot. */
async function requireDealing(ctx, { hirerId, proId }) {
  const { rows } = await sql`
    select from applications join jobs on jobs.id = job_id where pro_id = ${proId} and hirer_id = ${hirerId}
    union all select from invitations join jobs on jobs.id = job_id where pro_id = ${proId} and hirer_id = ${hirerId}
    union all select from offers where pro_id = ${proId} and hirer_id = ${hirerId}
    limit 1`.execute(ctx.db);
  if (!rows.length) throw forbidden('chat_not_yet');
}

async function startThread(ctx, pair, otherId) {
  const { id: userId, role } = ctx.user;
  await lockPair(ctx, otherId);
  await (role === 'hirer' ? requireVisiblePro(ctx, otherId) : requireDealing(ctx, pair));

  const startedToday = ctx.db
    .selectFrom('conversations')
    .where(includes(userId))
    .where('openedBy', '=', role)
    .where('createdAt', '>', daysAfter(ctx.now(), -1));
  if ((await countOf(startedToday)) >= CHAT.newThreadsADay)
    throw new Refusal(429, 'too_many_chats', { max: CHAT.newThreadsADay });

  return ctx.db
    .insertInto('conversations')
    .values({ ...pair, openedBy: role, createdAt: ctx.now() })
    .returning('id')
    .executeTakeFirst();
}

/** Gives the pair's one thread, and starts it if there is none. */
export async function openConversation(ctx, otherId) {
  const { id: userId, role } = ctx.user;
  const other = (await lockCaller(ctx, otherId)).get(otherId);
  if (!other || other.status === 'deleted') throw notFound();

  const pair = role === 'hirer' ? { hirerId: userId, proId: otherId } : { hirerId: otherId, proId: userId };
  const existing = await ctx.db
    .selectFrom('conversations')
    .select('id')
    .where((eb) => eb.and(pair))
    .executeTakeFirst();
  return readConversation(ctx, (existing ?? (await startThread(ctx, pair, otherId))).id);
}

export async function markThreadRead(ctx, id, position) {
  const thread = await lockThread(ctx, id);
  const mark = `${sideOf(thread, ctx.user.id)}Read`;
  const readTo = Math.min(position, thread.lastPosition);
  if (readTo <= thread[mark]) return;
  await ctx.db.updateTable('conversations').set(mark, readTo).where('id', '=', id).execute();
  if (readTo === thread.lastPosition) await markReadFrom(ctx, 'message.new', otherIn(thread, ctx.user.id));
  emit(ctx, ctx.user.id, 'conversation.read', { conversationId: id, position: readTo });
}

export async function tellOfTyping(ctx, conversationId) {
  const thread = requireWritable(await requireThread(ctx, conversationId));
  await publish(ctx, otherIn(thread, ctx.user.id), 'typing', { conversationId, userId: ctx.user.id });
}

/**
 * For a change in who can be reached: a suspension, a deletion, a block, or the end of one. It ends the user's
 * call and refreshes their threads on both sides; with `otherId`, only those with that person.
 */
export async function announceThreads(ctx, userId, otherId = userId) {
  await endCalls(ctx, sql`${involving(userId)} and ${involving(otherId)}`, 'dropped');
  const threads = await ctx.db
    .selectFrom('conversations')
    .select(['id', 'hirerId', 'proId'])
    .where(includes(userId))
    .where(includes(otherId))
    .execute();
  const updatesOf = ({ id, hirerId, proId }) =>
    [hirerId, proId].map((person) => [person, 'conversation.updated', { conversationId: id }]);
  emitEach(ctx, threads.flatMap(updatesOf));
}

/** The user's sockets close on this event. They may connect again, to hear from Support. */
export async function suspendChats(ctx, userId) {
  await announceThreads(ctx, userId);
  emit(ctx, userId, 'account.suspended', {});
}
