import {
  defaultUnit,
  RATE_FIELDS,
  rateRank,
  LEVELS,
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
  packCard,
  pointColumns,
  searchWords,
  traitMask,
  unpackCard,
  weekBits,
} from './columns.js';
import { searchAround } from './nearby.js';

// Keeps a row within what an index entry can hold, however many marks are piled on its letters.
const shortened = (text) => [...text].slice(0, 150).join('');

// A professional who names no venue, hours or service is taken to be open to all.
const orAll = (chosen, all) => (chosen.length ? chosen : all);

/** The rows of `listings` for a row of `selectPros`. */
export function listingRows(pro) {
  const card = presentPro(pro);
  const common = {
    proId: card.id,
    ...pointColumns(card),
    reachMm: chordMm(pro.radiusKm),
    cuisines: cuisineMask(pro.cuisines),
    traits: traitMask({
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
    verified: card.verified,
    week: weekBits(weekOf(pro.availability)),
    words: shortened(searchWords(pro.name).join('')),
    card: packCard({ ...card, name: shortened(pro.name), locality: shortened(pro.locality) }),
  };
  return [null, ...pro.categories].map((category) => ({
    ...common,
    category: categoryNumber(category),
    rate: rateRank(rateFor(pro, category)),
    traits:
      common.traits | traitMask({ hasRate: [category && Boolean(pro[RATE_FIELDS[defaultUnit(category)]])] }),
  }));
}

/** Rewrites what search knows of a user. Call it, with them locked, after any change that a card could show. */
export async function refreshListing(ctx, userId) {
  await ctx.db.deleteFrom('listings').where('proId', '=', userId).execute();
  const pro = await selectPros(ctx)
    .where('users.id', '=', userId)
    .where(sql`status = 'active' and visible and num_nulls(name, locality, terms_accepted_at) = 0`)
    .executeTakeFirst();
  if (pro) await ctx.db.insertInto('listings').values(listingRows(pro)).execute();
}

/** `searchAround` among the listed professionals who fit a need, and within whose own reach the point is. */
export async function searchListings(ctx, circle, { category, guests, traits }, search) {
  const hits = await searchAround(ctx, circle, {
    ...search,
    table: 'listings',
    id: 'pro_id',
    owner: 'pro_id',
    card: 'card',
    reach: 'reach_mm',
    where: [
      'category = in_category and reach_mm >= nearest and max_guests >= min_guests and traits & all_traits = all_traits',
      ...search.where,
    ],
    given: {
      in_category: ['int2', categoryNumber(category)],
      min_guests: ['int2', guests ?? 0],
      all_traits: ['int8', traitMask(traits)],
      ...search.given,
    },
  });
  for (const hit of hits) hit.card = unpackCard(hit.id, hit.card);
  return hits;
}
