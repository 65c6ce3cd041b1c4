import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { apiQuery, useApiQuery } from './queries';
import { queryClient } from './queryClient';
import { endSession, ME_KEY, useToken } from './session';

/** It does not rest in a covered screen: most screens read it at their top, and all of one would be redrawn. */
export function useMeQuery(options) {
  return useQuery({ ...apiQuery('/me'), enabled: Boolean(useToken()), staleTime: 60_000, ...options });
}

/** The signed-in user. It is always there on a signed-in screen. */
export const useMe = () => useMeQuery().data;

export const useConfigQuery = () => useApiQuery('/config', undefined, { staleTime: 60_000 });

export async function updateMe(changes) {
  return queryClient.setQueryData(ME_KEY, await api.put('/me', changes));
}

/** The device is cleared even when the server cannot be reached. */
export async function signOut() {
  await api.post('/auth/logout').catch(() => {});
  await endSession();
}
