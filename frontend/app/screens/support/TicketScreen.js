import { ticketInput } from '@cook/rules';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { api, useApiQuery, useMe } from '../../api';
import {
  Button,
  hasData,
  IconButton,
  MessageBubble,
  MessageField,
  QueryState,
  Screen,
  Text,
} from '../../components';
import { useAction, useAppForm, useLeaveGuard } from '../../forms';
import { t } from '../../locales';
import { formatRecent, joinFacts } from '../../locales/format';
import { standingOf, titleOf } from '../moderation/wording';

function Message({ message: { sender, text, createdAt }, mine }) {
  const signature = sender !== 'user' && t(`support.sender.${sender}`);
  return (
    <MessageBubble
      mine={mine}
      text={text ?? t('support.acknowledgement')}
      caption={joinFacts(signature, formatRecent(createdAt))}
    />
  );
}

/** Keeps the newest message in view when one arrives, and when the keyboard takes up room. */
function Messages({ messages, moderating }) {
  const scroll = useRef(null);
  const showNewest = () => scroll.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4 py-3"
      onContentSizeChange={showNewest}
      onLayout={showNewest}
    >
      {messages.map((message) => (
        <Message key={message.id} message={message} mine={moderating !== (message.sender === 'user')} />
      ))}
    </ScrollView>
  );
}

function Reply({ id }) {
  const form = useAppForm({
    schema: ticketInput,
    defaultValues: { text: '' },
    send: (message) => api.post(`/support/tickets/${id}/messages`, message),
    onSuccess: () => form.reset({ text: '' }),
  });
  useLeaveGuard(form);
  const { error, ...field } = form.field('text');
  return (
    <>
      {error ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      <View className="flex-row items-end gap-2">
        <MessageField name={t('support.message')} {...field} />
        <IconButton
          icon="paper-airplane"
          variant="filled"
          label={t('support.send')}
          disabled={form.busy || !field.value.trim()}
          onPress={form.submit}
        />
      </View>
    </>
  );
}

export function TicketScreen({ route }) {
  const { id } = route.params;
  const moderating = useMe().role === 'moderator';
  const query = useApiQuery(`/support/tickets/${id}`, undefined, { meta: { persist: !moderating } });
  const close = useAction(() => api.post(`/moderation/tickets/${id}/close`));
  const ticket = hasData(query) ? query.data : null;
  const asker = moderating && ticket?.user;

  return (
    <Screen
      title={asker ? titleOf(asker) : t('support.title')}
      subtitle={ticket && joinFacts(t(`support.status.${ticket.status}`), asker && standingOf(asker))}
      actions={
        asker && ticket.status !== 'closed' ? (
          <Button variant="link" label={t('support.close')} busy={close.isPending} onPress={close.mutate} />
        ) : null
      }
      header={<View className="h-1.5 border-b border-accent" />}
      footer={ticket && <Reply id={id} />}
      scroll={false}
    >
      <QueryState query={query}>
        {({ messages }) => <Messages messages={messages} moderating={moderating} />}
      </QueryState>
    </Screen>
  );
}
