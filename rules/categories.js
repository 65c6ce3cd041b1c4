import { readNumber } from './typed.js';

/** The profile field that holds the rate for each unit. */
export const RATE_FIELDS = { month: 'rateMonthly', day: 'rateDaily', plate: 'ratePerPlate' };

/**
 * All that differs between the four categories. Forms, cards, checks and docs read this table.
 *
 * - `need`: what an unsure hirer says they want. `guests`: the range an event must fall in.
 * - `units`: what a budget or quote may be counted in; the first is the default and the rate shown.
 * - `asks`: the search filters put up front when its tile is tapped. `filters`: all of its own filters.
 */
export const CATEGORIES = {
  chef: {
    need: 'business',
    guests: null,
    recurring: true,
    units: ['month', 'day'],
    jobDetails: ['venueType', 'level'],
    profileDetails: ['venueTypes', 'level'],
    asks: ['venueType', 'level'],
    filters: ['venueType', 'level'],
    compareRows: ['level', 'venueTypes'],
  },
  house_cook: {
    need: 'daily',
    guests: null,
    recurring: true,
    units: ['month', 'day'],
    jobDetails: ['workType', 'meals', 'householdSize'],
    profileDetails: ['workTypes'],
    asks: ['workType', 'meals', 'weekdays', 'menuType'],
    filters: ['workType', 'meals'],
    compareRows: ['workTypes', 'menuTypes'],
  },
  party_cook: {
    need: 'event',
    guests: { min: 1, max: 50 },
    recurring: false,
    units: ['day', 'plate'],
    jobDetails: ['occasion'],
    profileDetails: [],
    asks: ['guestCount', 'menuType', 'date'],
    filters: ['guestCount', 'date'],
    compareRows: ['menuTypes'],
  },
  catering: {
    need: 'event',
    guests: { min: 51, max: 2000 },
    recurring: false,
    units: ['plate'],
    jobDetails: ['occasion', 'serviceStyle'],
    profileDetails: ['serviceStyles', 'fssai'],
    asks: ['guestCount', 'menuType', 'date'],
    filters: ['guestCount', 'date', 'serviceStyle'],
    compareRows: ['estimate', 'menuTypes', 'serviceStyles'],
  },
};

export const CATEGORY_IDS = Object.keys(CATEGORIES);

export const isEvent = (category) => Boolean(CATEGORIES[category]?.guests);

const EVENTS = CATEGORY_IDS.filter(isEvent);

/** The guest counts that some category serves. */
export const ANY_GUESTS = {
  min: CATEGORIES[EVENTS[0]].guests.min,
  max: CATEGORIES[EVENTS.at(-1)].guests.max,
};

const holds = ({ min, max }, count) => Number.isInteger(count) && count >= min && count <= max;

export const categoryForGuests = (count) => EVENTS.find((id) => holds(CATEGORIES[id].guests, count)) ?? null;

export const categoryForNeed = (need, guests) =>
  need === 'event' ? categoryForGuests(guests) : CATEGORY_IDS.find((id) => CATEGORIES[id].need === need);

function countProblem(range, typed, codeFor) {
  const count = readNumber(typed);
  if (!range || holds(range, count)) return null;
  if (count === null) return { code: 'guests_required' };
  if (!Number.isInteger(count)) return { code: 'guests_whole' };
  const suggestedCategory = categoryForGuests(count);
  if (!suggestedCategory) return { code: 'guests_range', params: ANY_GUESTS };
  return { code: codeFor(suggestedCategory), params: { ...range, guests: count, suggestedCategory } };
}

/** Why `typed` is no guest count for the category, or null. `params.suggestedCategory` names one it suits. */
export const guestProblem = (category, typed) =>
  countProblem(CATEGORIES[category]?.guests, typed, (other) => `guests_need_${other}`);

/** The range for a professional's `maxGuests`: that of their largest event category, or null with none. */
export const maxGuestsRange = (categories) =>
  CATEGORIES[EVENTS.findLast((id) => categories.includes(id))]?.guests ?? null;

export const maxGuestsProblem = (categories, typed) =>
  countProblem(maxGuestsRange(categories), typed, (other) => `max_guests_suit_${other}`);

/** Every entry that the given categories list under `column`, once each. */
export const listedBy = (categories, column) => [
  ...new Set(categories.flatMap((id) => CATEGORIES[id]?.[column] ?? [])),
];

/** The entries of `column` that only other categories list: what a form must drop. */
export function foreignTo(categories, column) {
  const own = listedBy(categories, column);
  return listedBy(CATEGORY_IDS, column).filter((entry) => !own.includes(entry));
}

export const defaultUnit = (category) => CATEGORIES[category].units[0];

export const unitFits = (category, unit) => CATEGORIES[category].units.includes(unit);

/** The rate to show for a professional, as `{ amount, unit }` or null: the category's, or their first one. */
export function rateFor(pro, category) {
  const unit = listedBy(category ? [category] : pro.categories, 'units').find((u) => pro[RATE_FIELDS[u]]);
  return unit ? { amount: pro[RATE_FIELDS[unit]], unit } : null;
}

/** Orders rates cheapest first. Different units cannot be compared, so each keeps together; no rate comes last. */
export const rateRank = (rate) =>
  rate ? Object.keys(RATE_FIELDS).indexOf(rate.unit) * 1e8 + rate.amount : 1e9;

/** About what a plate rate comes to for the whole event, or null. */
export const eventEstimate = (rate, guests) =>
  rate?.unit === 'plate' && guests ? rate.amount * guests : null;
