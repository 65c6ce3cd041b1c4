import { useMe } from '../../api';
import { Button, Card, Notice, Screen, Text } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { DataCard, DisplayCard, LinkRows, SignOutButton } from './sections';

export function SuspendedScreen() {
  const { suspensionReason } = useMe();
  return (
    <Screen title={t('account.suspended.title')}>
      <Card icon="stop" title={t('account.suspended.why')}>
        <Notice tone="red" text={suspensionReason} />
        <Text>{t('account.suspended.about')}</Text>
        <Button icon="question" label={t('account.suspended.support')} onPress={() => goTo('Support')} />
      </Card>
      <Card flush>
        <LinkRows screens={['Chats', 'Notifications']} />
      </Card>
      <DataCard />
      <DisplayCard />
      <SignOutButton />
    </Screen>
  );
}
