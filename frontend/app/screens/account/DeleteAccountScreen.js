import { useState } from 'react';
import { api, useApiQuery, useMe } from '../../api';
import { Button, Card, Checkbox, confirm, hasData, QueryState, Screen, Text } from '../../components';
import { t } from '../../locales';
import { formatLongDate } from '../../locales/format';
import { contactOf } from './contact';
import { Lines } from './Lines';
import { useDownload } from './useDownload';
import { useLeaving } from './useLeaving';

/** A sentence for each of these counts that is not 0. */
const counted = (preview, names) =>
  names.map((name) => preview[name] && t(`account.deletion.counts.${name}`, { count: preview[name] }));

function Consequences({ preview, removeReviews, setRemoveReviews }) {
  const kept = counted(preview, removeReviews ? ['hires'] : ['hires', 'reviewsWritten']).filter(Boolean);
  return (
    <>
      <Card icon="eye-closed" title={t('account.deletion.now')}>
        <Lines
          lines={[
            t('account.deletion.hidden'),
            ...counted(preview, ['openJobs', 'openApplications', 'openOffers', 'activeHires']),
            t('account.deletion.signedOut'),
          ]}
        />
      </Card>
      <Card icon="trash" title={t('account.deletion.on', { date: formatLongDate(preview.purgeAt) })}>
        <Lines
          lines={[t('account.deletion.erased'), ...counted(preview, ['photos', 'chats', 'reviewsReceived'])]}
        />
        <Text variant="small">{t('account.deletion.changeMind')}</Text>
      </Card>
      <Card icon="star" title={t('account.deletion.stays')}>
        <Lines lines={kept.length > 0 ? kept : [t('account.deletion.nothingStays')]} />
        {preview.reviewsWritten > 0 ? (
          <Checkbox
            label={t('account.deletion.removeReviews')}
            hint={removeReviews ? t('account.deletion.reviewsGo') : undefined}
            value={removeReviews}
            onChange={setRemoveReviews}
          />
        ) : null}
      </Card>
    </>
  );
}

export function DeleteAccountScreen({ navigation }) {
  const me = useMe();
  // Counts and a date from days ago would be wrong, so none are stored.
  const query = useApiQuery('/me/deletion', undefined, { meta: { persist: false } });
  const [removeReviews, setRemoveReviews] = useState(false);
  const download = useDownload();
  const deletion = useLeaving(() => api.post('/me/deletion', { removeReviews }));

  async function ask() {
    const agreed = await confirm({
      title: t('account.deletion.ask'),
      message: t('account.deletion.askAbout', { date: formatLongDate(query.data.purgeAt) }),
      confirmLabel: t('account.deletion.yes'),
      danger: true,
    });
    if (agreed) deletion.mutate();
  }

  const footer = (
    <>
      <Button
        variant="danger"
        label={t('account.deletion.delete')}
        disabled={!hasData(query)}
        busy={deletion.isPending}
        onPress={ask}
      />
      <Button variant="secondary" label={t('account.deletion.keep')} onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen title={t('account.deletion.title')} subtitle={contactOf(me)} footer={footer}>
      <QueryState query={query}>
        {(preview) => (
          <>
            <Consequences
              preview={preview}
              removeReviews={removeReviews}
              setRemoveReviews={setRemoveReviews}
            />
            <Button
              variant="secondary"
              icon="download"
              label={t('account.data.download')}
              busy={download.busy}
              onPress={download.start}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
