import { readNumber } from '@cook/rules';
import { View } from 'react-native';
import { t } from '../locales';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Input } from './Input';

/** A number to step or type. Typed text is passed on as it is, for the schema to read or refuse. */
export function Stepper({ label, hint, error, invalid, value, onChange, min = 0, max = Infinity, step = 1 }) {
  const number = readNumber(value);
  const known = Number.isInteger(number);

  // Steps land on multiples, so 1 goes to 5 and then 10.
  const stepTo = (multiple) => onChange(known ? Math.min(max, Math.max(min, multiple * step)) : min);

  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="dash"
          variant="square"
          label={t('common.less', { label })}
          disabled={known && number <= min}
          onPress={() => stepTo(Math.ceil(number / step) - 1)}
        />
        <Input
          name={label}
          value={value}
          onChange={onChange}
          invalid={Boolean(error || invalid)}
          inputMode="numeric"
          selectTextOnFocus
          center
          grow
        />
        <IconButton
          icon="plus"
          variant="square"
          label={t('common.more', { label })}
          disabled={known && number >= max}
          onPress={() => stepTo(Math.floor(number / step) + 1)}
        />
      </View>
    </Field>
  );
}
