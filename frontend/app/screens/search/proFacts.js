import { WEEKDAYS } from '@cook/rules';
import { term } from '../../locales';
import { formatWeekdays } from '../../locales/format';

/** Where the names of a profile's listed fields are in `terms`. */
const LISTS = {
  cuisines: 'cuisine',
  languages: 'language',
  menuTypes: 'menu',
  venueTypes: 'venue',
  level: 'level',
  workTypes: 'workType',
  serviceStyles: 'service',
};

/** The entries of one of a profile's fields, in words. */
export const factWords = (pro, field) =>
  [pro[field] ?? []].flat().map((value) => (LISTS[field] ? term(LISTS[field], value) : value));

export const workingDays = ({ availability }) =>
  formatWeekdays(WEEKDAYS.filter((day) => availability.some((slot) => slot.weekday === day)));
