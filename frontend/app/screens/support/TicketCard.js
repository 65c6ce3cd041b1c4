import { Card, StatusPill, Text } from '../../components';
import { t } from '../../locales';
import { formatDateTime } from '../../locales/format';
import { goTo } from '../../navigation/goTo';

const TONES = { waiting: 'amber', answered: 'green', closed: 'grey' };

export function TicketCard({ ticket: { id, status, subject, createdAt }, title }) {
  const pill = <StatusPill tone={TONES[status]} label={t(`support.status.${status}`)} />;
  return (
    <Card
      icon="comment"
      title={title || t('support.title')}
      aside={pill}
      onPress={() => goTo('Ticket', { id })}
    >
      <Text numberOfLines={2}>{subject}</Text>
      <Text variant="small">{formatDateTime(createdAt)}</Text>
    </Card>
  );
}
