import { ANY_GUESTS, CATEGORIES, guestProblem, readNumber } from '@cook/rules';
import { problemText, t, term } from '../locales';
import { formatNumber } from '../locales/format';
import { ChipGroup } from './ChipGroup';
import { Notice } from './Notice';
import { Stepper } from './Stepper';

const USUAL_COUNTS = [10, 20, 30, 40, 50, 75, 100, 200, 500, 1000];

/** Whether the count belongs to the other event category, which blocks saving until one of them changes. */
export const needsSwitch = (category, typed) =>
  Boolean(guestProblem(category, typed)?.params?.suggestedCategory);

/**
 * An event's guest count, and nothing for other categories. It steps across the line between the
 * event categories, and then offers `onSwitch(category)`.
 */
export function GuestsField({ category, value, onChange, error, onSwitch }) {
  const range = CATEGORIES[category]?.guests;
  if (!range) return null;

  const count = readNumber(value);
  const problem = count === null ? null : guestProblem(category, value);
  const other = problem?.params?.suggestedCategory;
  const usual = USUAL_COUNTS.filter((guests) => guests >= range.min && guests <= range.max);
  const step = count > 100 ? 25 : 5;

  return (
    <>
      <Stepper
        label={t('jobs.guests.label')}
        min={count === null ? usual[0] : ANY_GUESTS.min}
        max={ANY_GUESTS.max}
        step={step}
        value={value}
        onChange={onChange}
        invalid={Boolean(other)}
        error={other ? undefined : problem ? problemText(problem) : error}
      />
      {other ? (
        <Notice
          blocks
          text={`${problemText(problem)} ${t('jobs.guests.kept')}`}
          action={{
            label: t('jobs.guests.switch', { category: term('category', other) }),
            onPress: () => onSwitch(other),
          }}
        />
      ) : (
        <ChipGroup
          name={t('jobs.guests.usual')}
          options={usual.map((guests) => ({ value: guests, label: formatNumber(guests) }))}
          value={count}
          onChange={onChange}
        />
      )}
    </>
  );
}
