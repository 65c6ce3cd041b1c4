// What this hirer searched for and looked at. It stays on the device, and signing out clears it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../api';

/** A stored list of strings, newest first, with no repeats. */
function recentList(key, length) {
  const query = {
    queryKey: ['device', key],
    queryFn: () =>
      AsyncStorage.getItem(key)
        .then((stored) => JSON.parse(stored) ?? [])
        .catch(() => []),
    networkMode: 'always',
    staleTime: 'static',
    meta: { persist: false },
  };

  async function update(change) {
    await queryClient.ensureQueryData(query);
    const items = queryClient.setQueryData(query.queryKey, change);
    // A full disk costs only the history.
    await AsyncStorage.setItem(key, JSON.stringify(items)).catch(() => {});
  }

  return {
    useItems: () => useQuery(query).data ?? [],
    add: (item) => update((items) => [item, ...items.filter((other) => other !== item)].slice(0, length)),
    clear: () => update(() => []),
  };
}

/** Each is a search's params, as JSON. */
export const recentSearches = recentList('recentSearches', 5);

/** Only ids are kept, so someone who deletes their account drops out when the list is next shown. */
export const recentlyViewed = recentList('recentlyViewed', 10);
