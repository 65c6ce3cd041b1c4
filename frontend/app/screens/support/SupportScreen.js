import { LIMITS, ticketInput } from '@cook/rules';
import { useState } from 'react';
import { api } from '../../api';
import { Button, Card, Row, Screen, Sheet, Text, TextArea } from '../../components';
import { useAppForm, useLeaveGuard } from '../../forms';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { TicketHistory } from './TicketHistory';

const TOPICS = ['fees', 'phone', 'badge', 'safety'];

export function SupportScreen() {
  const [topic, setTopic] = useState(null);
  const form = useAppForm({
    schema: ticketInput,
    defaultValues: { text: '' },
    send: (message) => api.post('/support/tickets', message),
    onSuccess({ id }) {
      form.reset({ text: '' });
      goTo('Ticket', { id });
    },
  });
  useLeaveGuard(form);

  return (
    <Screen title={t('support.title')}>
      <Card icon="pencil" title={t('support.write')}>
        <TextArea label={t('support.message')} limit={LIMITS.message} {...form.field('text')} />
        <Button label={t('support.send')} busy={form.busy} onPress={form.submit} />
      </Card>
      <Card flush icon="question" title={t('support.answers')}>
        {TOPICS.map((id, index) => (
          <Row
            key={id}
            divider={index > 0}
            title={t(`support.topics.${id}.question`)}
            onPress={() => setTopic(id)}
          />
        ))}
      </Card>
      <TicketHistory />
      {topic ? (
        <Sheet open onClose={() => setTopic(null)} title={t(`support.topics.${topic}.question`)}>
          <Text>{t(`support.topics.${topic}.answer`)}</Text>
        </Sheet>
      ) : null}
    </Screen>
  );
}
