import { View } from 'react-native';
import { useMe } from '../../api';
import { useConversations } from '../../api/conversations';
import { Avatar, Badge, Card, EmptyState, PagedList, Screen, Text } from '../../components';
import { t } from '../../locales';
import { formatRecent } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { nameOf, summaryOf } from './wording';

const FIRST_STEPS = { hirer: 'Search', pro: 'Board' };

function previewOf(message, myId) {
  if (!message) return t('chat.noMessages');
  return message.senderId === myId ? t('chat.you', { text: summaryOf(message) }) : summaryOf(message);
}

function ThreadCard({ thread: { id, other, lastMessage, unread }, myId }) {
  const name = nameOf(other);
  const preview = previewOf(lastMessage, myId);
  return (
    <Card
      label={`${unread ? t('common.unread', { label: name, count: unread }) : name}. ${preview}`}
      onPress={() => goTo('Conversation', { id })}
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={other.former ? '' : name} url={other.avatarUrl} size="small" />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" tone="strong" numberOfLines={1} grow>
              {name}
            </Text>
            {lastMessage ? <Text variant="small">{formatRecent(lastMessage.createdAt)}</Text> : null}
          </View>
          <View className="flex-row items-center gap-2">
            <Text tone={unread ? 'text' : 'muted'} bold={unread > 0} numberOfLines={1} grow>
              {preview}
            </Text>
            <Badge count={unread} />
          </View>
        </View>
      </View>
    </Card>
  );
}

export function ChatsScreen() {
  const { id, role, status } = useMe();
  const firstStep = { label: t(`chat.empty.${role}Action`), onPress: () => goTo(FIRST_STEPS[role]) };
  return (
    <Screen title={t('chat.title')} scroll={false}>
      <PagedList
        query={useConversations()}
        renderItem={(thread) => <ThreadCard thread={thread} myId={id} />}
        empty={
          <EmptyState
            icon="comment-discussion"
            title={t('chat.empty.title')}
            message={t(`chat.empty.${role}`)}
            action={status === 'active' ? firstStep : undefined}
          />
        }
      />
    </Screen>
  );
}
