import { conflict, forbidden, notFound } from '../../refusal.js';
import { roleOf } from '../auth/sessions.js';
import { announceThreads, suspendChats } from '../chat/conversations.js';
import { notify } from '../notifications/notifications.js';
import { lockCaller } from '../people/people.js';
import { refreshJobPoints } from '../search/job-points.js';
import { refreshListing } from '../search/listings.js';
import { logAction } from './log.js';

async function lockSubject(ctx, userId) {
  const user = (await lockCaller(ctx, userId)).get(userId);
  if (!user) throw notFound();
  return user;
}

async function setSuspension(ctx, userId, columns, type) {
  await ctx.db.updateTable('users').set(columns).where('id', '=', userId).execute();
  await refreshListing(ctx, userId);
  await refreshJobPoints(ctx, userId);
  await notify(ctx, { userId, type });
}

/** Hides someone and makes their chats read-only. Nothing is ended, so reinstating puts everything back. */
export async function suspend(ctx, userId, reason) {
  const user = await lockSubject(ctx, userId);
  if (roleOf(ctx, user) === 'moderator') throw forbidden();
  if (user.suspendedAt) throw conflict('already_suspended');
  await setSuspension(ctx, userId, { suspendedAt: ctx.now(), suspensionReason: reason }, 'account.suspended');
  // Their sockets close, but their tokens live on: they can still reach Support and delete the account.
  await suspendChats(ctx, userId);
  await logAction(ctx, 'suspended', userId, reason);
}

export async function reinstate(ctx, userId, reason) {
  const user = await lockSubject(ctx, userId);
  if (!user.suspendedAt) throw conflict('not_suspended');
  await setSuspension(ctx, userId, { suspendedAt: null, suspensionReason: null }, 'account.reinstated');
  await announceThreads(ctx, userId);
  await logAction(ctx, 'reinstated', userId, reason);
}
