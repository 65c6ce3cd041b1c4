import { istDate, LIMITS, snap } from '@cook/rules';
import { requireOwnProfile } from '../profiles/own-profile.js';
import { categoryNumber, traitMask } from '../search/columns.js';
import { cursorAfter, searchAround } from '../search/nearby.js';
import { jobsForPro } from './views.js';

/** Up to `count` open jobs that the caller fits, nearest first, as hits. */
export function findJobs(ctx, profile, { category, radiusKm, date, cursor }, count) {
  const circle = { point: snap(ctx.user), radiusKm: radiusKm ?? profile.radiusKm, cursor };
  const categories = profile.categories.filter((held) => !category || held === category);
  return searchAround(ctx, circle, {
    count,
    table: 'job_points',
    id: 'job_id',
    owner: 'hirer_id',
    where: [
      'category = any (in_categories) and guests <= max_guests and menus & cooked_menus = menus and last_day >= today',
      date &&
        'on_day between first_day and last_day and weekdays & (1 << extract(dow from on_day)::int) <> 0',
    ],
    given: {
      in_categories: ['int2[]', categories.map(categoryNumber)],
      max_guests: ['int2', profile.maxGuests ?? 0],
      cooked_menus: ['int4', traitMask({ menuTypes: profile.menuTypes })],
      today: ['date', istDate(ctx.now())],
      on_day: ['date', date],
    },
  });
}

export async function boardPage(ctx, query) {
  const profile = await requireOwnProfile(ctx);
  const hits = await findJobs(ctx, profile, query, LIMITS.page + 1);
  const ids = hits.slice(0, LIMITS.page).map(({ id }) => id);
  const jobs = await jobsForPro(ctx, ids, profile);
  return {
    items: ids.flatMap((id) => jobs.get(id) ?? []),
    nextCursor: hits.length > LIMITS.page ? cursorAfter(hits[LIMITS.page - 1]) : null,
  };
}
