// What the job form holds while it is being filled, and how that becomes a job.
import { CATEGORIES, categoryForNeed, dateAfter, jobFields } from '@cook/rules';
import { today } from '../dates';
import { MONDAY_TO_SATURDAY } from '../hours';
import { hasProposedTitle, proposeTitle } from '../title';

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
  return { ...draft, title: given.title && !hasProposedTitle(draft) ? given.title : null };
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
