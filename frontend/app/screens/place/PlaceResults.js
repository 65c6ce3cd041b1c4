import { snap } from '@cook/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from '../../api';
import { Card, EmptyState, QueryState, Row, Text } from '../../components';
import { t } from '../../locales';
import { joinFacts, placeName } from '../../locales/format';

/** Places that match `text`, favouring those around `near`. */
export function PlaceResults({ text, near, onChoose }) {
  const query = useApiQuery(
    '/geo/locality',
    { q: text, ...(near && snap(near)) },
    { placeholderData: keepPreviousData, staleTime: Infinity, meta: { persist: false } },
  );
  const empty = <EmptyState icon="search" title={t('place.none.title')} message={t('place.none.message')} />;

  // Offline, the results for earlier text would pass for the answer to this one.
  return (
    <QueryState
      query={query.isPaused && query.isPlaceholderData ? { ...query, data: undefined } : query}
      empty={empty}
    >
      {({ items }) => (
        <>
          <Card flush>
            {items.map((place, index) => (
              <Row
                key={`${place.locality} ${place.lat} ${place.lng}`}
                divider={index > 0}
                icon="location"
                title={placeName(place.locality)}
                subtitle={joinFacts(...new Set([place.city, place.state].map(placeName)))}
                onPress={() => onChoose(place)}
                testID="place-result"
              />
            ))}
          </Card>
          <Text variant="small" center>
            {t('place.credit')}
          </Text>
        </>
      )}
    </QueryState>
  );
}
