import { canRestore, purgeTime } from '@cook/rules';
import { useState } from 'react';
import { api, useMe } from '../../api';
import { Button, Card, confirm, Notice, Screen, Text, toast } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';
import { formatClock, formatLongDate } from '../../locales/format';
import { SignOutLink } from '../auth/SignOutLink';
import { contactOf } from './contact';
import { useLeaving } from './useLeaving';

// The reply waits until the database's files have been cleared.
const ERASE_TIMEOUT_MS = 180_000;

async function eraseNow() {
  await api.post('/me/deletion/erase', undefined, { timeout: ERASE_TIMEOUT_MS });
  return { erased: true };
}

/** All that someone can reach while their account waits for its purge. */
export function RestoreScreen() {
  const me = useMe();
  const [restorable] = useState(() => canRestore(me.deletionRequestedAt, new Date()));
  const purgeAt = purgeTime(me.deletionRequestedAt).toISOString();
  const suspended = Boolean(me.suspensionReason);
  const erase = useLeaving(eraseNow);
  const restore = useAction(() => api.post('/me/deletion/restore'), {
    onSuccess: () => toast(t('account.restore.done')),
  });

  async function askToErase() {
    const agreed = await confirm({
      title: t('account.restore.ask'),
      message: t('account.restore.askAbout'),
      confirmLabel: t('account.restore.yes'),
      danger: true,
    });
    if (agreed) erase.mutate();
  }

  return (
    <Screen title={t('account.restore.title')} subtitle={contactOf(me)}>
      <Notice
        icon="clock"
        text={t('account.restore.when', { date: formatLongDate(purgeAt), time: formatClock(purgeAt) })}
      />
      {restorable ? (
        <Card icon="history" title={t('account.restore.heading')}>
          <Text>{t('account.restore.about')}</Text>
          {suspended ? <Text>{t('account.restore.stillSuspended')}</Text> : null}
          <Button
            label={t('account.restore.restore')}
            busy={restore.isPending}
            disabled={erase.isPending}
            onPress={restore.mutate}
          />
        </Card>
      ) : null}
      <Card icon="trash" title={t('account.restore.eraseHeading')}>
        <Text>{t(suspended ? 'errors.erase_suspended' : 'account.restore.eraseAbout')}</Text>
        {suspended ? null : (
          <Button
            variant="danger"
            label={t('account.restore.erase')}
            busy={erase.isPending}
            disabled={restore.isPending}
            onPress={askToErase}
          />
        )}
      </Card>
      <Text tone="muted" center>
        {t('account.restore.leave')}
      </Text>
      <SignOutLink />
    </Screen>
  );
}
