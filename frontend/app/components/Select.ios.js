import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { t } from '../locales';
import { useTheme } from '../theme';
import { PickerField } from './PickerField';

/** On iOS the system's picker is a wheel, which opens under the field. */
export function Select({ options, value, onChange, optional, placeholder = t('common.choose'), ...field }) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const choices = optional || !chosen ? [{ value: null, label: placeholder }, ...options] : options;

  return (
    <PickerField
      {...field}
      icon="chevron-down"
      text={chosen?.label}
      placeholder={placeholder}
      onPress={() => setOpen(!open)}
    >
      {open ? (
        <Picker
          selectedValue={chosen ? String(value) : ''}
          onValueChange={(_text, index) => onChange(choices[index].value)}
          itemStyle={{ color: colors.strong }}
        >
          {choices.map((choice) => (
            <Picker.Item key={String(choice.value)} value={String(choice.value ?? '')} label={choice.label} />
          ))}
        </Picker>
      ) : null}
    </PickerField>
  );
}
