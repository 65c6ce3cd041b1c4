import { useState } from 'react';
import { api, startSession } from '../../api';
import { Avatar, Button, Card, Row, Sheet, Text } from '../../components';
import { useAction } from '../../forms';
import { t, term } from '../../locales';

/** Only the demo server offers these. */
export function SampleAccounts({ demo: { code, accounts } }) {
  const [open, setOpen] = useState(false);
  const signIn = useAction(
    async (phone) => {
      // The demo's code is the same each time, so one that was sent moments ago still serves.
      await api.post('/auth/otp/request', { phone }).catch(() => {});
      return api.post('/auth/otp/verify', { phone, code });
    },
    { onSuccess: startSession },
  );

  return (
    <>
      <Button variant="secondary" icon="beaker" label={t('auth.demo.open')} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('auth.demo.title')}>
        <Text tone="muted">{t('auth.demo.about', { code })}</Text>
        <Card flush>
          {accounts.map(({ name, role, phone }) => (
            <Row
              key={phone}
              divider
              leading={<Avatar name={name} size="small" />}
              title={name}
              subtitle={term('role', role)}
              onPress={() => !signIn.isPending && signIn.mutate(phone)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
