// An offer has no place of its own, so a professional goes by where the hirer is.
import { shownDistanceKm, snap } from '@cook/rules';
import { sql } from 'kysely';

/** Selects, for `presentWhereabouts`, the location of the user whose id is in the column `ref`. */
export const locationAt = (ref) => sql`(
  select json_build_object('lat', lat, 'lng', lng, 'locality', locality)
  from users where id = ${sql.ref(ref)} and status <> 'deleted'
)`;

/** What a calling professional may know of a hirer's location. Both ends of the distance are grid points. */
export const presentWhereabouts = (ctx, location) =>
  ctx.user.role === 'pro' && location
    ? { locality: location.locality, distanceKm: shownDistanceKm(snap(ctx.user), location) }
    : null;
