import { codeRequest } from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { useConfigQuery } from '../../api';
import { Button, CategoryPicture, Screen, Text } from '../../components';
import { APP_NAME } from '../../device/appName';
import { useAppForm } from '../../forms';
import { t } from '../../locales';
import { ContactInput } from './ContactInput';
import { LanguageSwitch } from './LanguageSwitch';
import { LegalLinks } from './LegalLinks';
import { ensureCode } from './pendingCode';
import { SampleAccounts } from './SampleAccounts';

export function WelcomeScreen({ navigation }) {
  const { channels = ['phone'], demo } = useConfigQuery().data ?? {};
  const [preferred, setPreferred] = useState('phone');
  const channel = channels.includes(preferred) ? preferred : channels[0];
  const otherChannel = channels.find((other) => other !== channel);

  const form = useAppForm({
    schema: codeRequest,
    defaultValues: { phone: '', email: '' },
    prepare: (values) => ({ [channel]: values[channel] }),
    send: ensureCode,
    onSuccess: () => navigation.navigate('Code'),
  });

  function switchChannel() {
    form.reset(form.values);
    setPreferred(otherChannel);
  }

  return (
    <Screen>
      <View className="mt-3 grow gap-3 rounded-card border-b border-strong bg-panel px-5 pb-2 pt-3">
        <LanguageSwitch />
        <View className="grow items-center justify-center pb-6">
          <View className="mb-3 h-36 w-36 items-center justify-center rounded-full bg-page">
            <CategoryPicture category="house_cook" size={100} />
          </View>
          <Text variant="display" role="heading" center>
            {APP_NAME}
          </Text>
          <Text variant="lead" center>
            {t('auth.tagline')}
          </Text>
        </View>
        <ContactInput
          key={channel}
          channel={channel}
          {...form.field(channel)}
          onSubmitEditing={form.submit}
        />
        <Button label={t('auth.sendCode')} busy={form.busy} onPress={form.submit} />
        {otherChannel ? (
          <Button variant="secondary" label={t(`auth.${otherChannel}.instead`)} onPress={switchChannel} />
        ) : null}
        {demo ? <SampleAccounts demo={demo} /> : null}
        <LegalLinks />
      </View>
    </Screen>
  );
}
