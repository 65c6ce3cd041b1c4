import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

const KEPT_FOR_MS = 7 * 24 * 60 * 60_000;
const STORED_PAGES = 4;
// Android cannot read back a stored value over about 2 MB, and a Hindi character takes three bytes.
const STORED_CHARACTERS = 600_000;
const STORED_AFTER_MS = 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_FOR_MS,
      retry: (failures, error) => failures < 1 && (error.status === 0 || error.status >= 500),
    },
    // A write goes only when the user taps: it is never retried, or held until the network returns.
    mutations: { retry: false, networkMode: 'always', gcTime: 0 },
  },
});

function withFirstPages(query) {
  const { data } = query.state;
  if (!data?.pages) return query;
  const first = {
    pages: data.pages.slice(0, STORED_PAGES),
    pageParams: data.pageParams.slice(0, STORED_PAGES),
  };
  return { ...query, state: { ...query.state, data: first } };
}

/** Stores the most recently fetched replies that fit. */
export function serializeCache(cache) {
  let room = STORED_CHARACTERS;
  const queries = cache.clientState.queries
    .map(withFirstPages)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** The library writes at the first change, which is while a tap is being answered. This waits, and writes once. */
function storingLater(persister) {
  let waiting = null;
  function store() {
    persister.persistClient(waiting);
    waiting = null;
  }
  function persistClient(cache) {
    if (!waiting) setTimeout(store, STORED_AFTER_MS);
    waiting = cache;
  }
  return { ...persister, persistClient };
}

export const persistOptions = {
  persister: storingLater(
    createAsyncStoragePersister({ storage: AsyncStorage, serialize: serializeCache, throttleTime: 0 }),
  ),
  maxAge: KEPT_FOR_MS,
  dehydrateOptions: {
    // A reply stays readable after a refresh that found no network, but not after the server withdrew it.
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.persist !== false && !isRefusal(state.error),
    shouldDehydrateMutation: () => false,
  },
};

export const isRefusal = (error) => error?.status >= 400 && error.status < 500 && error.status !== 429;

/** Refreshes what is on screen now, and everything else when it is next shown. */
export function refreshAll() {
  queryClient.invalidateQueries();
}
