import {
  CUISINES,
  LIMITS,
  menusNeeded,
  SEARCH_RADII_KM,
  searchCategory,
  searchWindows,
  shownDistanceKm,
  wantedWeek,
} from '@cook/rules';
import { categoryNumber, cuisineMask, searchWords, traitMask, weekBits } from './columns.js';
import { readCursor, searchAround, writeCursor } from './nearby.js';

const CUISINE_WORDS = CUISINES.map((cuisine) => [
  cuisine,
  searchWords(cuisine.replaceAll('_', ' ')).join(''),
]);

/** What is typed finds names whose words start that way, and cuisines likewise. */
function textFilter(typed) {
  if (!typed) return [null, 0];
  const words = searchWords(typed);
  // Only punctuation was typed. An empty pattern matches no name.
  if (!words.length) return [[''], 0];
  const named = CUISINE_WORDS.filter(([, label]) => words.every((word) => label.includes(word)));
  return [
    words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`),
    cuisineMask(named.map(([cuisine]) => cuisine)),
  ];
}

/** Up to `count` listed professionals who match a search query, as `[card, rank, mm]`. */
export function findPros(ctx, query, count) {
  const windows = searchWindows(query);
  return searchAround(ctx, 'find_pros', { point: query, radiusKm: query.radiusKm, viewerId: ctx.user?.id }, [
    categoryNumber(searchCategory(query)),
    cuisineMask(query.cuisine ? [query.cuisine] : []),
    traitMask({
      verified: [query.verifiedOnly],
      hasRate: [query.withRate],
      menuTypes: menusNeeded(query.menuType),
      languages: [query.language],
      levels: [query.level],
      venueTypes: [query.venueType],
      workTypes: [query.workType],
      serviceStyles: [query.serviceStyle],
    }),
    query.guestCount ?? 0,
    // Tenths of a star. The slack stops 4.4 × 10 from rounding up to 45.
    Math.ceil((query.minRating ?? 0) * 10 - 1e-9),
    windows.length ? weekBits(wantedWeek(windows)) : null,
    windows.length > 1 ? windows.map(weekBits) : null,
    ...textFilter(query.q),
    query.sort ?? 'distance',
    ...readCursor(query.cursor),
    count,
  ]);
}

export async function searchPage(ctx, query) {
  const hits = await findPros(ctx, query, LIMITS.page + 1);
  const [last, rank, mm] = hits[LIMITS.page - 1] ?? [];
  return {
    items: hits
      .slice(0, LIMITS.page)
      .map(([card]) => ({ ...card, distanceKm: shownDistanceKm(query, card) })),
    nextCursor: hits.length > LIMITS.page ? writeCursor(rank, mm, last.id) : null,
  };
}

// Filters that go together. Category and guests are the need itself, so they are never offered up.
const DROPPABLE = [
  ['weekday', 'weekdays', 'date', 'from', 'to', 'meals'],
  ...['q', 'cuisine', 'language', 'menuType', 'minRating', 'verifiedOnly'].map((filter) => [filter]),
  ...['venueType', 'level', 'workType', 'serviceStyle'].map((filter) => [filter]),
];

/** What a wider radius, or one filter less, would find. */
export async function searchHelp(ctx, query) {
  async function tally(changes) {
    const { length } = await findPros(
      ctx,
      { ...query, ...changes, cursor: null, sort: null },
      LIMITS.page + 1,
    );
    return { count: Math.min(length, LIMITS.page), more: length > LIMITS.page };
  }

  let widen = null;
  for (const radiusKm of SEARCH_RADII_KM.filter((km) => km > query.radiusKm)) {
    const found = await tally({ radiusKm });
    if (!found.count) continue;
    widen = { radiusKm, ...found };
    break;
  }

  const drop = [];
  for (const group of DROPPABLE) {
    const filters = group.filter((filter) => query[filter] != null && query[filter] !== false);
    const found =
      filters.length && (await tally(Object.fromEntries(filters.map((filter) => [filter, null]))));
    if (found.count) drop.push({ filters, ...found });
  }
  return { widen, drop: drop.sort((a, b) => b.count - a.count) };
}
