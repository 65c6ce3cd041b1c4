import { PickerField } from '../../components';
import { t } from '../../locales';
import { formatPlace } from '../../locales/format';
import { pickLocation } from './pickLocation';

/** A form control whose value is `{ lat, lng, locality, city }`. */
export function LocationField({ label = t('place.field.label'), value, onChange, ...props }) {
  const place = value?.locality ? value : null;
  return (
    <PickerField
      {...props}
      label={label}
      icon="location"
      text={place ? formatPlace(place) : ''}
      placeholder={t('place.field.placeholder')}
      onPress={() => pickLocation(place, onChange)}
    />
  );
}
