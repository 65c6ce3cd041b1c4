import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../locales';
import { Button } from './Button';
import { Chip } from './Chip';
import { Field } from './Field';
import { Sheet } from './Sheet';

/**
 * A choice among `options` of `{ value, label }`. With `multiple` the value is an array, of `max` at most.
 * With `optional`, a second tap clears a single choice. `halves` sets the chips two to a row. `shown` lists
 * only that many options besides the chosen ones, and keeps the rest behind "Add".
 */
export function ChipGroup({
  label,
  name = label,
  hint,
  error,
  options,
  value,
  onChange,
  multiple,
  optional,
  max = Infinity,
  halves,
  shown,
}) {
  const [browsing, setBrowsing] = useState(false);
  const chosen = multiple ? (value ?? []) : [value];

  function toggle(option) {
    const isChosen = chosen.includes(option);
    if (multiple)
      return onChange(isChosen ? chosen.filter((other) => other !== option) : [...chosen, option]);
    setBrowsing(false);
    return onChange(isChosen && optional ? null : option);
  }

  const chips = (list, extra) => (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={name} className="flex-row flex-wrap gap-x-1.5">
      {list.map((option) => (
        <View key={String(option.value)} className={halves ? 'grow basis-[45%]' : 'max-w-full'}>
          <Chip
            label={option.label}
            role={multiple ? 'checkbox' : 'radio'}
            selected={chosen.includes(option.value)}
            disabled={chosen.length >= max && !chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        </View>
      ))}
      {extra}
    </View>
  );

  if (shown === undefined) {
    return (
      <Field label={label} hint={hint} error={error}>
        {chips(options)}
      </Field>
    );
  }

  const close = () => setBrowsing(false);
  return (
    <Field label={label} hint={hint} error={error}>
      {chips(
        options.filter((option, index) => index < shown || chosen.includes(option.value)),
        <Chip
          icon="plus"
          label={t('common.add')}
          name={t('common.addTo', { label: name })}
          onPress={() => setBrowsing(true)}
        />,
      )}
      <Sheet
        open={browsing}
        onClose={close}
        title={name}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        {chips(options)}
      </Sheet>
    </Field>
  );
}
