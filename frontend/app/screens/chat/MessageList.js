import { istDate } from '@cook/rules';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useMe } from '../../api';
import { loadOlderMessages } from '../../api/messages';
import { Button, EmptyState, Sheet, Tag, Text } from '../../components';
import { showFailure } from '../../forms/useAction';
import { t } from '../../locales';
import { formatDate, formatDateTime } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { Bubble, ChatPicture } from './Bubble';
import { nameOf } from './wording';

const PADDING = { paddingHorizontal: 16, paddingVertical: 8 };
// A reader who has scrolled back stays where they are when a message arrives.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const dayOf = (message) => message && istDate(message.createdAt);
const dayName = (day) => (day === istDate(Date.now()) ? t('common.today') : formatDate(day));

/** One message in full: its picture, its words to copy, and Report. */
function MessageSheet({ message, canReport, onClose }) {
  const { id, senderId, text, mediaUrl, createdAt } = message;
  function report() {
    onClose();
    goTo('Report', { kind: 'message', id, userId: senderId });
  }
  return (
    <Sheet open onClose={onClose} title={formatDateTime(createdAt)}>
      {mediaUrl ? <ChatPicture url={mediaUrl} frame="whole" /> : null}
      {text ? (
        <Text variant="lead" tone="strong" selectable>
          {text}
        </Text>
      ) : null}
      {canReport ? (
        <Button variant="secondary" icon="report" label={t('chat.report')} onPress={report} />
      ) : null}
    </Sheet>
  );
}

/** `messages` are newest first. The list is inverted, so it starts at the bottom and "ends" at the oldest. */
export function MessageList({ thread, messages }) {
  const me = useMe();
  const list = useRef(null);
  const [openId, setOpenId] = useState(null);
  const older = useMutation({ mutationFn: () => loadOlderMessages(thread.id) });

  const justSentId = messages[0]?.senderId === me.id && messages[0].id;
  useEffect(() => {
    if (justSentId) list.current?.scrollToOffset({ offset: 0 });
  }, [justSentId]);

  if (messages.length === 0)
    return <EmptyState icon="comment" title={t('chat.noMessages')} message={t('chat.firstMessage')} />;

  const hasOlder = messages.at(-1).position > 1;
  const opened = messages.find((message) => message.id === openId && !message.removed);

  function renderMessage({ item: message, index }) {
    const mine = message.senderId === me.id;
    const day = dayOf(message);
    return (
      <View className="gap-2 py-1">
        {day === dayOf(messages[index + 1]) ? null : (
          <View className="self-center py-1">
            <Tag label={dayName(day)} />
          </View>
        )}
        <Bubble
          message={message}
          mine={mine}
          senderName={mine ? t('chat.me') : nameOf(thread.other)}
          onOpen={setOpenId}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        testID="messages"
        data={messages}
        renderItem={renderMessage}
        initialNumToRender={15}
        contentContainerStyle={PADDING}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_PLACE}
        onEndReached={() => hasOlder && !older.isPending && older.mutate()}
        ListFooterComponent={
          hasOlder ? (
            <Button
              variant="link"
              label={t('chat.earlier')}
              busy={older.isPending}
              onPress={() => older.mutate(undefined, { onError: showFailure })}
            />
          ) : null
        }
      />
      {opened ? (
        <MessageSheet
          message={opened}
          canReport={opened.senderId === thread.other.id && me.status === 'active'}
          onClose={() => setOpenId(null)}
        />
      ) : null}
    </>
  );
}
