import { LIMITS } from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text, toast } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';

/**
 * The professionals ticked for Compare. The third tick opens it, and a fourth is refused.
 * `need` goes along as Compare's other params: a search's filters, or `{ jobId }`.
 */
export function useTicks(need = {}) {
  const [ticked, setTicked] = useState({ ids: [] });
  // Ticks belong to one category: a caterer is not compared with a house cook by accident.
  const ids = ticked.category === need.category ? ticked.ids : [];
  const setIds = (chosen) => setTicked({ ids: chosen, category: need.category });
  const compare = (chosen) => goTo('Compare', { ...need, ids: chosen.join(',') });

  function toggle(id) {
    if (ids.includes(id)) return setIds(ids.filter((other) => other !== id));
    if (ids.length === LIMITS.compare)
      return toast(t('search.ticks.full', { max: LIMITS.compare }), { icon: 'info' });
    const chosen = [...ids, id];
    setIds(chosen);
    if (chosen.length === LIMITS.compare) compare(chosen);
  }

  return {
    ids,
    clear: () => setIds([]),
    compare: () => compare(ids),
    /** The props that give a ProCard its box. */
    cardProps: (id) => ({ ticked: ids.includes(id), onTick: () => toggle(id) }),
  };
}

/** A Screen's footer while anything is ticked. */
export function TickBar({ ticks }) {
  return (
    <View className="flex-row items-center gap-2">
      <Text role="status" bold grow>
        {t('search.ticks.count', { ticked: ticks.ids.length, max: LIMITS.compare })}
      </Text>
      <Button variant="link" label={t('common.clear')} onPress={ticks.clear} />
      <Button
        size="small"
        icon="columns"
        label={t('search.compare.title')}
        disabled={ticks.ids.length < 2}
        onPress={ticks.compare}
      />
    </View>
  );
}
