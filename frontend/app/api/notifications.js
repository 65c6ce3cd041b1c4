import { Platform } from 'react-native';
import { api } from './client';
import { queryKey, usePagedQuery } from './queries';
import { queryClient } from './queryClient';
import { onEvent } from './socket';

export const useNotifications = () => usePagedQuery('/notifications');

/** Marks the given notifications as read, or all of them. */
export async function markNotificationsRead(ids) {
  await api.post('/notifications/read', { ids });
  queryClient.invalidateQueries({ queryKey: queryKey('/notifications') });
}

/** With no push vendor to issue one, a device's token only says that the socket is how to reach it. */
export const SOCKET_PUSH_TOKEN = 'socket';

/** The PushGateway. Its failures are silent, because the list of notifications is the source of truth. */
export const pushGateway = {
  register: (token) => api.put('/me/push-token', { token, platform: Platform.OS }).catch(() => {}),
  unregister: () => api.delete('/me/push-token').catch(() => {}),
  /** Gives the function that stops listening. */
  onReceive: (handler) => onEvent('notification.new', handler),
};
