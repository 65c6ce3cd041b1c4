import { useEffect, useState } from 'react';
import { useConversation, useConversationWith } from '../../api/conversations';
import { eraseMessages, useMessages } from '../../api/messages';
import { useConnected } from '../../api/socket';
import { hasData, IconButton, Loading, Notice, QueryState, Screen } from '../../components';
import { problemText, t } from '../../locales';
import { CallButton } from './CallButton';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useIsTyping, useReadMark } from './presence';
import { ThreadBar, ThreadMenu } from './ThreadMenu';
import { nameOf } from './wording';

function Waiting({ query }) {
  return (
    <Screen title={t('chat.one')}>
      <QueryState query={query}>{() => <Loading />}</QueryState>
    </Screen>
  );
}

function Thread({ thread }) {
  const { id, other, readOnly, removedPositions } = thread;
  const messages = useMessages(thread);
  const connected = useConnected();
  const typing = useIsTyping(thread);
  const [menuOpen, setMenuOpen] = useState(false);
  useReadMark(id, messages.data?.[0]);
  useEffect(() => eraseMessages(id, removedPositions), [id, removedPositions]);

  const status = connected ? typing && t('chat.typing') : t('chat.connecting');
  return (
    <Screen
      title={nameOf(other)}
      subtitle={status || other.businessName}
      header={<ThreadBar thread={thread} />}
      scroll={false}
      actions={
        other.former ? null : (
          <>
            <CallButton thread={thread} size="small" />
            <IconButton icon="kebab-horizontal" label={t('chat.more')} onPress={() => setMenuOpen(true)} />
          </>
        )
      }
      footer={
        readOnly ? (
          <Notice icon="lock" text={problemText({ code: 'read_only' })} />
        ) : (
          <Composer conversationId={id} />
        )
      }
    >
      <QueryState query={messages}>{(items) => <MessageList thread={thread} messages={items} />}</QueryState>
      <ThreadMenu thread={thread} open={menuOpen} onClose={() => setMenuOpen(false)} />
    </Screen>
  );
}

function ThreadById({ id }) {
  const query = useConversation(id);
  return hasData(query) ? <Thread thread={query.data} /> : <Waiting query={query} />;
}

function ThreadWith({ userId, navigation }) {
  const query = useConversationWith(userId);
  const id = query.data?.id;
  useEffect(() => {
    if (id) navigation.replaceParams({ id });
  }, [id, navigation]);
  return <Waiting query={query} />;
}

/** Takes a thread's `id`, or the `userId` of the person to chat with. */
export function ConversationScreen({ route: { params = {} }, navigation }) {
  if (params.id) return <ThreadById key={params.id} id={params.id} />;
  return <ThreadWith userId={params.userId} navigation={navigation} />;
}
