import { DELETION } from '@cook/rules';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, Card, EmptyState, Screen } from '../../components';
import { t } from '../../locales';
import { formatClock, formatLongDate } from '../../locales/format';
import { Lines } from './Lines';
import { forgetReceipt, useReceipt } from './receipt';

function Requested({ purgeAt }) {
  const when = { date: formatLongDate(purgeAt), time: formatClock(purgeAt) };
  return (
    <>
      <View>
        <EmptyState
          icon="eye-closed"
          title={t('account.receipt.hidden')}
          message={t('account.receipt.cleared')}
        />
      </View>
      <Card icon="trash" title={t('account.deletion.on', when)}>
        <Lines
          lines={[
            t('account.receipt.purge', when),
            t('account.receipt.backups', DELETION),
            t('account.deletion.changeMind'),
          ]}
        />
      </Card>
    </>
  );
}

function Erased() {
  return (
    <>
      <View>
        <EmptyState icon="check" title={t('account.receipt.erased')} message={t('account.receipt.cleared')} />
      </View>
      <Card icon="info" title={t('account.receipt.next')}>
        <Lines lines={[t('account.receipt.backups', DELETION), t('account.receipt.newAccount')]} />
      </Card>
    </>
  );
}

export function ReceiptScreen({ navigation }) {
  const [{ receipt }] = useState(useReceipt.getState);
  const close = () => navigation.popTo('Welcome');

  // A receipt is shown once. After a reload there is none.
  useEffect(() => {
    if (receipt) forgetReceipt();
    else navigation.popTo('Welcome');
  }, [receipt, navigation]);

  if (!receipt) return null;
  return (
    <Screen title={t('account.receipt.title')} footer={<Button label={t('common.done')} onPress={close} />}>
      {receipt.erased ? <Erased /> : <Requested purgeAt={receipt.purgeAt} />}
    </Screen>
  );
}
