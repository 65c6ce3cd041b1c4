import { LEVELS, MEALS, MENU_TYPES, OCCASIONS, SERVICE_STYLES, VENUE_TYPES, WORK_TYPES } from '@cook/rules';
import { t, term, termOptions } from '../locales';
import { ChipGroup } from './ChipGroup';
import { Stepper } from './Stepper';

/** The details that are picked from a list, and where their names are in `terms`. */
const CHOICES = {
  venueType: { list: 'venue', ids: VENUE_TYPES },
  level: { list: 'level', ids: LEVELS },
  workType: { list: 'workType', ids: WORK_TYPES },
  meals: { list: 'meal', ids: MEALS, multiple: true },
  occasion: { list: 'occasion', ids: OCCASIONS },
  serviceStyle: { list: 'service', ids: SERVICE_STYLES },
  menuType: { list: 'menu', ids: MENU_TYPES },
};

/** The control for `menuType`, or for an entry of a category's `jobDetails`. Each can be left empty. */
export function DetailField({ detail, label = t(`jobs.details.${detail}`), ...field }) {
  if (!CHOICES[detail]) return <Stepper label={label} min={1} max={50} {...field} />;
  const { list, ids, multiple } = CHOICES[detail];
  return <ChipGroup optional multiple={multiple} label={label} options={termOptions(list, ids)} {...field} />;
}

/** A detail's value in words, and an empty text when it has none. */
export function detailText(detail, value) {
  if (!CHOICES[detail]) return String(value ?? '');
  const { list, ids } = CHOICES[detail];
  return ids
    .filter((id) => [value].flat().includes(id))
    .map((id) => term(list, id))
    .join(', ');
}
