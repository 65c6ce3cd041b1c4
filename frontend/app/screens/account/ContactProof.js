import { codeAnswer, codeRequest } from '@cook/rules';
import { useState } from 'react';
import { Button, Card, Input, Screen, Text } from '../../components';
import { useAppForm } from '../../forms';
import { t } from '../../locales';
import { ContactInput } from '../auth/ContactInput';
import { ensureCode, forgetCode, requestCode, usePendingCode } from '../auth/pendingCode';
import { ResendButton } from '../auth/ResendButton';
import { CHANNEL_ICONS, contactOf } from './contact';

function CodeStep({ title, channel, contact, action, prove, onEdit }) {
  const resendAt = usePendingCode((pending) => pending.resendAt);
  const form = useAppForm({
    schema: codeAnswer,
    defaultValues: { ...contact, code: '' },
    send: prove,
    onSuccess: forgetCode,
  });
  const code = form.field('code');

  return (
    <Screen
      title={title}
      onBack={onEdit}
      footer={<Button label={action} busy={form.busy} onPress={form.submit} />}
    >
      <Card icon={CHANNEL_ICONS[channel]} title={contactOf(contact)}>
        <Text>{t('auth.code.sent')}</Text>
        <Input
          {...code}
          label={t('auth.code.label')}
          error={code.error ?? form.field(channel).error}
          autoComplete="one-time-code"
          inputMode="numeric"
          onSubmitEditing={form.submit}
          center
          autoFocus
        />
        <ResendButton resendAt={resendAt} resend={() => requestCode(contact)} />
      </Card>
    </Screen>
  );
}

/**
 * A screen that asks for a number or an e-mail, sends it a code, and hands both to `prove` under the
 * button `action`. `aside` follows the field, and the children follow its card.
 */
export function ContactProof({ title, heading, about, channel, action, prove, aside, children }) {
  const [contact, setContact] = useState(null);
  const form = useAppForm({
    schema: codeRequest,
    defaultValues: { phone: '', email: '' },
    prepare: (values) => ({ [channel]: values[channel] }),
    send: ensureCode,
    onSuccess: (_, sentTo) => setContact(sentTo),
  });

  if (contact)
    return <CodeStep {...{ title, channel, contact, action, prove }} onEdit={() => setContact(null)} />;
  return (
    <Screen
      title={title}
      footer={<Button label={t('auth.sendCode')} busy={form.busy} onPress={form.submit} />}
    >
      <Card icon={CHANNEL_ICONS[channel]} title={heading}>
        <Text>{about}</Text>
        <ContactInput
          key={channel}
          channel={channel}
          {...form.field(channel)}
          onSubmitEditing={form.submit}
        />
        {aside}
      </Card>
      {children}
    </Screen>
  );
}
