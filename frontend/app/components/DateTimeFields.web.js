import { STEP_MINUTES, timeOfStep } from '@cook/rules';
import { View } from 'react-native';
import { formatTime } from '../locales/format';
import { controlBox, Field } from './Field';
import { Select } from './Select';

const TIMES = Array.from({ length: (24 * 60) / STEP_MINUTES }, (_, step) => timeOfStep(step));

export function DateField({ label, name = label, hint, error, grow, value, onChange, min }) {
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <View className={controlBox({ error })}>
        <input
          type="date"
          aria-label={name}
          aria-invalid={Boolean(error)}
          min={min}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value || null)}
          className="h-11 min-w-0 flex-1 bg-card font-body text-[16px] text-strong"
        />
      </View>
    </Field>
  );
}

export function TimeField(props) {
  return <Select {...props} options={TIMES.map((time) => ({ value: time, label: formatTime(time) }))} />;
}
