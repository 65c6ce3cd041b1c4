import { isEvent, TIME_PRESETS } from '@cook/rules';
import { ScrollView } from 'react-native';
import { Chip } from '../../../components';
import { t } from '../../../locales';
import { placeName } from '../../../locales/format';
import { activeFilters, askedFilters, filterText } from '../filters';
import { filtersLike } from './typedWords';

const ROW = { gap: 6, paddingHorizontal: 16 };

const during = (preset) => ({ from: TIME_PRESETS[preset].startTime, to: TIME_PRESETS[preset].endTime });

/** Filters that one tap turns on or off. Each keeps its place in the row while it does. */
const shortcutsFor = ({ category }) => ({
  from: during(isEvent(category) ? 'evening' : 'morning'),
  verifiedOnly: { verifiedOnly: true },
  menuType: { menuType: 'veg' },
  minRating: { minRating: 4 },
});

/** The search at a glance. A chip either opens its filter with `onEdit(name)`, or makes a change at once. */
export function QuickChips({ filters, place, onEdit, onChange }) {
  const asked = askedFilters(filters);
  const unanswered = asked.filter((name) => !(name in filters));
  const shortcuts = Object.entries(shortcutsFor(filters)).filter(([name]) => !asked.includes(name));
  const shownElsewhere = ['category', 'locality', 'q', ...shortcuts.map(([name]) => name)];
  const inUse = activeFilters(filters).filter((name) => !shownElsewhere.includes(name));

  function opener(name) {
    const title = t(`search.filters.${name}`);
    const text = name in filters && filterText(name, filters);
    return (
      <Chip
        key={name}
        label={text || title}
        name={text ? `${title}: ${text}` : t('common.addTo', { label: title })}
        icon={text ? undefined : 'plus'}
        selected={Boolean(text)}
        onPress={() => onEdit(name)}
      />
    );
  }

  return (
    <ScrollView
      // A new category or text puts new chips at the start, so the row goes back there.
      key={`${filters.category} ${filters.q}`}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={ROW}
    >
      {filtersLike(filters.q).map(({ name, title, changes }) => (
        <Chip key={name} icon="search" label={title} name={name} onPress={() => onChange(changes)} />
      ))}
      {opener('category')}
      <Chip
        icon="location"
        label={placeName(place.locality)}
        name={`${t('search.filters.locality')}: ${placeName(place.locality)}`}
        selected={'locality' in filters}
        onPress={() => onEdit('locality')}
      />
      {[...inUse, ...unanswered].map(opener)}
      {shortcuts.map(([name, changes]) => (
        <Chip
          key={name}
          role="checkbox"
          label={filterText(name, name in filters ? filters : changes)}
          selected={name in filters}
          onPress={() => onChange(name in filters ? { [name]: null } : changes)}
        />
      ))}
    </ScrollView>
  );
}
