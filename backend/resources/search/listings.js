import {
  defaultUnit,
  RATE_FIELDS,
  rateRank,
  LEVELS,
  proCard,
  rateFor,
  SERVICE_STYLES,
  VENUE_TYPES,
  weekOf,
  WORK_TYPES,
} from '@cook/rules';
import { sql } from 'kysely';
import { presentPro, selectPros } from '../profiles/cards.js';
import {
  categoryNumber,
  chordMm,
  cuisineMask,
  pointColumns,
  searchWords,
  traitMask,
  weekBits,
} from './columns.js';

// Keeps a row within what an index entry can hold.
const WORDS_LENGTH = 120;

// A professional who names no venue, hours or service is taken to be open to all.
const orAll = (chosen, all) => (chosen.length ? chosen : all);

/** The rows of `listings` and `listing_points` for a row of `selectPros`. */
export function listingRows(pro) {
  const card = proCard.parse(presentPro(pro));
  const common = {
    proId: card.id,
    ...pointColumns(card),
    reachMm: chordMm(pro.radiusKm),
    cuisines: cuisineMask(pro.cuisines),
    traits: traitMask({
      verified: [card.verified],
      menuTypes: pro.menuTypes,
      languages: pro.languages,
      levels: LEVELS.slice(0, LEVELS.indexOf(pro.level) + 1),
      venueTypes: orAll(pro.venueTypes, VENUE_TYPES),
      workTypes: orAll(pro.workTypes, WORK_TYPES),
      serviceStyles: orAll(pro.serviceStyles, SERVICE_STYLES),
    }),
    rating: Math.round(card.ratingAvg * 10),
    experience: pro.experienceYears,
    maxGuests: pro.maxGuests ?? 0,
    week: weekBits(weekOf(pro.availability)),
    words: [...searchWords(pro.name).join('')].slice(0, WORDS_LENGTH).join(''),
  };
  return {
    listing: { proId: card.id, card },
    points: [null, ...pro.categories].map((category) => ({
      ...common,
      category: categoryNumber(category),
      rate: rateRank(rateFor(pro, category)),
      traits:
        common.traits |
        traitMask({ hasRate: [category && Boolean(pro[RATE_FIELDS[defaultUnit(category)]])] }),
    })),
  };
}

// Keeps an insert under PostgreSQL's limit on parameters.
const BATCH = 500;

/** Rewrites what search knows of these users. Call it, with them locked, after any change that a card could show. */
export async function refreshListings(ctx, userIds) {
  await ctx.db
    .deleteFrom('listings')
    .where(sql`pro_id = any(${userIds})`)
    .execute();
  const pros = await selectPros(ctx)
    .where(sql`users.id = any(${userIds})`)
    .where(sql`status = 'active' and visible and num_nulls(name, locality, terms_accepted_at) = 0`)
    .execute();
  for (let first = 0; first < pros.length; first += BATCH) {
    const rows = pros.slice(first, first + BATCH).map(listingRows);
    await ctx.db
      .insertInto('listings')
      .values(rows.map(({ listing }) => listing))
      .execute();
    await ctx.db
      .insertInto('listingPoints')
      .values(rows.flatMap(({ points }) => points))
      .execute();
  }
}

export const refreshListing = (ctx, userId) => refreshListings(ctx, [userId]);
