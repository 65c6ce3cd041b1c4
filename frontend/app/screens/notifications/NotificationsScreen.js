import { View } from 'react-native';
import { markNotificationsRead, useNotifications } from '../../api/notifications';
import { Button, Card, EmptyState, Icon, PagedList, Screen, Text } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';
import { formatRecent } from '../../locales/format';
import { describeNotification, openNotification } from './subjects';

function NotificationCard({ notification }) {
  const { icon, text } = describeNotification(notification);
  const isNew = !notification.readAt;
  const when = formatRecent(notification.createdAt);
  return (
    <Card
      label={`${isNew ? t('notifications.unread', { text }) : text}, ${when}`}
      onPress={() => openNotification(notification)}
    >
      <View className="flex-row items-center gap-3">
        <View
          className={`h-11 w-11 items-center justify-center rounded-full ${isNew ? 'bg-fill' : 'bg-tint'}`}
        >
          <Icon name={icon} size={20} tone={isNew ? 'on-fill' : 'text'} />
        </View>
        <View className="flex-1">
          <Text tone="strong" bold={isNew}>
            {text}
          </Text>
          <Text variant="small">{when}</Text>
        </View>
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
}

export function NotificationsScreen() {
  const query = useNotifications();
  const readAll = useAction(() => markNotificationsRead());
  const readAllButton = (
    <Button
      variant="secondary"
      size="small"
      icon="check"
      label={t('notifications.readAll')}
      busy={readAll.isPending}
      onPress={readAll.mutate}
    />
  );

  return (
    <Screen
      title={t('notifications.title')}
      scroll={false}
      footer={query.data?.unread ? readAllButton : null}
    >
      <PagedList
        query={query}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={
          <EmptyState icon="bell" title={t('notifications.empty')} message={t('notifications.emptyHint')} />
        }
      />
    </Screen>
  );
}
