import { CUISINES, LANGUAGES, SEARCH_RADII_KM } from '@cook/rules';
import { View } from 'react-native';
import { Button, ChipGroup, DetailField, GuestsField, Later, PickerField, Switch } from '../../../components';
import { t, termOptions } from '../../../locales';
import { placeName } from '../../../locales/format';
import { ComingDateField } from '../../jobs/dates';
import { DaysField, HoursField } from '../../jobs/hours';
import { CategoryField } from '../CategoryField';
import { filterText } from '../filters';

const MIN_RATINGS = [3, 4, 4.5];
const OPTIONS_SHOWN = 5;
// Enough to bring the sheet to its full height, so that the rest do not move it.
const FIELDS_IN_SIGHT = 6;

const optionsOf = (name, values) =>
  values.map((value) => ({ value, label: filterText(name, { [name]: value }) }));

/** Each filter's control. Any other filter is one of a category's details. */
const CONTROLS = {
  category: (field) => <CategoryField {...field} />,
  guestCount: (field, { filters, change }) => (
    <GuestsField {...field} category={filters.category} onSwitch={(category) => change({ category })} />
  ),
  locality: ({ label, value, onChange }, { place, onPickPlace }) => (
    <>
      <PickerField label={label} icon="location" text={placeName(place.locality)} onPress={onPickPlace} />
      {value ? <Button variant="link" label={t('search.nearHome')} onPress={() => onChange(null)} /> : null}
    </>
  ),
  radiusKm: (field) => <ChipGroup {...field} options={optionsOf('radiusKm', SEARCH_RADII_KM)} />,
  date: (field) => <ComingDateField optional {...field} />,
  weekdays: (field) => <DaysField {...field} />,
  from: ({ label }, { filters, change }) => (
    <HoursField
      label={label}
      startTime={filters.from}
      endTime={filters.to}
      onChange={({ startTime, endTime }) => change({ from: startTime, to: endTime })}
    />
  ),
  cuisine: (field, { shown }) => (
    <ChipGroup optional {...field} shown={shown} options={termOptions('cuisine', CUISINES)} />
  ),
  language: (field, { shown }) => (
    <ChipGroup optional {...field} shown={shown} options={termOptions('language', LANGUAGES)} />
  ),
  minRating: (field) => <ChipGroup optional {...field} options={optionsOf('minRating', MIN_RATINGS)} />,
  verifiedOnly: (field) => <Switch {...field} />,
};

/** The controls for the filters in `names`. `change` takes the filters that changed. */
export function FilterFields({ names, filters, change, place, onPickPlace }) {
  // A long list is cut short among other filters, and shown whole on its own.
  const shown = names.length > 1 ? OPTIONS_SHOWN : undefined;

  return names.map((name, index) => {
    const field = {
      label: t(`search.filters.${name}`),
      value: filters[name],
      onChange: (value) => change({ [name]: value }),
    };
    return (
      <Later key={name} now={index < FIELDS_IN_SIGHT}>
        <View className="gap-2">
          {CONTROLS[name]?.(field, { filters, change, shown, place, onPickPlace }) ?? (
            <DetailField detail={name} {...field} />
          )}
        </View>
      </Later>
    );
  });
}
