import { useNotifications } from '../../api/notifications';
import { IconButton } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';

export function NotificationBell() {
  const unread = useNotifications().data?.unread;
  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      badge={unread}
      onPress={() => goTo('Notifications')}
    />
  );
}
