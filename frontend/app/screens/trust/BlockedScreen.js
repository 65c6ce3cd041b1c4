import { api, usePagedQuery } from '../../api';
import { Avatar, Button, Card, EmptyState, PagedList, Row, Screen } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';

export function BlockedScreen() {
  const query = usePagedQuery('/blocks');
  const unblock = useAction((id) => api.delete(`/blocks/${id}`));
  return (
    <Screen title={t('trust.block.list')} scroll={false}>
      <PagedList
        query={query}
        empty={<EmptyState icon="blocked" title={t('trust.block.none')} />}
        renderItem={({ id, name, avatarUrl }) => (
          <Card flush>
            <Row
              title={name}
              leading={<Avatar name={name} url={avatarUrl} size="small" />}
              trailing={
                <Button
                  size="small"
                  variant="secondary"
                  label={t('trust.block.undo')}
                  onPress={() => unblock.mutate(id)}
                />
              }
            />
          </Card>
        )}
      />
    </Screen>
  );
}
