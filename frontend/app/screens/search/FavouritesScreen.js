import { usePagedQuery } from '../../api';
import { EmptyState, PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { ProCard } from './ProCard';
import { TickBar, useTicks } from './ticks';

export const useFavourites = () => usePagedQuery('/favourites');

export function FavouritesScreen() {
  const ticks = useTicks();
  return (
    <Screen
      title={t('search.favourites.title')}
      scroll={false}
      footer={ticks.ids.length > 0 && <TickBar ticks={ticks} />}
    >
      <PagedList
        query={useFavourites()}
        renderItem={(pro) => (
          <ProCard pro={pro} onPress={() => goTo('ProDetail', { id: pro.id })} {...ticks.cardProps(pro.id)} />
        )}
        empty={
          <EmptyState
            icon="heart"
            title={t('search.favourites.none')}
            message={t('search.favourites.how')}
            action={{ label: t('search.findCook'), onPress: () => goTo('Search') }}
          />
        }
      />
    </Screen>
  );
}
