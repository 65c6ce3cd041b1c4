import { usePagedQuery } from '../../api';
import { Button, Card, EmptyState, QueryState, Row, StatusPill } from '../../components';
import { t } from '../../locales';
import { formatDateTime } from '../../locales/format';
import { goTo } from '../../navigation/goTo';

const TONES = { waiting: 'amber', answered: 'green', closed: 'grey' };

export function TicketHistory() {
  const query = usePagedQuery('/support/tickets');
  return (
    <Card flush={query.data?.items.length > 0} icon="history" title={t('support.history')}>
      <QueryState compact query={query} empty={<EmptyState compact title={t('support.noTickets')} />}>
        {({ items }) =>
          items.map(({ id, status, subject, createdAt }, index) => (
            <Row
              key={id}
              divider={index > 0}
              title={formatDateTime(createdAt)}
              subtitle={subject}
              trailing={<StatusPill tone={TONES[status]} label={t(`support.status.${status}`)} />}
              onPress={() => goTo('Ticket', { id })}
            />
          ))
        }
      </QueryState>
      {query.hasNextPage ? (
        <Button
          variant="link"
          label={t('support.older')}
          busy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      ) : null}
    </Card>
  );
}
