import { canEditReview, REVIEW_EDIT_DAYS } from '@cook/rules';
import { sql } from 'kysely';
import { createBacklog } from '../../database/backlog.js';
import { newestFirst } from '../../database/paging.js';
import { conflict, notFound } from '../../refusal.js';
import { lockHire } from '../hires/hires.js';
import { notify } from '../notifications/notifications.js';
import { lockUsers, personAt, presentPerson } from '../people/people.js';
import { requireVisiblePro } from '../profiles/pros.js';
import { refreshRatings } from '../search/ratings.js';

const selectReviews = (ctx) =>
  ctx.db.selectFrom('reviews').selectAll().select(personAt('reviews.hirerId').as('author'));

function present(review) {
  const { name, businessName, former } = presentPerson(review.author);
  return { ...review, authorName: businessName ?? name, former };
}

const reviewOfHire = (ctx, hireId) =>
  selectReviews(ctx).where('hireId', '=', hireId).executeTakeFirstOrThrow(notFound);

export async function listReviews(ctx, proId, page) {
  await requireVisiblePro(ctx, proId);
  return newestFirst(selectReviews(ctx).where('proId', '=', proId), 'seq', page, present);
}

/** Recounts the ratings of these professionals, who must be locked, from their reviews. */
async function recountRatings(ctx, proIds) {
  const { rows } = await sql`
    update profiles set (rating_stars, rating_count) =
      (select coalesce(sum(stars), 0), count(*) from reviews where pro_id = profiles.user_id)
    where user_id = any(${proIds}) returning user_id, rating_stars, rating_count`.execute(ctx.db);
  await refreshRatings(ctx, rows);
}

export const ratingBacklog = createBacklog('ratings', {
  slice: 100,
  personOf: (proId) => proId,
  async work(ctx, proIds) {
    await lockUsers(ctx, proIds);
    await recountRatings(ctx, proIds);
  },
});

/** Removes every review that a locked hirer wrote. */
export async function removeReviewsBy(ctx, hirerId) {
  const { rows } = await sql`
    with removed as (delete from reviews where hirer_id = ${hirerId} returning pro_id)
    select distinct pro_id from removed where pro_id is not null`.execute(ctx.db);
  await ratingBacklog.add(
    ctx,
    rows.map(({ proId }) => proId),
  );
}

/** A block or a suspension does not shield a professional from a review; only their deletion does. */
async function lockReviewable(ctx, hireId) {
  const hire = await lockHire(ctx, hireId);
  const pro = await ctx.db
    .selectFrom('users')
    .select('status')
    .where('id', '=', hire.proId)
    .executeTakeFirst();
  if (!pro || pro.status === 'deleted') throw notFound();
  return hire;
}

export async function writeReview(ctx, hireId, input) {
  const { status, reviewed, hirerId, proId } = await lockReviewable(ctx, hireId);
  if (status !== 'completed') throw conflict('review_too_early');
  if (reviewed) throw conflict('already_reviewed');
  await ctx.db.updateTable('hires').set({ reviewed: true }).where('id', '=', hireId).execute();
  await ctx.db
    .insertInto('reviews')
    .values({ ...input, hireId, hirerId, proId, createdAt: ctx.now() })
    .execute();
  await recountRatings(ctx, [proId]);
  await notify(ctx, { userId: proId, type: 'review.new', actorId: hirerId, hireId });
  return present(await reviewOfHire(ctx, hireId));
}

export async function editReview(ctx, hireId, input) {
  const { proId } = await lockReviewable(ctx, hireId);
  const review = await reviewOfHire(ctx, hireId);
  if (!canEditReview(review, ctx.now())) throw conflict('review_locked', { days: REVIEW_EDIT_DAYS });
  await ctx.db.updateTable('reviews').set(input).where('id', '=', review.id).execute();
  await recountRatings(ctx, [proId]);
  return present({ ...review, ...input });
}

/** Removes a review whose professional is locked. */
export async function removeReview(ctx, { id, proId }) {
  await ctx.db.deleteFrom('reviews').where('id', '=', id).execute();
  await recountRatings(ctx, [proId]);
}

export async function deleteOwnReview(ctx, hireId) {
  await lockHire(ctx, hireId);
  await removeReview(ctx, await reviewOfHire(ctx, hireId));
}
