import * as z from 'zod';
import { weekdayOf } from '../calendar.js';
import {
  ANY_GUESTS,
  CATEGORY_IDS,
  categoryForGuests,
  foreignTo,
  guestProblem,
  isEvent,
} from '../categories.js';
import { LIMITS } from '../limits.js';
import * as lists from '../lists.js';
import { wantedWindows } from '../schedule.js';
import * as field from './fields.js';
import { proCard } from './profile.js';

const ANY_EVENT = CATEGORY_IDS.find(isEvent);

// With no category chosen, a guest count picks the event category that serves it.
function searchGuestProblem({ category, guestCount }) {
  if (guestCount == null || (!category && categoryForGuests(guestCount))) return null;
  return guestProblem(category ?? ANY_EVENT, guestCount);
}

const unusedFilters = (input) => {
  const category = field.category.safeParse(input.category).data;
  return category ? foreignTo([category], 'filters') : [];
};

export const searchQuery = field.dropping(
  unusedFilters,
  z
    .object({
      ...field.point,
      radiusKm: field.decimal(1, 50),
      category: field.optional(field.category),
      q: field.optional(field.text(LIMITS.name)).describe('The start of a name, or a cuisine'),
      weekday: field.optional(field.weekday),
      weekdays: field.optional(field.setOf(field.weekday)).describe('Works on every one of these'),
      date: field.optional(field.date),
      from: field.optional(field.time),
      to: field.optional(field.time),
      meals: field.optional(field.setOf(field.oneOf(lists.MEALS))),
      cuisine: field.optional(field.oneOf(lists.CUISINES)),
      language: field.optional(field.oneOf(lists.LANGUAGES)),
      menuType: field.optional(field.oneOf(lists.MENU_TYPES)),
      minRating: field.optional(field.decimal(0, 5)),
      verifiedOnly: field.optional(field.flag),
      guestCount: field.typedCount.describe(
        `${ANY_GUESTS.min} to ${ANY_GUESTS.max}, within the category's range`,
      ),
      venueType: field.optional(field.oneOf(lists.VENUE_TYPES)),
      level: field.optional(field.oneOf(lists.LEVELS)).describe('This level or above'),
      workType: field.optional(field.oneOf(lists.WORK_TYPES)),
      serviceStyle: field.optional(field.oneOf(lists.SERVICE_STYLES)),
      sort: field.optional(field.oneOf(lists.SEARCH_SORTS)),
      cursor: field.cursor,
    })
    .check(
      field.insideIndia,
      field.across((query) => ({
        guestCount: searchGuestProblem(query),
        from: query.to && !query.from && { code: 'required' },
      })),
    ),
);

/** The category that a search is for, or null for any. */
export const searchCategory = ({ category, guestCount }) => category ?? categoryForGuests(guestCount);

export function searchWindows({ weekday, weekdays, date, from, to, meals }) {
  const days = new Set([...(weekdays ?? []), weekday, date && weekdayOf(date)].filter(Number.isInteger));
  return wantedWindows({ weekdays: [...days], startTime: from, endTime: to, meals: meals ?? [] });
}

/** Ways out of an empty search. Each count stops at `more` being true. */
export const searchHelp = z.object({
  widen: z.object({ radiusKm: z.number(), count: z.int(), more: z.boolean() }).nullable(),
  drop: z.array(z.object({ filters: z.array(z.string()), count: z.int(), more: z.boolean() })),
});

export const suggestionsQuery = z.object({ jobId: field.optional(field.id) });

export const suggestion = proCard.extend({
  score: z.number(),
  reason: z.enum(['free', 'rated', 'near', 'verified', 'in_reach']),
});

export const suggestions = field.pageOf(suggestion).extend({
  jobId: z.string().nullable().describe('The job they were matched to'),
  category: z.enum(CATEGORY_IDS).nullable(),
});

const origin = { lat: field.optional(field.point.lat), lng: field.optional(field.point.lng) };

/** Distances are from this point, or else from the viewer's location. */
export const originQuery = z.object(origin);

export const prosQuery = z.object({ ...origin, ids: field.setOf(field.id, LIMITS.page) });

export const ratesQuery = z.object({ ...field.point, category: field.category }).check(field.insideIndia);

/** The middle half of nearby rates in the category's unit; null where fewer than five list one. */
export const usualRates = z.object({
  range: z.object({ low: z.int(), high: z.int(), unit: z.string(), count: z.int() }).nullable(),
});
