import { DELETION } from '@cook/rules';
import { useState } from 'react';
import { api, startSession, useConfigQuery } from '../../api';
import { Button, Card } from '../../components';
import { APP_NAME } from '../../device/appName';
import { t } from '../../locales';
import { LanguageSwitch } from '../auth/LanguageSwitch';
import { LegalLinks } from '../auth/LegalLinks';
import { ContactProof } from './ContactProof';
import { Lines } from './Lines';

const signIn = async (answer) => startSession(await api.post('/auth/otp/verify-existing', answer));

/** The page at /delete-account, for someone with no app. The code leads to the same screen as Settings does. */
export function DeleteByCodeScreen() {
  const { channels = ['phone'] } = useConfigQuery().data ?? {};
  const [turn, setTurn] = useState(0);
  const [channel, next] = [turn, turn + 1].map((index) => channels[index % channels.length]);

  return (
    <ContactProof
      title={t('account.deletion.title')}
      heading={t('account.page.heading', { app: APP_NAME })}
      about={t('account.page.about')}
      channel={channel}
      action={t('account.page.next')}
      prove={signIn}
      aside={
        next === channel ? null : (
          <Button variant="link" label={t(`auth.${next}.instead`)} onPress={() => setTurn(turn + 1)} />
        )
      }
    >
      <Card icon="info" title={t('account.page.what')}>
        <Lines lines={['now', 'later', 'stays'].map((part) => t(`account.page.${part}`, DELETION))} />
      </Card>
      <LanguageSwitch />
      <LegalLinks />
    </ContactProof>
  );
}
