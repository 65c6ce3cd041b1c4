import { TIME_PRESETS } from '@cook/rules';
import { ChipGroup } from '../../components';
import { t, termOptions } from '../../locales';
import { presetOf } from './filters';

const ANY_TIME = { startTime: null, endTime: null };

/** One of the time presets, or none. `onChange` hears `{ startTime, endTime }`. */
export function TimeOfDayField({ startTime, endTime, onChange }) {
  return (
    <ChipGroup
      optional
      label={t('search.filters.from')}
      options={termOptions('time', Object.keys(TIME_PRESETS))}
      value={presetOf(startTime, endTime)}
      onChange={(preset) => onChange(TIME_PRESETS[preset] ?? ANY_TIME)}
    />
  );
}
