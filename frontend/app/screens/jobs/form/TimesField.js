import { defaultEndTime, TIME_PRESETS } from '@cook/rules';
import { View } from 'react-native';
import { ChipGroup, TimeField } from '../../../components';
import { t, termOptions } from '../../../locales';

/** The hours of a job, from a preset or picked one by one. `start` and `end` are its two form fields. */
export function TimesField({ start, end }) {
  const presets = Object.keys(TIME_PRESETS);
  const preset = presets.find(
    (id) => TIME_PRESETS[id].startTime === start.value && TIME_PRESETS[id].endTime === end.value,
  );

  function change({ startTime = null, endTime = null }) {
    start.onChange(startTime);
    end.onChange(endTime);
  }

  // An end that the new start has passed would turn the job into an overnight one.
  const changeStart = (startTime) =>
    change({ startTime, endTime: startTime && end.value > startTime ? end.value : null });

  return (
    <>
      <ChipGroup
        optional
        label={t('jobs.when.time')}
        options={termOptions('time', presets)}
        value={preset}
        onChange={(id) => change(TIME_PRESETS[id] ?? {})}
      />
      <View className="flex-row gap-2">
        <TimeField
          grow
          optional
          label={t('jobs.when.from')}
          placeholder={t('jobs.when.anyTime')}
          {...start}
          onChange={changeStart}
        />
        {start.value ? (
          <TimeField
            grow
            label={t('jobs.when.to')}
            {...end}
            value={end.value ?? defaultEndTime(start.value)}
          />
        ) : null}
      </View>
    </>
  );
}
