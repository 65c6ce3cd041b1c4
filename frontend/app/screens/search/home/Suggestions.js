import { SEARCH_RADII_KM } from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { useApiQuery, useMe } from '../../../api';
import { useMyJobs } from '../../../api/jobs';
import { Card, EmptyState, hasData, IconButton, QueryState, Text } from '../../../components';
import { t, term } from '../../../locales';
import { formatWeekdays, joinFacts } from '../../../locales/format';
import { goTo } from '../../../navigation/goTo';
import { titleOf } from '../../jobs/title';
import { timeText, toParams } from '../filters';
import { PreferencesSheet } from './PreferencesSheet';
import { ProShelf } from './ProShelf';

const preferencesText = ({ category, weekdays, startTime, endTime }) =>
  joinFacts(
    category && term('category', category),
    weekdays.length > 0 && formatWeekdays(weekdays),
    startTime && timeText(startTime, endTime),
  );

export function Suggestions() {
  const { preferences } = useMe();
  const query = useApiQuery('/suggestions');
  const { items = [], jobId, category } = hasData(query) ? query.data : {};
  const job = useMyJobs().data?.items.find(({ id }) => id === jobId);
  const [editing, setEditing] = useState(false);

  const basis = jobId ? job && titleOf(job) : preferences && preferencesText(preferences);
  const widen = {
    variant: 'secondary',
    label: t('search.home.widen', { km: SEARCH_RADII_KM.at(-1) }),
    onPress: () => goTo('Search', toParams({ category, radiusKm: SEARCH_RADII_KM.at(-1) })),
  };

  return (
    <Card
      flush
      testID="suggestions"
      icon="light-bulb"
      title={t('search.home.suggested')}
      aside={
        <View className="-mr-2.5">
          <IconButton icon="sliders" label={t('search.preferences.title')} onPress={() => setEditing(true)} />
        </View>
      }
    >
      {basis ? (
        <View className="-mb-1 px-3.5 pt-2">
          <Text variant="small">{t('search.home.basis', { need: basis })}</Text>
        </View>
      ) : null}
      {items.length > 0 ? (
        <ProShelf pros={items} need={{ category, guestCount: job?.guestCount }} />
      ) : (
        <View className="p-3.5">
          <QueryState compact query={query}>
            {() => <EmptyState compact title={t('search.none.title')} action={widen} />}
          </QueryState>
        </View>
      )}
      {editing ? (
        <PreferencesSheet saved={preferences} followsJob={Boolean(jobId)} onClose={() => setEditing(false)} />
      ) : null}
    </Card>
  );
}
