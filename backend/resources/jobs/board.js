import { istDate, LIMITS, snap } from '@cook/rules';
import { categoryNumber, traitMask } from '../search/columns.js';
import { readCursor, searchAround, writeCursor } from '../search/nearby.js';
import { jobsForPro, requireOwnProfile } from './views.js';

/** Up to `count` open jobs that the caller fits, nearest first, as `[id, mm]`. */
export function findJobs(ctx, profile, { category, radiusKm, date, cursor }, count) {
  const circle = { point: snap(ctx.user), radiusKm: radiusKm ?? profile.radiusKm, viewerId: ctx.user.id };
  return searchAround(ctx, 'find_jobs', circle, [
    profile.categories.filter((held) => !category || held === category).map(categoryNumber),
    profile.maxGuests ?? 0,
    traitMask({ menuTypes: profile.menuTypes }),
    istDate(ctx.now()),
    date,
    ...readCursor(cursor).slice(1),
    count,
  ]);
}

export async function boardPage(ctx, query) {
  const profile = await requireOwnProfile(ctx);
  const hits = await findJobs(ctx, profile, query, LIMITS.page + 1);
  const ids = hits.slice(0, LIMITS.page).map(([id]) => id);
  const jobs = await jobsForPro(ctx, ids, profile);
  return {
    items: ids.flatMap((id) => jobs.get(id) ?? []),
    nextCursor: hits.length > LIMITS.page ? writeCursor(0, hits[LIMITS.page - 1][1], ids.at(-1)) : null,
  };
}
