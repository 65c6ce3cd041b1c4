// Ways back to people and searches. Each card appears only once it has something in it.
import { useApiQuery } from '../../../api';
import { Card } from '../../../components';
import { t } from '../../../locales';
import { goTo } from '../../../navigation/goTo';
import { useFavourites } from '../FavouritesScreen';
import { toParams } from '../filters';
import { recentlyViewed, recentSearches } from '../recent';
import { RecentSearches, useRecentSearches } from '../RecentSearches';
import { BandLink } from './BandLink';
import { ProShelf } from './ProShelf';

const FAVOURITES_SHOWN = 10;

function Shelf({ title, link, ...card }) {
  return <Card flush title={title} aside={<BandLink title={title} {...link} />} {...card} />;
}

export function Favourites() {
  const pros = useFavourites().data?.items ?? [];
  if (pros.length === 0) return null;
  const link = { label: t('search.home.seeAll'), onPress: () => goTo('Favourites') };
  return (
    <Shelf testID="favourites" icon="heart" title={t('search.favourites.title')} link={link}>
      <ProShelf pros={pros.slice(0, FAVOURITES_SHOWN)} />
    </Shelf>
  );
}

export function ViewedLately() {
  const ids = recentlyViewed.useItems();
  const options = { enabled: ids.length > 0, meta: { persist: false } };
  const pros = useApiQuery('/pros', { ids: ids.join(',') }, options).data?.items ?? [];
  if (pros.length === 0) return null;
  const link = { label: t('common.clear'), onPress: recentlyViewed.clear };
  return (
    <Shelf testID="recently-viewed" icon="eye" title={t('search.recent.viewed')} link={link}>
      <ProShelf pros={pros} />
    </Shelf>
  );
}

export function SearchAgain() {
  const searches = useRecentSearches();
  if (searches.length === 0) return null;
  const link = { label: t('common.clear'), onPress: recentSearches.clear };
  return (
    <Shelf testID="recent-searches" icon="search" title={t('search.recent.searches')} link={link}>
      <RecentSearches searches={searches} onRun={(filters) => goTo('Search', toParams(filters))} />
    </Shelf>
  );
}
