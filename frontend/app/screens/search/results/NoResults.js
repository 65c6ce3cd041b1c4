import { View } from 'react-native';
import { useApiQuery } from '../../../api';
import { Button, EmptyState } from '../../../components';
import { t } from '../../../locales';
import { activeFilters, filterText } from '../filters';
import { filtersLike } from './typedWords';

const DROPS_OFFERED = 3;
/** These are the need itself, and are never given up. */
const KEPT = ['category', 'guestCount', 'locality', 'radiusKm'];

const without = (names) => Object.fromEntries(names.map((name) => [name, null]));

const cooks = ({ count, more }) =>
  more ? t('search.none.many', { count }) : t('search.none.cooks', { count });

/** An empty search, with each way out and what it would find. */
export function NoResults({ query, filters, onChange, onPost }) {
  const help = useApiQuery('/search/help', query, { meta: { persist: false } }).data;

  const extras = activeFilters(filters).filter((name) => !KEPT.includes(name));
  const needsFreshStart = extras.length > 0 && help?.widen === null && help.drop.length === 0;

  function dropButton(drop) {
    const names = drop.filters.filter((name) => name !== 'to');
    const filter = names.map((name) => filterText(name, filters)).join(', ');
    return (
      <Button
        key={names[0]}
        variant="secondary"
        size="small"
        label={t('search.none.drop', { filter, cooks: cooks(drop) })}
        onPress={() => onChange(without(names))}
      />
    );
  }

  return (
    <EmptyState icon="search" title={t('search.none.title')}>
      <View className="gap-2 self-stretch">
        {filtersLike(filters.q).map(({ name, title, changes }) => (
          <Button
            key={name}
            size="small"
            label={t('search.none.meant', { title })}
            onPress={() => onChange(changes)}
          />
        ))}
        {help?.widen ? (
          <Button
            label={t('search.none.widen', { cooks: cooks(help.widen), km: help.widen.radiusKm })}
            onPress={() => onChange({ radiusKm: help.widen.radiusKm })}
          />
        ) : null}
        {help?.drop.slice(0, DROPS_OFFERED).map(dropButton)}
        {needsFreshStart ? (
          <Button label={t('search.none.clear')} onPress={() => onChange(without(extras))} />
        ) : null}
        <Button variant="secondary" size="small" icon="plus" label={t('search.none.post')} onPress={onPost} />
      </View>
    </EmptyState>
  );
}
