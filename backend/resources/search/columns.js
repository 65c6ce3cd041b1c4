// How the search tables spell places, lists, weeks and cards. Rows and queries are both built from here.
import {
  CATEGORY_IDS,
  COOKED_MENUS,
  CUISINES,
  EARTH_RADIUS_KM,
  LANGUAGES,
  LEVELS,
  SERVICE_STYLES,
  VENUE_TYPES,
  WEEK_STEPS,
  WORK_TYPES,
} from '@cook/rules';

const RADIUS_MM = EARTH_RADIUS_KM * 1e6;
const radians = (degrees) => (degrees * Math.PI) / 180;

/** Strips of latitude about 556 m tall. */
export const BANDS_PER_DEGREE = 200;

/** A point in space, in millimetres. Straight-line distance between two grows with distance on the ground. */
export function inSpace({ lat, lng }) {
  const across = RADIUS_MM * Math.cos(radians(lat));
  return {
    x: across * Math.cos(radians(lng)),
    y: across * Math.sin(radians(lng)),
    z: RADIUS_MM * Math.sin(radians(lat)),
  };
}

export const pointColumns = (point) => ({
  band: Math.floor(point.lat * BANDS_PER_DEGREE),
  lng: point.lng,
  ...inSpace(point),
});

/** The straight line, in millimetres, under `km` of ground. */
export const chordMm = (km) => 2 * RADIUS_MM * Math.sin(km / EARTH_RADIUS_KM / 2);

/** 0 stands for "any category". */
export const categoryNumber = (category) => CATEGORY_IDS.indexOf(category) + 1;

const maskOf = (list, chosen, firstBit = 0) =>
  chosen.reduce((mask, entry) => mask | (1n << BigInt(firstBit + list.indexOf(entry))), 0n);

export const cuisineMask = (cuisines) => maskOf(CUISINES, cuisines);

// Each list with its first bit. The gaps leave room for a list to grow.
const TRAITS = {
  menuTypes: [COOKED_MENUS, 0],
  workTypes: [WORK_TYPES, 6],
  serviceStyles: [SERVICE_STYLES, 10],
  levels: [LEVELS, 15],
  venueTypes: [VENUE_TYPES, 22],
  hasRate: [[true], 31],
  languages: [LANGUAGES, 32],
};

/** One mask for lists keyed as in TRAITS. Blank entries are passed over. */
export const traitMask = (traits) =>
  Object.entries(traits).reduce(
    (mask, [name, chosen]) => mask | maskOf(TRAITS[name][0], chosen.filter(Boolean), TRAITS[name][1]),
    0n,
  );

export const weekBits = (week) => `x${week.toString(16).padStart(WEEK_STEPS / 4, '0')}`;

// A card is stored as a list of its values, which is half the size. Its row holds the id.
// prettier-ignore
export const CARD_FIELDS = [
  'name', 'avatarUrl', 'lat', 'lng', 'locality', 'categories', 'cuisines', 'menuTypes', 'experienceYears',
  'rateDaily', 'rateMonthly', 'ratePerPlate', 'maxGuests', 'ratingAvg', 'ratingCount', 'verified',
];

export const packCard = (card) => JSON.stringify(CARD_FIELDS.map((name) => card[name]));

// V8 copies an object that has all its keys several times quicker than it adds them one by one.
const BLANK_CARD = {
  ...Object.fromEntries(['id', 'distanceKm', ...CARD_FIELDS].map((name) => [name, null])),
};

export function unpackCard(id, values) {
  const card = { ...BLANK_CARD, id };
  for (let index = 0; index < CARD_FIELDS.length; index++) card[CARD_FIELDS[index]] = values[index];
  return card;
}

/** Lower-case words, each after a space, so that finding ` lak` finds the start of a word. */
export const searchWords = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s.,-]+/)
    .filter(Boolean)
    .map((word) => ` ${word}`);
