import { ticketInput } from '@cook/rules';
import { View } from 'react-native';
import { api, useApiQuery, useMe } from '../../api';
import { Button, Input, QueryState, Screen, Text } from '../../components';
import { useAction, useAppForm, useLeaveGuard } from '../../forms';
import { t } from '../../locales';
import { formatRecent, joinFacts } from '../../locales/format';

function Message({ message: { sender, text, createdAt }, own }) {
  return (
    <View
      className={`max-w-[85%] rounded-result px-3.5 py-2 ${own ? 'self-end bg-tint' : 'self-start bg-card'}`}
    >
      <Text selectable>{text ?? t('support.acknowledgement')}</Text>
      <Text variant="small">{joinFacts(t(`support.sender.${sender}`), formatRecent(createdAt))}</Text>
    </View>
  );
}

export function TicketScreen({ route }) {
  const { id } = route.params;
  const moderating = useMe().role === 'moderator';
  const query = useApiQuery(`/support/tickets/${id}`, undefined, { meta: { persist: !moderating } });
  const close = useAction(() => api.post(`/moderation/tickets/${id}/close`));
  const form = useAppForm({
    schema: ticketInput,
    defaultValues: { text: '' },
    send: (message) => api.post(`/support/tickets/${id}/messages`, message),
    onSuccess: () => form.reset({ text: '' }),
  });
  useLeaveGuard(form);
  const ticket = query.data;
  const canClose = moderating && ticket && ticket.status !== 'closed';

  return (
    <Screen
      title={(moderating && ticket?.user.name) || t('support.title')}
      subtitle={ticket && t(`support.status.${ticket.status}`)}
      actions={canClose ? <Button variant="link" label={t('support.close')} onPress={close.mutate} /> : null}
      footer={
        <View className="flex-row items-start gap-2">
          <Input
            grow
            name={t('support.message')}
            placeholder={t('support.message')}
            {...form.field('text')}
          />
          <Button label={t('support.send')} busy={form.busy} onPress={form.submit} />
        </View>
      }
    >
      <QueryState query={query}>
        {({ messages }) =>
          messages.map((message) => (
            <Message
              key={message.id}
              message={message}
              own={message.sender === (moderating ? 'moderator' : 'user')}
            />
          ))
        }
      </QueryState>
    </Screen>
  );
}
