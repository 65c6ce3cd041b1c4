import { api, usePagedQuery } from '../../api';
import { Avatar, Button, Card, EmptyState, PagedList, Row, Screen, toast } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';

function BlockedPerson({ person: { id, name, avatarUrl } }) {
  const unblock = useAction(() => api.delete(`/blocks/${id}`), {
    onSuccess: () => toast(t('trust.block.undone')),
  });
  return (
    <Card flush>
      <Row
        title={name}
        leading={<Avatar name={name} url={avatarUrl} size="small" />}
        trailing={
          <Button
            variant="link"
            label={t('trust.block.undo')}
            name={t('trust.block.undoFor', { name })}
            busy={unblock.isPending}
            onPress={unblock.mutate}
          />
        }
      />
    </Card>
  );
}

export function BlockedScreen() {
  const query = usePagedQuery('/blocks');
  return (
    <Screen title={t('trust.block.list')} scroll={false}>
      <PagedList
        query={query}
        empty={<EmptyState icon="blocked" title={t('trust.block.none')} message={t('trust.block.how')} />}
        renderItem={(person) => <BlockedPerson key={person.id} person={person} />}
      />
    </Screen>
  );
}
