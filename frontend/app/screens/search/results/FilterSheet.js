import { CATEGORIES, guestProblem, isEvent, readNumber } from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Sheet, UsualRange } from '../../../components';
import { t } from '../../../locales';
import { askedFilters, changeFilters, placeOf } from '../filters';
import { FilterFields } from './FilterFields';

const FOR_EVERYONE = ['weekdays', 'from', 'menuType', 'cuisine', 'language', 'minRating', 'verifiedOnly'];
/** On its own, one of these needs several taps, and so waits for the button. */
const TAKES_SEVERAL_TAPS = ['guestCount', 'date', 'meals', 'weekdays'];

/** An event is often held away from home, so it is also asked where. */
const questionsOf = (draft) => [...askedFilters(draft), ...(isEvent(draft.category) ? ['locality'] : [])];

/** The ways in which the sheet opens, besides for a single filter. */
const PARTS = {
  all: {
    title: () => t('search.filters.title'),
    names: (draft) => [
      'category',
      'locality',
      'radiusKm',
      ...askedFilters(draft),
      ...(CATEGORIES[draft.category]?.filters ?? []),
      ...FOR_EVERYONE,
    ],
  },
  category: { title: () => t('search.filters.need'), names: (draft) => ['category', ...questionsOf(draft)] },
  task: { title: ({ category }) => t(`search.task.${category}`), names: questionsOf },
};

/** Why the guest count does not suit the search's category, or null. A search may leave it out. */
export const guestsProblem = ({ category, guestCount }) =>
  readNumber(guestCount) === null ? null : guestProblem(category, guestCount);

/** Edits `part` of a search: `all`, its `category`, what its `task` asks for, or one filter by name. */
export function FilterSheet({ part, filters, home, onPickPlace, onApply, onClose }) {
  const [draft, setDraft] = useState(filters);
  const place = placeOf(draft, home);
  const layout = PARTS[part];
  const waits = Boolean(layout) || TAKES_SEVERAL_TAPS.includes(part);

  function change(changes) {
    const next = changeFilters(draft, changes);
    if (waits) setDraft(next);
    else onApply(next);
  }

  const footer = (
    <View className="flex-row items-center gap-4">
      {part === 'all' ? (
        <Button
          variant="link"
          label={t('search.filters.reset')}
          onPress={() => setDraft(changeFilters({}, {}))}
        />
      ) : null}
      <Button
        grow
        label={t('search.filters.show')}
        disabled={Boolean(guestsProblem(draft))}
        onPress={() => onApply(draft)}
      />
    </View>
  );

  return (
    <Sheet
      open
      onClose={onClose}
      title={layout?.title(draft) ?? t('search.filters.title')}
      footer={waits ? footer : null}
    >
      <FilterFields
        names={[...new Set(layout?.names(draft) ?? [part])]}
        filters={draft}
        change={change}
        place={place}
        onPickPlace={() => onPickPlace(draft)}
      />
      {layout && draft.category ? <UsualRange category={draft.category} place={place} /> : null}
    </Sheet>
  );
}
