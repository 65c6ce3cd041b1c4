import * as z from 'zod';
import { CATEGORY_IDS, foreignTo, maxGuestsProblem, maxGuestsRange } from '../categories.js';
import { LIMITS } from '../limits.js';
import * as lists from '../lists.js';
import { asciiDigits } from '../typed.js';
import * as field from './fields.js';

const slotInput = z
  .object({ weekday: field.weekday, startTime: field.time, endTime: field.time })
  .refine((slot) => slot.startTime !== slot.endTime || slot.startTime === '00:00', 'empty_slot');

const categories = field.setOf(field.category).refine((chosen) => chosen.length > 0, 'choose_category');

const fssai = z.preprocess(
  (typed) => (typeof typed === 'string' ? asciiDigits(typed).replace(/[\s-]/g, '') : typed),
  z.string().regex(/^\d{14}$/, 'bad_fssai'),
);

/** The profile fields that these categories have no use for. */
export const unusedProfileFields = (chosen) => [
  ...foreignTo(chosen, 'profileDetails'),
  ...(maxGuestsRange(chosen) ? [] : ['maxGuests']),
];

/** Fields left out keep their value, but `maxGuests` comes with the categories that need it. */
export const profileInput = field.dropping(
  (input) => unusedProfileFields(categories.safeParse(input.categories).data ?? []),
  z
    .object({
      categories,
      radiusKm: field.whole(1, 50),
      maxGuests: field.typedCount,
      bio: field.optional(field.prose(LIMITS.bio)),
      cuisines: field.setOf(field.oneOf(lists.CUISINES), LIMITS.cuisines).optional(),
      languages: field.setOf(field.oneOf(lists.LANGUAGES)).optional(),
      menuTypes: field
        .setOf(field.oneOf(lists.COOKED_MENUS))
        .refine((menus) => menus.length > 0, 'choose_menu')
        .optional(),
      experienceYears: field.optional(field.whole(0, LIMITS.experienceYears)),
      rateDaily: field.optional(field.amount),
      rateMonthly: field.optional(field.amount),
      ratePerPlate: field.optional(field.amount),
      venueTypes: field.setOf(field.oneOf(lists.VENUE_TYPES)).optional(),
      level: field.optional(field.oneOf(lists.LEVELS)),
      workTypes: field.setOf(field.oneOf(lists.WORK_TYPES)).optional(),
      serviceStyles: field.setOf(field.oneOf(lists.SERVICE_STYLES)).optional(),
      fssai: field.optional(fssai),
      availability: z
        .array(slotInput)
        .refine((slots) => slots.length <= LIMITS.slots, { error: 'too_many', params: { max: LIMITS.slots } })
        .optional(),
      visible: field.flag.optional(),
    })
    .check(
      field.across((input) => ({
        maxGuests: Array.isArray(input.categories) && maxGuestsProblem(input.categories, input.maxGuests),
      })),
    ),
);

const strings = z.array(z.string());

const summary = {
  categories: z.array(z.enum(CATEGORY_IDS)),
  cuisines: strings,
  menuTypes: strings,
  experienceYears: z.int(),
  rateDaily: z.int().nullable(),
  rateMonthly: z.int().nullable(),
  ratePerPlate: z.int().nullable(),
  maxGuests: z.int().nullable(),
  ratingAvg: z.number().describe('0 while unrated'),
  ratingCount: z.int(),
  verified: z.boolean(),
};

export const picture = z.object({ id: z.string(), url: z.string(), thumbUrl: z.string() });

const details = {
  bio: z.string().nullable(),
  radiusKm: z.int(),
  languages: strings,
  venueTypes: strings,
  level: z.string().nullable(),
  workTypes: strings,
  serviceStyles: strings,
  fssai: z.string().nullable(),
  availability: z.array(z.object({ weekday: z.int(), startTime: z.string(), endTime: z.string() })),
  gallery: z.array(picture),
};

/** A professional in a list. The point is the grid point, never the home. */
export const proCard = z.object({
  id: z.string(),
  name: z.string(),
  avatarUrl: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  locality: z.string(),
  distanceKm: z.number().nullable(),
  ...summary,
});

export const proDetail = proCard.extend({
  ...details,
  city: z.string().nullable(),
  favourite: z.boolean(),
  canCall: z.boolean().describe('Whether the viewer and this professional have exchanged a message'),
});

export const ownProfile = z.object({
  userId: z.string(),
  ...summary,
  ...details,
  verification: z.enum(['none', 'pending', 'verified', 'rejected']),
  visible: z.boolean(),
});

const MEDIA_KINDS = ['avatar', 'gallery', 'id_doc', 'chat'];
export const uploadQuery = z.object({ kind: field.oneOf(MEDIA_KINDS) });
