import { queryKey, useApiQuery } from './queries';
import { queryClient } from './queryClient';

/** A professional's card in the latest search around a point that found them. */
function listedCard(id, { lat, lng }) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKey('/search', { lat, lng }) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((card) => card.id === id);
}

/**
 * A profile, with its distance from `venue` or else from `home`.
 * Until it arrives, `data` may be their card from a search, and `isPlaceholderData` then says so.
 */
export const usePro = (id, { venue, home }) =>
  useApiQuery(`/pros/${id}`, venue, {
    enabled: Boolean(id),
    placeholderData: () => listedCard(id, venue ?? home ?? {}),
  });
