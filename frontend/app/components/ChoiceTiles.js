import { Pressable, View } from 'react-native';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** A choice that deserves pictures, two to a row. Options are `{ value, label, about, picture }`. */
export function ChoiceTiles({ label, name = label, error, options, value, onChange, multiple }) {
  const chosen = multiple ? value : [value];

  function toggle(option) {
    if (!multiple) return onChange(option);
    return onChange(
      chosen.includes(option) ? chosen.filter((other) => other !== option) : [...chosen, option],
    );
  }

  return (
    <Field label={label} error={error}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={name} className="flex-row flex-wrap gap-2.5">
        {options.map((option) => {
          const selected = chosen.includes(option.value);
          return (
            <Pressable
              key={option.value}
              role={multiple ? 'checkbox' : 'radio'}
              aria-label={option.label}
              accessibilityHint={option.about}
              aria-checked={selected}
              onPress={() => toggle(option.value)}
              className={`grow basis-[45%] rounded-card border-2 p-3 active:opacity-70 ${selected ? 'border-fill bg-tint' : 'border-accent bg-card'}`}
            >
              <View className="mb-1 flex-row items-start justify-between">
                {option.picture}
                <Icon
                  name={selected ? 'check-circle-fill' : 'circle'}
                  size={20}
                  tone={selected ? 'fill' : 'outline'}
                />
              </View>
              <Text variant="heading" tone="strong">
                {option.label}
              </Text>
              <Text variant="small">{option.about}</Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
