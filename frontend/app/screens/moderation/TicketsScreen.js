import { TICKET_STATUSES } from '@cook/rules';
import { Card, Text } from '../../components';
import { formatRecent } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { StatusQueue } from './Queue';
import { standingOf, titleOf } from './wording';

function Ticket({ item: { id, user, subject, createdAt } }) {
  return (
    <Card
      icon="comment"
      title={titleOf(user)}
      aside={
        <Text variant="small" tone="text">
          {formatRecent(createdAt)}
        </Text>
      }
      onPress={() => goTo('Ticket', { id })}
    >
      <Text numberOfLines={2}>{subject}</Text>
      <Text variant="small">{standingOf(user)}</Text>
    </Card>
  );
}

export function TicketsScreen() {
  return (
    <StatusQueue
      name="tickets"
      path="/moderation/tickets"
      statuses={TICKET_STATUSES}
      words="support.status"
      Item={Ticket}
    />
  );
}
