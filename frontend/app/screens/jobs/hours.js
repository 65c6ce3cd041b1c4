// The days and hours of work, as a job, an offer, a search and the preferences all ask for them.
import { defaultEndTime, presetOf, TIME_PRESETS, WEEKDAYS } from '@cook/rules';
import { View } from 'react-native';
import { ChipGroup, TimeField, WeekdayPicker } from '../../components';
import { t, termOptions } from '../../locales';
import { formatWeekdays } from '../../locales/format';

export const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];
const USUAL_WEEKS = [[1, 2, 3, 4, 5], MONDAY_TO_SATURDAY, WEEKDAYS];

/** The seven days, and the usual weeks in one tap each. */
export function DaysField(field) {
  const weekNamed = (name) => USUAL_WEEKS.find((week) => formatWeekdays(week) === name) ?? [];
  return (
    <View>
      <WeekdayPicker {...field} />
      <ChipGroup
        optional
        name={t('jobs.when.usualWeeks')}
        options={USUAL_WEEKS.map(formatWeekdays).map((name) => ({ value: name, label: name }))}
        value={formatWeekdays(field.value ?? [])}
        onChange={(name) => field.onChange(weekNamed(name))}
      />
    </View>
  );
}

/** Hours from a preset or picked one by one. `onChange` hears `{ startTime, endTime }`, both null for any time. */
export function HoursField({ label = t('jobs.when.time'), startTime, endTime, error, onChange }) {
  // An end that the new start has passed would turn the work into an overnight shift.
  const changeStart = (start) =>
    onChange({ startTime: start, endTime: start && endTime > start ? endTime : null });

  return (
    <>
      <ChipGroup
        optional
        label={label}
        options={termOptions('time', Object.keys(TIME_PRESETS))}
        value={presetOf(startTime, endTime)}
        onChange={(preset) => onChange(TIME_PRESETS[preset] ?? { startTime: null, endTime: null })}
      />
      <View className="flex-row gap-2">
        <TimeField
          grow
          optional
          label={t('jobs.when.from')}
          placeholder={t('jobs.when.anyTime')}
          value={startTime}
          onChange={changeStart}
        />
        {startTime ? (
          <TimeField
            grow
            label={t('jobs.when.to')}
            error={error}
            value={endTime ?? defaultEndTime(startTime)}
            onChange={(end) => onChange({ startTime, endTime: end })}
          />
        ) : null}
      </View>
    </>
  );
}

/** The props that tie a HoursField to a form's `startTime` and `endTime`. */
export function hoursOf(form) {
  const [start, end] = [form.field('startTime'), form.field('endTime')];
  function onChange({ startTime, endTime }) {
    start.onChange(startTime);
    end.onChange(endTime);
  }
  return { startTime: start.value, endTime: end.value, error: end.error, onChange };
}
