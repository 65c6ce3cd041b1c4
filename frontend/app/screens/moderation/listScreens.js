import { TICKET_STATUSES } from '@cook/rules';
import { useState } from 'react';
import { Card, ChipGroup, Input, Row, Text } from '../../components';
import { t } from '../../locales';
import { formatDateTime, joinFacts } from '../../locales/format';
import { TicketCard } from '../support/TicketCard';
import { Decision, Queue } from './parts';

export function TicketsScreen() {
  const [status, setStatus] = useState('waiting');
  const options = TICKET_STATUSES.map((value) => ({ value, label: t(`support.status.${value}`) }));
  return (
    <Queue
      name="tickets"
      path="/moderation/tickets"
      params={{ status }}
      filter={<ChipGroup name={t('moderation.show')} options={options} value={status} onChange={setStatus} />}
      renderItem={(ticket) => <TicketCard ticket={ticket} title={ticket.user.name} />}
    />
  );
}

function Person({ user: { id, name, businessName, locality, suspendedAt, suspensionReason } }) {
  const move = suspendedAt
    ? { move: 'reinstate' }
    : { move: 'suspend', needsReason: true, variant: 'danger' };
  return (
    <Card icon="person" title={name}>
      <Text>{joinFacts(businessName, locality, suspensionReason)}</Text>
      <Decision path={`users/${id}`} about={name} {...move} />
    </Card>
  );
}

export function PeopleScreen() {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  return (
    <Queue
      name="people"
      path="/moderation/users"
      params={{ q }}
      filter={
        <Input
          icon="search"
          label={t('moderation.find')}
          hint={t('moderation.findHint')}
          enterKeyHint="search"
          value={typed}
          onChange={setTyped}
          onSubmitEditing={() => setQ(typed)}
        />
      }
      renderItem={(user) => <Person key={user.id} user={user} />}
    />
  );
}

export function LogScreen() {
  return (
    <Queue
      name="log"
      path="/moderation/log"
      renderItem={({ action, user, moderator, reason, createdAt }) => (
        <Card flush>
          <Row
            title={joinFacts(t(`moderation.actions.${action}`), user.name)}
            subtitle={joinFacts(moderator, formatDateTime(createdAt), reason)}
          />
        </Card>
      )}
    />
  );
}
