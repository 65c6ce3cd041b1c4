import { DELETION } from '@cook/rules';
import { View } from 'react-native';
import { forgetReceipt, useReceipt } from '../../api';
import { Button, Card, EmptyState, Screen } from '../../components';
import { t } from '../../locales';
import { formatClock, formatLongDate } from '../../locales/format';
import { Lines } from './Lines';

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
            t('account.deletion.changeMind'),
            t('account.receipt.backups', DELETION),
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

export function ReceiptScreen() {
  const receipt = useReceipt();
  return (
    <Screen
      title={t('account.receipt.title')}
      footer={<Button label={t('common.done')} onPress={forgetReceipt} />}
    >
      {receipt.erased ? <Erased /> : <Requested purgeAt={receipt.purgeAt} />}
    </Screen>
  );
}
