// A search's filters live in its screen's params, so that a link, a tile or a recent search can set them all.
import {
  CATEGORIES,
  defaultEndTime,
  foreignTo,
  isEvent,
  jobFields,
  presetOf,
  searchCategory,
  searchQuery,
} from '@cook/rules';
import { detailText } from '../../components';
import { t, term } from '../../locales';
import {
  formatDate,
  formatGuests,
  formatTimeRange,
  formatWeekdays,
  joinFacts,
  placeName,
} from '../../locales/format';
import { today } from '../jobs/dates';

const DEFAULT_RADIUS_KM = 10;

export function timeText(startTime, endTime) {
  const preset = presetOf(startTime, endTime);
  return preset ? term('time', preset) : formatTimeRange(startTime, endTime ?? defaultEndTime(startTime));
}

const detail = (name) => (value) => detailText(name, value);

/** Each filter's value in words, in the order in which filters are listed. */
const WORDS = {
  category: (id) => term('category', id),
  guestCount: formatGuests,
  locality: (place) => t('search.near', { place: placeName(place) }),
  radiusKm: (distance) => t('common.km', { distance }),
  q: (text) => `“${text}”`,
  venueType: detail('venueType'),
  level: detail('level'),
  workType: detail('workType'),
  meals: detail('meals'),
  serviceStyle: detail('serviceStyle'),
  date: formatDate,
  weekdays: formatWeekdays,
  from: (from, { to }) => timeText(from, to),
  menuType: detail('menuType'),
  cuisine: (id) => term('cuisine', id),
  language: (id) => term('language', id),
  minRating: (stars) => t('search.filters.stars', { stars }),
  verifiedOnly: () => t('search.filters.verified'),
};

const FILTER_NAMES = Object.keys(WORDS);

/** Params that belong to another filter. A `locality` is a venue, searched around in place of the hirer's location. */
const PART_OF = { to: 'from', lat: 'locality', lng: 'locality' };

const PARAM_RULES = { ...searchQuery.out.shape, locality: jobFields.shape.locality };

/** Filters that would contradict each other: setting one clears the other. */
const RIVALS = { date: 'weekdays', weekdays: 'date', from: 'meals', meals: 'from' };

const isSet = (value) => value != null && value !== false && value.length !== 0;
const onlySet = (values) => Object.fromEntries(Object.entries(values).filter(([, value]) => isSet(value)));

/** `filters` with `changes`, less whatever those make pointless, such as guests once the category is Chef. */
export function changeFilters(filters, changes) {
  const next = onlySet({ ...filters, ...changes });
  for (const name of Object.keys(onlySet(changes))) delete next[RIVALS[name]];
  for (const name of foreignTo([next.category], 'filters')) delete next[name];
  if (!next.lat || !next.lng) delete next.locality;
  for (const [part, name] of Object.entries(PART_OF)) if (!next[name]) delete next[part];
  return { radiusKm: DEFAULT_RADIUS_KM, ...next };
}

/** The filters in a screen's params. One that cannot be read, or a date that has passed, is left out. */
export function readFilters(params = {}) {
  const read = (name) => PARAM_RULES[name].safeParse(params[name]).data;
  const filters = Object.fromEntries(
    [...FILTER_NAMES, ...Object.keys(PART_OF)].map((name) => [name, read(name)]),
  );
  if (!Number.isInteger(filters.guestCount)) filters.guestCount = null;
  if (filters.date < today()) filters.date = null;
  return changeFilters(filters, { category: searchCategory(filters) });
}

/** Filters as plain params, which is how they appear in an address. */
export const toParams = (filters) =>
  Object.fromEntries(Object.entries(onlySet(filters)).map(([name, value]) => [name, String(value)]));

export const filterText = (name, filters) => WORDS[name](filters[name], filters);

export const activeFilters = (filters) => FILTER_NAMES.filter((name) => name in filters);

/** "House Cook · 5 km · Morning". */
export const describeSearch = (filters) =>
  joinFacts(...activeFilters(filters).map((name) => filterText(name, filters)));

/** The point that a search is around: its venue, or else `home`. */
export const placeOf = ({ locality, lat, lng }, home) => (locality ? { locality, lat, lng } : home);

/** The query that measures distances from a search's venue, if it has one. */
export const originOf = ({ lat, lng }) => (lat ? { lat, lng } : undefined);

/** What the category's tile asks for first. */
export const askedFilters = ({ category }) => CATEGORIES[category]?.asks ?? [];

/** The job form's fields that a search already answers. */
export function jobFromSearch(filters) {
  const { category, cuisine, date, from, to, weekdays, menuType, guestCount, locality } = filters;
  const details = (CATEGORIES[category]?.jobDetails ?? []).map((name) => [name, filters[name]]);
  return onlySet({
    category,
    guestCount,
    menuType,
    locality,
    ...originOf(filters),
    cuisines: cuisine && [cuisine],
    startDate: date,
    weekdays: isEvent(category) ? null : weekdays,
    startTime: from,
    endTime: to,
    ...Object.fromEntries(details),
  });
}
