import { useInfiniteQuery, usePrefetchInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { api } from './client';

/** False inside a screen that is covered or on another tab. Its queries then rest until it is shown again. */
export const ScreenVisible = createContext(true);

export const queryKey = (path, params) => (params ? [path, params] : [path]);

export const apiQuery = (path, params) => ({
  queryKey: queryKey(path, params),
  queryFn: ({ signal }) => api.get(path, { params, signal }),
});

/** GET `path`. The options are TanStack Query's; `meta: { persist: false }` keeps a reply off the disk. */
export function useApiQuery(path, params, options) {
  return useQuery({ ...apiQuery(path, params), subscribed: useContext(ScreenVisible), ...options });
}

// A row that moved between two requests can be on both pages.
function joinPages({ pages }) {
  const items = pages.flatMap((page) => page.items);
  return { ...pages[0], items: [...new Map(items.map((item) => [item.id ?? item, item])).values()] };
}

const pagedQuery = (path, params) => ({
  queryKey: [...queryKey(path, params), 'pages'],
  queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
});

/** GET a list of `{ items, nextCursor }`. `data` is the first page, holding the items of all loaded pages. */
export function usePagedQuery(path, params, options) {
  return useInfiniteQuery({
    ...pagedQuery(path, params),
    select: joinPages,
    subscribed: useContext(ScreenVisible),
    ...options,
  });
}

/** Fetches the first page of a list that is likely to be opened next, unless the device has a copy. */
export function usePagesAhead(path, params) {
  usePrefetchInfiniteQuery(pagedQuery(path, params));
}
