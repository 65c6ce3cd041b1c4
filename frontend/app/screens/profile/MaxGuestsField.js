import { CATEGORIES, maxGuestsProblem, maxGuestsRange, readNumber } from '@cook/rules';
import { ChipGroup, Notice, Stepper } from '../../components';
import { problemText, t, term } from '../../locales';
import { formatNumber } from '../../locales/format';

const ROUND_COUNTS = [10, 20, 30, 50, 100, 250, 500, 1000, 2000];

/** The two one-tap ways out when the number belongs to the other event category. */
function fixesFor({ min, max, guests, suggestedCategory }, form) {
  const nearest = Math.min(max, Math.max(min, guests));
  // A category for larger events than this number cannot stay.
  const kept = form.values.categories.filter((category) => !(CATEGORIES[category].guests?.min > guests));
  const wording = guests > max ? 'profile.guests.add' : 'profile.guests.only';

  return {
    action: {
      label: t('profile.guests.set', { guests: nearest }),
      onPress: () => form.set('maxGuests', nearest),
    },
    otherAction: {
      label: t(wording, { category: term('category', suggestedCategory) }),
      onPress: () => form.set('categories', [...new Set([...kept, suggestedCategory])]),
    },
  };
}

export function MaxGuestsField({ form }) {
  const { categories, maxGuests } = form.values;
  const range = maxGuestsRange(categories);
  if (!range) return null;

  const { error, ...field } = form.field('maxGuests');
  const problem = maxGuestsProblem(categories, maxGuests);
  const fixable = Boolean(problem?.params?.suggestedCategory);
  const counts = ROUND_COUNTS.filter((count) => count >= range.min && count <= range.max);

  return (
    <>
      <Stepper
        label={t('profile.guests.label')}
        step={10}
        min={range.min}
        max={range.max}
        invalid={fixable}
        error={fixable ? undefined : error}
        {...field}
      />
      {fixable ? (
        <Notice text={problemText(problem)} blocks {...fixesFor(problem.params, form)} />
      ) : (
        <ChipGroup
          name={t('profile.guests.usual')}
          options={counts.map((value) => ({ value, label: formatNumber(value) }))}
          value={readNumber(maxGuests)}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
