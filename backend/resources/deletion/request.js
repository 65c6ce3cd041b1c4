// Asking for deletion, and taking that back.
import { OPEN_APPLICATION, purgeTime } from '@cook/rules';
import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { endApplications } from '../applications/ending.js';
import { endSessions } from '../auth/sessions.js';
import { announceThreads } from '../chat/conversations.js';
import { endHires } from '../hires/hires.js';
import { endJobs } from '../jobs/status.js';
import { noticeBacklog, notify } from '../notifications/notifications.js';
import { endOffers } from '../offers/offers.js';
import { blockedWith, lockUsers } from '../people/people.js';
import { removeReviewsBy } from '../reviews/reviews.js';
import { refreshListing } from '../search/listings.js';
import { withdrawPendingId } from '../verification/verification.js';

export async function previewDeletion(ctx) {
  const me = ctx.user.id;
  const eitherSide = sql`${me} in (hirer_id, pro_id)`;
  const { rows } = await sql`
    select
      (select count(*) from jobs where hirer_id = ${me} and status = 'open') as open_jobs,
      (select count(*) from applications where pro_id = ${me} and status = any(${OPEN_APPLICATION})) as open_applications,
      (select count(*) from offers where ${eitherSide} and status = 'open') as open_offers,
      (select count(*) from hires where ${eitherSide} and status = 'active') as active_hires,
      (select count(*) from hires where ${eitherSide}) as hires,
      (select count(*) from conversations where ${eitherSide} and last_position > 0) as chats,
      (select count(*) from media where owner_id = ${me} and kind <> 'id_doc') as photos,
      (select count(*) from reviews where hirer_id = ${me} and pro_id is not null) as reviews_written,
      (select count(*) from reviews where pro_id = ${me}) as reviews_received`.execute(ctx.db);
  return { ...rows[0], purgeAt: purgeTime(ctx.now()).toISOString() };
}

const updateUser = (ctx, userId, changes) =>
  ctx.db.updateTable('users').set(changes).where('id', '=', userId).execute();

async function endDealings(ctx, { id, role }) {
  const mine = sql`${sql.ref(`${role}Id`)} = ${id}`;
  const reason = 'account_closed';
  if (role === 'hirer') {
    const open = await ctx.db
      .selectFrom('jobs')
      .select('id')
      .where(mine)
      .where('status', '=', 'open')
      .execute();
    const jobIds = open.map((job) => job.id);
    await endJobs(ctx, id, jobIds, { reason });
  } else {
    await endApplications(ctx, mine, { by: role, reason });
    await ctx.db.deleteFrom('invitations').where(mine).execute();
  }
  await endOffers(ctx, mine, { status: role === 'hirer' ? 'withdrawn' : 'declined', by: role });
  await endHires(ctx, mine, { status: 'cancelled', by: role });
}

async function tellChatPartners(ctx, userId) {
  const { rows } = await sql`
    select partner from (
      select case hirer_id when ${userId} then pro_id else hirer_id end as partner
      from conversations where ${userId} in (hirer_id, pro_id) and last_position > 0
    ) threads where not ${blockedWith(userId, 'threads.partner')}`.execute(ctx.db);
  await notify(
    ctx,
    rows.map(({ partner }) => ({ userId: partner, type: 'person.left', actorId: userId })),
  );
}

async function hide(ctx, user) {
  await refreshListing(ctx, user.id);
  if (user.role) await endDealings(ctx, user);
  // An ID is too sensitive to wait for the purge.
  await withdrawPendingId(ctx, user.id);
  await announceThreads(ctx, user.id);
  await tellChatPartners(ctx, user.id);
}

/** A repeated POST is answered from these, and an earlier answer may hold the user's name or number. */
const forgetStoredReplies = (ctx, userId) =>
  sql`delete from idempotency_records where user_id = ${userId} or people @> array[${userId}::uuid]`.execute(
    ctx.db,
  );

/**
 * Hides an account and ends all that it has under way, in one transaction. Asking again never moves the
 * purge. Gives `{ purgeAt }`, or null if there is no such account.
 */
export const requestDeletion = (outer, userId, { removeReviews = false, at = outer.now() } = {}) =>
  inTransaction(outer, async (ctx) => {
    // Every write locks the people it concerns, so each either came before this or will find the user gone.
    const user = (await lockUsers(ctx, [userId])).get(userId);
    if (!user) return null;
    const requestedAt = user.deletionRequestedAt ?? at;
    await endSessions(ctx, userId);
    await updateUser(ctx, userId, { deletionRequestedAt: requestedAt, receiptFor: ctx.user?.tokenHash });
    if (!user.deletionRequestedAt) await hide(ctx, user);
    if (removeReviews) await removeReviewsBy(ctx, userId);
    await forgetStoredReplies(ctx, userId);
    if (!user.deletionRequestedAt || removeReviews) {
      await ctx.deletionLog.record(userId, { state: 'requested', removeReviews, at: requestedAt });
    }
    return { purgeAt: purgeTime(requestedAt).toISOString() };
  });

/** Brings back the account and its profile. What the request closed or cancelled stays so. */
export const restoreAccount = (outer, userId) =>
  inTransaction(outer, async (ctx) => {
    await lockUsers(ctx, [userId]);
    await updateUser(ctx, userId, { deletionRequestedAt: null, receiptFor: null });
    await refreshListing(ctx, userId);
    await noticeBacklog.clear(ctx);
    await ctx.db
      .deleteFrom('notifications')
      .where((eb) => eb.and({ actorId: userId, type: 'person.left' }))
      .execute();
    await announceThreads(ctx, userId);
    await ctx.deletionLog.record(userId, { state: 'restored', at: ctx.now() });
  });
