import {
  demandsOf,
  distanceKm,
  jobWindows,
  shownDistanceKm,
  snap,
  suggestionReason,
  SUGGESTIONS,
  suggestionScore,
  wantedWeek,
  wantedWindows,
} from '@cook/rules';
import { wholeList } from '../../database/paging.js';
import { notFound } from '../../refusal.js';
import { categoryNumber, traitMask, weekBits } from './columns.js';
import { searchAround } from './nearby.js';

/** The best professionals for a need: `{ point, windows, category, guests, menus }`. */
export async function bestFor(ctx, { point, windows, category, guests = 0, menus = [] }) {
  const { radiusKm, count, weights } = SUGGESTIONS;
  const hits = await searchAround(ctx, 'suggest_pros', { point, radiusKm, viewerId: ctx.user?.id }, [
    categoryNumber(category),
    traitMask({ menuTypes: menus }),
    guests,
    weekBits(wantedWeek(windows)),
    count,
    ...[weights.near, weights.rated, weights.free, weights.verified],
  ]);
  return hits.map(([card, overlapShare]) => {
    const candidate = { ...card, overlapShare, distanceKm: distanceKm(point, card) };
    return {
      ...card,
      distanceKm: shownDistanceKm(point, card),
      score: Math.round(suggestionScore(candidate) * 1e6) / 1e6,
      reason: suggestionReason(candidate),
    };
  });
}

async function ownNeed(ctx) {
  const { preferences } = await ctx.db
    .selectFrom('users')
    .select('preferences')
    .where('id', '=', ctx.user.id)
    .executeTakeFirstOrThrow(notFound);
  return { point: ctx.user, category: preferences?.category, windows: wantedWindows(preferences ?? {}) };
}

/** For the given job, else the newest open one, else the hirer's location and preferences. */
export async function suggest(ctx, jobId) {
  const job = await ctx.db
    .selectFrom('jobs')
    .selectAll()
    .where('hirerId', '=', ctx.user.id)
    .where((eb) => (jobId ? eb.and({ id: jobId, deletedAt: null }) : eb('status', '=', 'open')))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (jobId && !job) throw notFound();
  const need = job ? { point: snap(job), windows: jobWindows(job), ...demandsOf(job) } : await ownNeed(ctx);
  return { ...wholeList(await bestFor(ctx, need)), jobId: job?.id ?? null, category: need.category ?? null };
}
