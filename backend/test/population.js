// Seeded, city-clustered professionals and jobs, for search tests and benchmarks.
import * as rules from '@cook/rules';

/** A repeatable stream of numbers in [0, 1), with the usual ways to draw from it. */
export function dice(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;
  function next() {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (Math.imul(state, 0x2545f491) >>> 0) / 2 ** 32;
  }
  const int = (min, max) => min + Math.floor(next() * (max - min + 1));
  return {
    next,
    int,
    chance: (share) => next() < share,
    pick: (list) => list[int(0, list.length - 1)],
    /** Favours the start of the list, with a long tail. */
    popular: (list) => list[Math.min(list.length - 1, Math.floor((-Math.log(1 - next()) * list.length) / 7))],
    some: (list, share) => list.filter(() => next() < share),
    bell: () => Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
    weighted(entries) {
      let left = next();
      return entries.find(({ share }) => (left -= share) < 0);
    },
  };
}

const scatter = (d, { lat, lng }, km) => ({
  lat: lat + (d.bell() * km) / 111,
  lng: lng + (d.bell() * km) / 105,
});

function town(share, lat, lng, spreadKm, neighbourhoods = 150) {
  const d = dice(Math.round(lat * 1000));
  return { share, centres: Array.from({ length: neighbourhoods }, () => scatter(d, { lat, lng }, spreadKm)) };
}

const anywhere = (d) => ({ lat: 17 + d.next() * 9, lng: 74 + d.next() * 9 });

/** Mumbai, the densest, comes first. The shares leave 5% for the countryside. */
export const TOWNS = [
  town(0.15, 19.08, 72.88, 8),
  town(0.13, 28.61, 77.21, 13),
  town(0.1, 12.97, 77.59, 8),
  town(0.07, 17.39, 78.49, 8),
  town(0.06, 13.08, 80.2, 7),
  town(0.06, 22.57, 88.36, 7),
  town(0.05, 18.52, 73.86, 6),
  town(0.04, 23.02, 72.57, 6),
  town(0.02, 26.91, 75.79, 5),
  town(0.02, 26.85, 80.95, 5),
  ...Array.from({ length: 100 }, (_, index) => anywhere(dice(index))).map(({ lat, lng }) =>
    town(0.0025, lat, lng, 3, 8),
  ),
];

/** One person in ten typed a locality and sits exactly on its centre, which makes ties. */
export function somewhere(d, towns = TOWNS) {
  const chosen = towns.length === 1 ? towns[0] : d.weighted(towns);
  if (!chosen) return anywhere(d);
  const centre = chosen.centres[Math.floor(d.next() ** 1.5 * chosen.centres.length)];
  return d.chance(0.1) ? centre : scatter(d, centre, 1.2);
}

const CATEGORY_SHARES = [0.15, 0.6, 0.17, 0.08].map((share, index) => ({
  share,
  id: rules.CATEGORY_IDS[index],
}));
export const someCategory = (d) => d.weighted(CATEGORY_SHARES)?.id ?? 'house_cook';

const GIVEN = 'Asha Sunita Lakshmi Ramesh Farida Anil Meena Joseph Kavita Imran Gopal Rekha सुनीता राजू'.split(
  ' ',
);
const FAMILY = "Devi Kumar Iyer Yadav Begum Shah Paul Das Nair Singh Patil Reddy Khan D'Souza".split(' ');

// Shifts as [first quarter hour, length in quarters]; the last runs past midnight.
// prettier-ignore
const SHIFTS = [[[24, 12]], [[26, 18]], [[68, 14]], [[24, 12], [68, 14]], [[28, 10], [72, 12]], [[32, 40]], [[44, 44]], [[84, 20]]];

function someWeek(d) {
  const [shifts, late] = [d.chance(0.02) ? SHIFTS.at(-1) : d.pick(SHIFTS.slice(0, -1)), d.int(0, 3)];
  return rules.WEEKDAYS.filter((weekday) => d.chance(weekday ? 0.8 : 0.4)).flatMap((weekday) =>
    shifts.map(([start, length]) => ({
      weekday,
      startTime: rules.timeOfStep(start + late),
      endTime: rules.timeOfStep(start + late + length),
    })),
  );
}

const idOf = (kind, index) => {
  const scrambled = (Math.imul(index, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0');
  return `${scrambled}-000${kind}-4000-8000-${index.toString(16).padStart(12, '0')}`;
};

const distinct = (count, draw) => [...new Set(Array.from({ length: count }, draw))];
const maybe = (d, share, value) => (d.chance(share) ? value : null);

/** The professional numbered `index`, as a row of `selectPros`. */
export function samplePro(index, towns) {
  const d = dice(index * 3);
  const categories = distinct(d.chance(0.35) ? 2 : 1, () => someCategory(d));
  const guests = rules.maxGuestsRange(categories);
  const ratingCount = d.chance(0.25) ? 0 : d.int(1, 40);
  const has = (detail) => rules.listedBy(categories, 'profileDetails').includes(detail);
  return {
    userId: idOf(1, index),
    name: `${d.pick(GIVEN)} ${d.pick(FAMILY)}`,
    avatarId: null,
    ...somewhere(d, towns),
    locality: 'Gandhi Nagar',
    categories,
    radiusKm: d.chance(0.5) ? d.int(1, 6) : d.chance(0.7) ? d.int(5, 15) : d.int(15, 50),
    maxGuests: guests && d.int(guests.min, guests.max),
    cuisines: distinct(d.int(1, 4), () => d.popular(rules.CUISINES)),
    languages: distinct(d.int(1, 3), () => d.popular(rules.LANGUAGES)),
    menuTypes: d.pick([['veg'], ['veg', 'non_veg'], ['veg', 'non_veg'], ['veg', 'jain'], ['non_veg']]),
    experienceYears: Math.floor(d.next() ** 2 * 40),
    rateMonthly: maybe(d, 0.8, d.int(6, 60) * 500),
    rateDaily: maybe(d, 0.7, d.int(15, 80) * 100),
    ratePerPlate: maybe(d, 0.5, d.int(7, 50) * 50),
    venueTypes: has('venueTypes') ? d.some(rules.VENUE_TYPES, 0.3) : [],
    level: has('level') ? maybe(d, 0.8, d.pick(rules.LEVELS)) : null,
    workTypes: has('workTypes') ? d.some(rules.WORK_TYPES, 0.5) : [],
    serviceStyles: has('serviceStyles') ? d.some(rules.SERVICE_STYLES, 0.4) : [],
    availability: someWeek(d),
    verification: d.chance(0.45) ? 'verified' : 'none',
    ratingCount,
    ratingStars: Math.round(ratingCount * Math.max(1, Math.min(5, 4.2 + d.bell() * 0.5))),
    visible: d.chance(0.95),
  };
}

/** The open job numbered `index`. Each has a hirer of its own. */
export function sampleJob(index, towns, today = rules.istDate(new Date())) {
  const d = dice(index * 3 + 1);
  const category = someCategory(d);
  const { guests, recurring } = rules.CATEGORIES[category];
  return {
    id: idOf(2, index),
    hirerId: idOf(3, index),
    category,
    title: 'Sample requirement',
    ...somewhere(d, towns),
    locality: 'Gandhi Nagar',
    startDate: rules.dateAfter(today, d.int(1, 14)),
    recurring,
    weekdays: recurring ? rules.WEEKDAYS.slice(d.int(0, 5)) : [],
    ...d.pick(Object.values(rules.TIME_PRESETS)),
    guestCount: guests && guests.min + Math.floor(d.next() ** 2 * (guests.max - guests.min + 1)),
    menuType: maybe(d, 0.8, d.pick(rules.MENU_TYPES)),
    cuisines: [],
    meals: [],
  };
}

/** A search as hirers make them: usually one category, and a filter or two. */
export function sampleSearch(d, towns) {
  return {
    ...somewhere(d, towns),
    radiusKm: d.pick(rules.SEARCH_RADII_KM),
    category: someCategory(d),
    ...(d.chance(0.5) && { weekday: d.int(0, 6), ...presetRange(d.pick(['morning', 'midday', 'evening'])) }),
    ...(d.chance(0.4) && { cuisine: d.popular(rules.CUISINES) }),
    ...(d.chance(0.3) && { minRating: d.pick([4, 4.5]) }),
    ...(d.chance(0.4) && { verifiedOnly: true }),
  };
}

const presetRange = (name) => ({
  from: rules.TIME_PRESETS[name].startTime,
  to: rules.TIME_PRESETS[name].endTime,
});
