import { ratingAverage } from '@cook/rules';
import { sql } from 'kysely';
import { CARD_FIELDS } from './columns.js';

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
  const place = (name) => sql.lit(`{${CARD_FIELDS.indexOf(name)}}`);
  await sql`
    update listings set rating = average * 10,
      card = jsonb_set(jsonb_set(card::jsonb, ${place('ratingAvg')}, to_jsonb(average)), ${place('ratingCount')}, to_jsonb(count))
    from json_to_recordset(${JSON.stringify(ratings)}) as fresh (id uuid, average numeric, count int)
    where pro_id = fresh.id`.execute(ctx.db);
}
