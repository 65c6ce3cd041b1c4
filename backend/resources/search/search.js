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
import { cuisineMask, searchWords, weekBits } from './columns.js';
import { searchListings } from './listings.js';
import { cursorAfter } from './nearby.js';

const CUISINE_WORDS = CUISINES.map((cuisine) => [
  cuisine,
  searchWords(cuisine.replaceAll('_', ' ')).join(''),
]);

/** What is typed finds names whose words start that way, and cuisines likewise. */
function givenText(typed) {
  const words = searchWords(typed);
  const named = CUISINE_WORDS.filter(
    ([, label]) => words.length && words.every((word) => label.includes(word)),
  );
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return {
    // When only punctuation was typed, an empty pattern matches no name.
    name_patterns: ['text[]', words.length ? patterns : ['']],
    named_cuisines: ['int8', cuisineMask(named.map(([cuisine]) => cuisine))],
  };
}

/** Someone farther away has to be strictly better, which nobody is once `best` has been reached. */
const orderBy = (rank, beats, best) => ({
  rank,
  beats,
  worthLooking: `case when to_beat > ${best} then max_mm else 0 end`,
});

const ORDERS = {
  rating: orderBy('-rating', 'rating > -to_beat::int', -50),
  experience: orderBy('-experience', 'experience > -to_beat::int', -LIMITS.experienceYears),
  rate: orderBy('rate', 'rate < to_beat::int', 1),
};

/** Up to `count` listed professionals who match a search query, as hits with a `card`. */
export function findPros(ctx, query, count) {
  const windows = searchWindows(query);
  const order = ORDERS[query.sort];
  const need = {
    category: searchCategory(query),
    guests: query.guestCount,
    traits: {
      hasRate: [query.withRate],
      menuTypes: menusNeeded(query.menuType),
      languages: [query.language],
      levels: [query.level],
      venueTypes: [query.venueType],
      workTypes: [query.workType],
      serviceStyles: [query.serviceStyle],
    },
  };
  return searchListings(ctx, { ...query, point: query }, need, {
    count,
    order,
    where: [
      order?.beats,
      'rating >= min_rating and verified >= verified_only and cuisines & all_cuisines = all_cuisines',
      query.q && '(cuisines & named_cuisines <> 0 or words like all (name_patterns))',
      windows.length && 'bit_count(week & any_window) > 0',
      windows.length > 1 &&
        'not exists (select from unnest(every_window) one where bit_count(week & one) = 0)',
    ],
    given: {
      // Tenths of a star. The slack stops 4.4 × 10 from rounding up to 45.
      min_rating: ['int2', Math.ceil((query.minRating ?? 0) * 10 - 1e-9)],
      verified_only: ['bool', Boolean(query.verifiedOnly)],
      all_cuisines: ['int8', cuisineMask(query.cuisine ? [query.cuisine] : [])],
      ...(query.q && givenText(query.q)),
      ...(windows.length && { any_window: ['varbit', weekBits(wantedWeek(windows))] }),
      ...(windows.length > 1 && { every_window: ['varbit[]', windows.map(weekBits)] }),
    },
  });
}

export async function searchPage(ctx, query) {
  const hits = await findPros(ctx, query, LIMITS.page + 1);
  return {
    items: hits
      .slice(0, LIMITS.page)
      .map(({ card }) => Object.assign(card, { distanceKm: shownDistanceKm(query, card) })),
    nextCursor: hits.length > LIMITS.page ? cursorAfter(hits[LIMITS.page - 1]) : null,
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
