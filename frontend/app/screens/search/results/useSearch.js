import { SEARCH_SORTS } from '@cook/rules';
import { useMe } from '../../../api';
import { activeFilters, placeOf, readFilters, toParams } from '../filters';
import { recentSearches } from '../recent';
import { searchText } from './typedWords';
import { guestsProblem } from './FilterSheet';

/** The search that the screen's params describe, and the ways to change it. */
export function useSearch({ route, navigation }) {
  const { location: home } = useMe();
  const filters = readFilters(route.params);
  const place = placeOf(filters, home);
  const problem = guestsProblem(filters);

  // Across categories, rates are in different units and have no order.
  const sorts = SEARCH_SORTS.filter((id) => id !== 'rate' || filters.category);
  const sort = sorts.find((id) => id === route.params?.sort) ?? sorts[0];

  const query = { ...filters, q: searchText(filters.q), locality: undefined, lat: place.lat, lng: place.lng };

  /** Keeps a search that has more to it than a radius. */
  function remember(search = filters) {
    const tidy = readFilters(search);
    if (activeFilters(tidy).length > 1) recentSearches.add(JSON.stringify(toParams(tidy)));
  }

  return {
    home,
    place,
    filters,
    problem,
    query,
    sort,
    sorts,
    remember,
    run: (search) => navigation.replaceParams(toParams({ ...search, sort: route.params?.sort })),
    sortBy: (id) => navigation.setParams({ sort: id }),
  };
}
