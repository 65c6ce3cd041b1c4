import { ratingAverage } from '@cook/rules';
import { sql } from 'kysely';

/**
 * Puts the ratings of these locked profiles into what search reads. Someone who removes all their reviews
 * changes hundreds at once, and this is several times quicker than rewriting each listing.
 */
export async function refreshRatings(ctx, profiles) {
  const ratings = profiles.map(({ userId, ratingStars, ratingCount }) => ({
    id: userId,
    average: ratingAverage(ratingStars, ratingCount),
    count: ratingCount,
  }));
  await sql`
    with fresh as (
      select * from json_to_recordset(${JSON.stringify(ratings)}) as (id uuid, average numeric, count int)
    ), cards as (
      update listings set card = (card::jsonb || jsonb_build_object('ratingAvg', average, 'ratingCount', count))::json
      from fresh where pro_id = fresh.id
    )
    update listing_points set rating = average * 10 from fresh where pro_id = fresh.id and rating <> average * 10`.execute(
    ctx.db,
  );
}
