import { TIME_PRESETS } from '@cook/rules';
import { View } from 'react-native';
import { Button, ChipGroup, Field, IconButton, Text, TimeField, WeekdayPicker } from '../../components';
import { t, term, termOptions } from '../../locales';
import { formatTimeRange } from '../../locales/format';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];
const FULL_SHIFT = { startTime: '09:00', endTime: '18:00' };

function Shift({ shift, onChange, onRemove }) {
  const hours = formatTimeRange(shift.startTime, shift.endTime);
  const name = shift.preset ? term('time', shift.preset) : hours;
  const field = (key) => ({ value: shift[key], onChange: (value) => onChange({ ...shift, [key]: value }) });

  return (
    <View className="gap-1 border-t border-accent pt-2">
      <View className="flex-row items-center gap-2">
        <Text variant="label" grow>
          {name}
        </Text>
        {shift.preset ? (
          <Text variant="small">{hours}</Text>
        ) : (
          <IconButton icon="trash" label={t('profile.week.remove', { hours })} onPress={onRemove} />
        )}
      </View>
      {shift.preset ? null : (
        <View className="flex-row gap-2">
          <TimeField name={t('profile.week.from')} grow {...field('startTime')} />
          <TimeField name={t('profile.week.to')} grow {...field('endTime')} />
        </View>
      )}
      <WeekdayPicker
        name={name}
        hint={shift.weekdays.length ? undefined : t('profile.week.noDays')}
        {...field('weekdays')}
      />
    </View>
  );
}

/** One tap adds a time of day, on the same days as the last one, so that a usual week takes two or three. */
export function ScheduleField({ value: shifts, onChange, error }) {
  const add = (times, preset) =>
    onChange([...shifts, { ...times, preset, weekdays: shifts.at(-1)?.weekdays ?? MONDAY_TO_SATURDAY }]);
  const presets = shifts.map((shift) => shift.preset).filter(Boolean);

  function choosePresets(chosen) {
    const added = chosen.find((preset) => !presets.includes(preset));
    if (added) add(TIME_PRESETS[added], added);
    else onChange(shifts.filter((shift) => !shift.preset || chosen.includes(shift.preset)));
  }

  return (
    <Field error={error}>
      <View className="gap-2">
        <ChipGroup
          multiple
          label={t('profile.week.times')}
          options={termOptions('time', Object.keys(TIME_PRESETS))}
          value={presets}
          onChange={choosePresets}
        />
        {shifts.map((shift, index) => (
          <Shift
            key={index}
            shift={shift}
            onChange={(changed) => onChange(shifts.map((other) => (other === shift ? changed : other)))}
            onRemove={() => onChange(shifts.filter((other) => other !== shift))}
          />
        ))}
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t('profile.week.other')}
          onPress={() => add(FULL_SHIFT, null)}
        />
      </View>
    </Field>
  );
}
