// Who is in a thread, and whether they may write in it.
import { sql } from 'kysely';
import { forbidden, notFound } from '../../refusal.js';
import { lockUsers, reachableBy } from '../people/people.js';

export const includes = (userId) => sql`${userId}::uuid in (conversations.hirer_id, conversations.pro_id)`;

export const sideOf = (thread, userId) => (thread.hirerId === userId ? 'hirer' : 'pro');

export const otherIn = (thread, userId) => (thread.hirerId === userId ? thread.proId : thread.hirerId);

/** The caller's threads. One is read-only once either person is suspended or deleted, or has blocked the other. */
export function selectOwnThreads(ctx) {
  const reachable = (column) => reachableBy(ctx.user.id, `conversations.${column}`);
  return ctx.db
    .selectFrom('conversations')
    .selectAll('conversations')
    .select(sql`not (${reachable('hirerId')} and ${reachable('proId')})`.as('readOnly'))
    .where(includes(ctx.user.id));
}

export const requireThread = (ctx, id) =>
  selectOwnThreads(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);

/** Locks a thread's two people, and gives the thread as it then stands. */
export async function lockThread(ctx, id) {
  const { hirerId, proId } = await ctx.db
    .selectFrom('conversations')
    .select(['hirerId', 'proId'])
    .where('id', '=', id)
    .where(includes(ctx.user.id))
    .executeTakeFirstOrThrow(notFound);
  await lockUsers(ctx, [hirerId, proId]);
  return requireThread(ctx, id);
}

export function requireWritable(thread) {
  if (thread.readOnly) throw forbidden('read_only');
  return thread;
}
