import { useEffect } from 'react';
import { useMe, useToken } from '../../api';
import { pushGateway, SOCKET_PUSH_TOKEN } from '../../api/notifications';
import { keepConnected } from '../../api/socket';
import { toast } from '../../components';
import { navigationRef } from '../../navigation/goTo';
import { describeNotification, openNotification } from '../../screens/notifications/subjects';
import { followCalls } from './calls';
import { refreshLive } from './refresh';

function showAlert(notification) {
  const shown = navigationRef.isReady() && navigationRef.getCurrentRoute();
  const { type, payload } = notification;
  if (type === 'message.new' && shown?.params?.id === payload.conversationId) return;
  const { text, icon } = describeNotification(notification);
  toast(text, { icon, onPress: () => openNotification(notification) });
}

/** Runs the socket and all that follows it, for a user who has signed up and is not being deleted. */
export function useLiveUpdates() {
  const token = useToken();
  const me = useMe();
  const wanted = Boolean(token && me && me.onboarding !== 'role' && !me.deletionRequestedAt);

  useEffect(() => {
    if (!wanted) return undefined;
    pushGateway.register(SOCKET_PUSH_TOKEN);
    const stops = [refreshLive(), followCalls(), pushGateway.onReceive(showAlert), keepConnected(token)];
    return () => stops.forEach((stop) => stop());
  }, [wanted, token]);
}
