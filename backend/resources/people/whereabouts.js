// An offer has no place of its own, so a professional goes by where the hirer is.
import { shownDistanceKm, snap } from '@cook/rules';
import { sql } from 'kysely';
import { reachableBy } from './people.js';

/** Selects, for `presentWhereabouts`, the location of the user whose id is in the column `ref`. A block hides it. */
export const locationAt = (ctx, ref) => sql`(
  select json_build_object('lat', lat, 'lng', lng, 'locality', locality)
  from users where id = ${sql.ref(ref)} and ${reachableBy(ctx.user.id, ref)}
)`;

/** What a calling professional may know of a hirer's location. Both ends of the distance are grid points. */
export const presentWhereabouts = (ctx, location) =>
  ctx.user.role === 'pro' && location
    ? { locality: location.locality, distanceKm: shownDistanceKm(snap(ctx.user), location) }
    : null;
