import { codeAnswer, validate } from '@cook/rules';
import { useEffect, useState } from 'react';
import { api, startSession, useConfigQuery } from '../../api';
import { Button, Card, Input, Notice, Screen, Text } from '../../components';
import { useAppForm } from '../../forms';
import { t } from '../../locales';
import { formatPhone } from '../../locales/format';
import { forgetCode, requestCode, usePendingCode } from './pendingCode';
import { ResendButton } from './ResendButton';

function CodeForm({ contact }) {
  const resendAt = usePendingCode((pending) => pending.resendAt);
  const demo = useConfigQuery().data?.demo;

  const form = useAppForm({
    schema: codeAnswer,
    defaultValues: { ...contact, code: '' },
    send: (answer) => api.post('/auth/otp/verify', answer),
    onSuccess: async (session) => {
      await startSession(session);
      forgetCode();
    },
  });

  function type(code) {
    form.set('code', code);
    if (validate(codeAnswer, { ...contact, code }).data) form.submit();
  }

  return (
    <Screen
      title={t('auth.code.title')}
      footer={<Button label={t('auth.code.verify')} busy={form.busy} onPress={form.submit} />}
    >
      <Card
        icon={contact.phone ? 'device-mobile' : 'mail'}
        title={contact.phone ? formatPhone(contact.phone) : contact.email}
      >
        <Text>{t('auth.code.sent')}</Text>
        <Input
          label={t('auth.code.label')}
          {...form.field('code')}
          onChange={type}
          onSubmitEditing={form.submit}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          center
        />
        <ResendButton resendAt={resendAt} resend={() => requestCode(contact)} />
      </Card>
      {demo ? <Notice text={t('auth.demo.code', { code: demo.code })} /> : null}
    </Screen>
  );
}

export function CodeScreen({ navigation }) {
  const [{ contact }] = useState(usePendingCode.getState);

  // After a reload there is no telling where the code went.
  useEffect(() => {
    if (!contact) navigation.popTo('Welcome');
  }, [contact, navigation]);

  return contact ? <CodeForm contact={contact} /> : null;
}
