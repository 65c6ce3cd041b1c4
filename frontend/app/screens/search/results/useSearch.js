import { SEARCH_SORTS } from '@cook/rules';
import { useMe, usePagesAhead } from '../../../api';
import { activeFilters, placeOf, readFilters, toParams } from '../filters';
import { recentSearches } from '../recent';
import { searchText } from './typedWords';
import { guestsProblem } from './FilterSheet';

function readSearch(params, home) {
  const filters = readFilters(params);
  const place = placeOf(filters, home);
  const problem = guestsProblem(filters);

  // Across categories, rates are in different units and have no order.
  const sorts = SEARCH_SORTS.filter((id) => id !== 'rate' || filters.category);
  const sort = sorts.find((id) => id === params?.sort) ?? sorts[0];

  const query = { ...filters, q: searchText(filters.q), locality: undefined, lat: place.lat, lng: place.lng };
  return { home, place, filters, problem, query, sort, sorts };
}

/** Gets the results that the Search tab opens with, so that its first visit need not wait for them. */
export function useFirstSearchAhead(home) {
  const { query, sort } = readSearch({}, home);
  usePagesAhead('/search', { ...query, sort });
}

/** The search that the screen's params describe, and the ways to change it. */
export function useSearch({ route, navigation }) {
  const current = readSearch(route.params, useMe().location);

  /** Keeps a search that has more to it than a radius. */
  function remember(search = current.filters) {
    const tidy = readFilters(search);
    if (activeFilters(tidy).length > 1) recentSearches.add(JSON.stringify(toParams(tidy)));
  }

  return {
    ...current,
    remember,
    run: (search) => navigation.replaceParams(toParams({ ...search, sort: route.params?.sort })),
    sortBy: (id) => navigation.setParams({ sort: id }),
  };
}
