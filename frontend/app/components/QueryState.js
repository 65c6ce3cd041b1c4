import { errorText } from '../api/ApiError';
import { isRefusal } from '../api/queryClient';
import { t } from '../locales';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

/** Cached data stays on screen when a refresh fails, unless the server says it is gone or not ours. */
export const hasData = (query) => query.data !== undefined && !isRefusal(query.error);

/** Shows a query's loading, offline or error state, or else `children(data)`, or `empty` for an empty list. */
export function QueryState({ query, empty, compact, children }) {
  if (hasData(query)) return empty && query.data.items.length === 0 ? empty : children(query.data);
  return <NoData query={query} compact={compact} />;
}

/** Why a query has no reply to show: it is loading, offline or has failed. */
export function NoData({ query, compact }) {
  const offline = query.isPaused || query.error?.code === 'offline';
  if (!offline && !query.error) return <Loading compact={compact} />;

  const retry = {
    label: t('common.retry'),
    variant: 'secondary',
    busy: query.isFetching,
    onPress: query.refetch,
  };
  return (
    <EmptyState
      compact={compact}
      icon={offline ? 'cloud-offline' : 'alert'}
      title={offline ? t('common.offline') : errorText(query.error)}
      action={isRefusal(query.error) ? undefined : retry}
    />
  );
}
