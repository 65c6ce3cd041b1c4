import { useState } from 'react';
import { View } from 'react-native';
import { usePagedQuery } from '../../api';
import { ChipGroup, EmptyState, IconButton, PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';

/** A list of the console's. What it shows is never stored on the device. */
export function Queue({ name, path, params, header, empty = t(`moderation.empty.${name}`), Item }) {
  const query = usePagedQuery(path, params, { meta: { persist: false } });
  const toLog = (
    <IconButton icon="log" label={t('moderation.tabs.log')} onPress={() => goTo('ModerationLog')} />
  );
  return (
    <Screen
      title={t(`moderation.tabs.${name}`)}
      actions={name === 'log' ? null : toLog}
      header={header ? <View className="px-4 pb-2">{header}</View> : null}
      scroll={false}
    >
      <PagedList
        query={query}
        // The log has no buttons, so the keys can scroll it only if it takes the focus itself.
        tabIndex={0}
        // The key stops a recycled row from showing one person's file under another's name.
        renderItem={(item) => <Item key={item.id} item={item} />}
        empty={<EmptyState icon="inbox" title={empty} />}
      />
    </Screen>
  );
}

/** A queue that shows one of `statuses` at a time. `words` is the key under which they are named. */
export function StatusQueue({ statuses, words, ...queue }) {
  const [status, setStatus] = useState(statuses[0]);
  const options = statuses.map((value) => ({ value, label: t(`${words}.${value}`) }));
  return (
    <Queue
      {...queue}
      params={{ status }}
      header={<ChipGroup name={t('moderation.show')} options={options} value={status} onChange={setStatus} />}
    />
  );
}
