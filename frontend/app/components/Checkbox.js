import { Pressable, View } from 'react-native';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** Give `name` in place of `label` for a bare box. */
export function Checkbox({ label, name, hint, error, value, onChange, disabled }) {
  return (
    <Field hint={hint} error={error}>
      <Pressable
        role="checkbox"
        aria-label={name ?? label}
        aria-checked={Boolean(value)}
        disabled={Boolean(disabled)}
        onPress={() => onChange(!value)}
        className={`min-h-11 min-w-11 flex-row items-center gap-3 active:opacity-70 ${label ? '' : 'justify-center'} ${disabled ? 'opacity-50' : ''}`}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-md border-2 ${error ? 'border-danger' : 'border-fill'} ${value ? 'bg-fill' : 'bg-transparent'}`}
        >
          {value ? <Icon name="check" tone="on-fill" /> : null}
        </View>
        {label ? <Text grow>{label}</Text> : null}
      </Pressable>
    </Field>
  );
}
