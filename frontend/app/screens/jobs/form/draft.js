// What the job form holds while it is being filled, and how that becomes a job.
import { CATEGORIES, categoryForNeed, dateAfter, jobFields, readNumber, unusedJobFields } from '@cook/rules';
import { detailText } from '../../../components';
import { t, term } from '../../../locales';
import { formatGuests } from '../../../locales/format';
import { today } from '../dates';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

/** The detail that says most about a job, for its title: the first of these that it has. */
const TITLE_DETAILS = ['venueType', 'meals', 'workType', 'occasion'];

function titleDetail(job) {
  const detail = TITLE_DETAILS.find((name) => job[name]?.length && job[name] !== 'other');
  return detail && detailText(detail, job[detail]);
}

/** "Sous chef: Café", "House Cook: Breakfast, Lunch" or "Party Cook for 40 guests: Birthday". */
export function proposeTitle(draft) {
  const unused = unusedJobFields(draft);
  const job = Object.fromEntries(Object.entries(draft).filter(([name]) => !unused.includes(name)));
  const role = job.level ? term('level', job.level) : term('category', job.category);
  const guests = readNumber(job.guestCount);
  const wanted =
    Number.isInteger(guests) && guests > 0
      ? t('jobs.form.titleFor', { role, guests: formatGuests(guests) })
      : role;
  const detail = titleDetail(job);
  if (detail) return `${wanted}: ${detail}`;
  return wanted === role ? t('jobs.form.titleWanted', { role }) : wanted;
}

/** The fields of `schema` that `source` gives a good value. It may be a link's params, which are text. */
export function readFields(schema, source) {
  const read = Object.entries(schema.shape).map(([name, rule]) => [name, rule.safeParse(source[name]).data]);
  return Object.fromEntries(read.filter(([, value]) => value != null && !Number.isNaN(value)));
}

/**
 * A draft that starts from `source`: a job, a search, or nothing. A null `title` follows the proposed
 * one, and a null `startDate` the usual one.
 */
export function draftFrom(source, me) {
  const { lat, lng, locality, ...given } = readFields(jobFields, source);
  const category = given.category ?? categoryForNeed(me.businessName ? 'business' : 'daily');
  const draft = {
    recurring: CATEGORIES[category].recurring,
    startDate: null,
    ...given,
    category,
    weekdays: given.weekdays?.length ? given.weekdays : MONDAY_TO_SATURDAY,
    location: locality && lat && lng ? { lat, lng, locality } : me.location,
  };
  return { ...draft, title: given.title && given.title !== proposeTitle(draft) ? given.title : null };
}

/** Regular work usually starts tomorrow. An event has no usual date. */
export const startDateOf = ({ startDate, recurring }) =>
  startDate ?? (recurring ? dateAfter(today(), 1) : null);

export function jobFrom(draft) {
  const { location, title, ...fields } = draft;
  return {
    ...fields,
    ...location,
    title: title?.trim() || proposeTitle(draft),
    startDate: startDateOf(draft) || null,
  };
}

/** Regular work may have begun long ago, and that date cannot become the day of a one-off job. */
export function changeRecurring(form, recurring) {
  if (!recurring && form.values.startDate < today()) form.set('startDate', null);
  form.set('recurring', recurring);
}

/** Changes the category and keeps all that was typed. The schedule follows only if its usual kind changes. */
export function changeCategory(form, category) {
  const { recurring } = CATEGORIES[category];
  if (recurring !== CATEGORIES[form.values.category].recurring) changeRecurring(form, recurring);
  form.set('category', category);
}
