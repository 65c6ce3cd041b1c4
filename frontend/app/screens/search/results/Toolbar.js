import { Pressable, View } from 'react-native';
import { Icon, steady, Text } from '../../../components';
import { t } from '../../../locales';

const Tool = steady(function Tool({ icon, label, name = label, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center gap-1.5 active:opacity-70"
    >
      <Icon name={icon} size={14} />
      <Text>{label}</Text>
    </Pressable>
  );
});

/** What to do with the results: sort them, turn the search into a job, or see them on a map. */
export function Toolbar({ sort, onMap, onSort, onPost, onToggleMap }) {
  const order = t(`search.sorts.${sort}`);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 px-4">
      <Tool icon="sort-desc" label={order} name={`${t('search.sort')}: ${order}`} onPress={onSort} />
      <Tool icon="plus" label={t('search.post')} onPress={onPost} />
      <Tool
        icon={onMap ? 'list-unordered' : 'location'}
        label={onMap ? t('search.list') : t('search.map.open')}
        onPress={onToggleMap}
      />
    </View>
  );
}

export function FiltersButton({ count, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={count ? t('search.filters.inUse', { count }) : t('search.filters.title')}
      onPress={() => onPress()}
      className="h-12 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border-b border-strong bg-fill px-3.5 active:opacity-70"
    >
      <Icon name="filter" size={18} tone="on-fill" />
      {count ? (
        <Text variant="heading" tone="on-fill" maxFontSizeMultiplier={1.3}>
          {count}
        </Text>
      ) : null}
    </Pressable>
  );
}
