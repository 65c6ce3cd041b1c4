import { CATEGORIES, defaultUnit, eventEstimate, readNumber, unitFits, unitProblem } from '@cook/rules';
import { View } from 'react-native';
import { ChipGroup, Input, Notice, Text, UsualRange } from '../../components';
import { t, term, termOptions } from '../../locales';
import { formatForGuests, formatMoney, formatRate } from '../../locales/format';

/** "About ₹66,000 for 120 guests", when the rate is by the plate. */
export function estimateText(amount, unit, guests) {
  const total =
    [amount, guests].every((number) => Number.isInteger(number) && number > 0) &&
    eventEstimate({ amount, unit }, guests);
  return total
    ? t('jobs.amount.estimate', { forGuests: formatForGuests(guests), total: formatMoney(total) })
    : null;
}

/**
 * A budget, quote or rate. `amount` and `unit` are its two form fields. An amount keeps the unit it was typed
 * in, so when the category can no longer use that unit it is set aside and asked for again.
 */
export function AmountField({ label, hint, category, guestCount, place, amount, unit }) {
  const { units, guests } = CATEGORIES[category];
  const number = readNumber(amount.value);
  const setAside = number !== null && Boolean(unitProblem(category, amount.value, unit.value));
  const shownUnit = unitFits(category, unit.value) ? unit.value : defaultUnit(category);
  const estimate = guests && !setAside && estimateText(number, shownUnit, readNumber(guestCount));

  function change(nextAmount, nextUnit) {
    amount.onChange(nextAmount);
    unit.onChange(nextUnit);
  }

  const shownAmount = setAside ? '' : amount.value;
  return (
    <View className="gap-1">
      <Input
        label={label}
        prefix="₹"
        suffix={term('unit', shownUnit)}
        inputMode="numeric"
        value={shownAmount}
        onChange={(typed) => change(typed, shownUnit)}
        invalid={setAside}
        error={setAside ? undefined : amount.error}
        hint={hint}
      />
      {units.length > 1 ? (
        <ChipGroup
          name={t('jobs.amount.unit')}
          options={termOptions('unit', units)}
          value={shownUnit}
          onChange={(next) => change(shownAmount, next)}
        />
      ) : null}
      {setAside ? (
        <Notice
          blocks
          text={t('jobs.amount.askAgain', {
            earlier: number ? formatRate(number, unit.value) : amount.value,
            category: term('category', category),
          })}
          otherAction={{ label: t('jobs.amount.leaveOut'), onPress: () => change(null, null) }}
        />
      ) : null}
      {estimate ? <Text variant="label">{estimate}</Text> : null}
      <UsualRange category={category} place={place} />
    </View>
  );
}
