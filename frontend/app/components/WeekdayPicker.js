import { Pressable, View } from 'react-native';
import { formatWeekday, WEEK_FROM_MONDAY } from '../locales/format';
import { Field } from './Field';
import { Text } from './Text';

/** The week in one row, Monday first. The value is an array in which 0 is Sunday. */
export function WeekdayPicker({ label, name = label, hint, error, value, onChange }) {
  const chosen = value ?? [];
  const toggle = (day) =>
    onChange(chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day]);

  return (
    <Field label={label} hint={hint} error={error}>
      {/* The wider row gives each day 44 points inside a card on a 360-point phone. */}
      <View role="group" aria-label={name} className="-mx-1 flex-row">
        {WEEK_FROM_MONDAY.map((day) => {
          const selected = chosen.includes(day);
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day)}
              aria-checked={selected}
              onPress={() => toggle(day)}
              className="h-11 flex-1 p-0.5 active:opacity-70"
            >
              <View
                className={`flex-1 items-center justify-center rounded-full border ${selected ? 'border-fill bg-fill' : 'border-outline bg-card'}`}
              >
                <Text
                  variant="small"
                  tone={selected ? 'on-fill' : 'text'}
                  bold={selected}
                  maxFontSizeMultiplier={1.15}
                >
                  {formatWeekday(day)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
