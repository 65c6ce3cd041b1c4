import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { t, useLanguage } from '../locales';
import { Button } from './Button';
import { Loading } from './Loading';
import { hasData, QueryState } from './QueryState';

const PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };
const NO_ITEMS = [];
// New rows arrive at the top, and should be seen there.
const FOLLOW_TOP = { disabled: true };

// How far beyond the screen rows are kept ready. It is FlashList's own choice on phones.
const DRAW_DISTANCE = 250;

const keyOf = (item) => String(item.id);

/** None until the first rows have been painted, as FlashList would hold them back for those out of sight. */
function useDrawDistance(hasRows) {
  const [distance, setDistance] = useState(0);
  useEffect(() => {
    if (!hasRows) return undefined;
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setDistance(DRAW_DISTANCE));
    });
    return () => cancelAnimationFrame(frame);
  }, [hasRows]);
  return distance;
}

const Gap = () => <View className="h-3" />;

function NextPage({ query }) {
  if (query.isFetchingNextPage) return <Loading compact />;
  if (!query.isFetchNextPageError) return null;
  return <Button variant="link" label={t('common.retry')} onPress={query.fetchNextPage} />;
}

/** The list of a `usePagedQuery`, with all its states. Put it in a Screen whose `scroll` is false. */
export function PagedList({ query, renderItem, header, empty, ...listProps }) {
  const language = useLanguage();
  const [refreshing, setRefreshing] = useState(false);
  const items = hasData(query) ? query.data.items : NO_ITEMS;
  const drawDistance = useDrawDistance(items.length > 0);
  const renderRow = useCallback(({ item, index }) => renderItem(item, index), [renderItem]);

  async function refresh() {
    if (query.isPaused) return;
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  return (
    <FlashList
      key={language}
      data={items}
      drawDistance={drawDistance}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      refreshing={refreshing && !query.isPaused}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_TOP}
      contentContainerStyle={PADDING}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={<NextPage query={query} />}
      {...listProps}
    />
  );
}
