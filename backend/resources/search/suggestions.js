import {
  demandsOf,
  distanceKm,
  EARTH_RADIUS_KM,
  jobWindows,
  shownDistanceKm,
  snap,
  stepCount,
  suggestionReason,
  SUGGESTIONS,
  suggestionScore,
  wantedWeek,
  wantedWindows,
} from '@cook/rules';
import { wholeList } from '../../database/paging.js';
import { notFound } from '../../refusal.js';
import { chordMm, weekBits } from './columns.js';
import { searchListings } from './listings.js';

const { radiusKm, count, weights } = SUGGESTIONS;
const real = (number) => `${number}::float8`;
const DIAMETER_MM = 2 * EARTH_RADIUS_KM * 1e6;
const NEAR_PER_MM = real(weights.near / chordMm(radiusKm));
const PER_RATING = real(weights.rated / 50);

const SHARE = 'bit_count(week & wanted_week) / wanted_steps';
const SCORE = `${real(weights.near)} - ${real((weights.near * DIAMETER_MM) / (radiusKm * 1e6))} * asin(mm / ${real(DIAMETER_MM)})
  + ${PER_RATING} * rating + ${real(weights.free)} * ${SHARE} + ${real(weights.verified)} * verified::int`;

// How much of the best possible score someone can lose and still beat the last of the best so far.
// The margin covers the difference between a straight line and the ground.
const SPARE = `(best_score + to_beat / 1e12 + 1e-6)`;
const SPARE_HERE = `(${SPARE} - nearest * ${NEAR_PER_MM})`;

const BY_SCORE = {
  count,
  share: SHARE,
  order: { rank: `round((${SCORE}) * -1e12)`, worthLooking: `${SPARE} / ${NEAR_PER_MM}` },
  where: [
    `rating >= (50 - least(50, floor(${SPARE_HERE} / ${PER_RATING})))::int`,
    `verified >= (${SPARE_HERE} < ${real(weights.verified)})`,
  ],
};

/** The best professionals for a need: `{ point, windows, category, guests, menus }`. */
export async function bestFor(ctx, { point, windows, category, guests, menus = [] }) {
  const week = wantedWeek(windows);
  const hits = await searchListings(
    ctx,
    { point, radiusKm },
    { category, guests, traits: { menuTypes: menus } },
    {
      ...BY_SCORE,
      given: {
        wanted_week: ['varbit', weekBits(week)],
        wanted_steps: ['float8', stepCount(week) || 1],
        best_score: ['float8', week ? 1 : 1 - weights.free],
      },
    },
  );
  return hits.map(({ card, share }) => {
    const candidate = { ...card, overlapShare: share, distanceKm: distanceKm(point, card) };
    return Object.assign(card, {
      distanceKm: shownDistanceKm(point, card),
      score: Math.round(suggestionScore(candidate) * 1e6) / 1e6,
      reason: suggestionReason(candidate),
    });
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
