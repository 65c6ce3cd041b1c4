import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { t } from '../locales';
import { FONTS, useTheme } from '../theme';
import { controlBox, Field } from './Field';

/** The system's drop-down, on Android and the web. `optional` lets the placeholder be chosen, as null. */
export function Select({
  label,
  name = label,
  hint,
  error,
  grow,
  options,
  value,
  onChange,
  optional,
  placeholder = t('common.choose'),
}) {
  const { colors } = useTheme();
  const chosen = options.some((option) => option.value === value);
  const choices = optional || !chosen ? [{ value: null, label: placeholder }, ...options] : options;

  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <View className={`overflow-hidden ${controlBox({ error })}`}>
        <Picker
          aria-label={name}
          accessibilityLabel={name}
          selectedValue={chosen ? String(value) : ''}
          onValueChange={(_text, index) => onChange(choices[index].value)}
          dropdownIconColor={colors.text}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: 46,
            fontSize: 16,
            fontFamily: FONTS.body,
            color: colors.strong,
            backgroundColor: colors.card,
          }}
        >
          {choices.map((choice) => (
            <Picker.Item key={String(choice.value)} value={String(choice.value ?? '')} label={choice.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}
