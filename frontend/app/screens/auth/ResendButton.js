import { useEffect, useState } from 'react';
import { Button, Text, toast } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';

/** Counts down to `resendAt`, then offers to `resend`. */
export function ResendButton({ resendAt, resend }) {
  const [now, setNow] = useState(Date.now);
  const action = useAction(resend, { onSuccess: () => toast(t('auth.code.resent')) });

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.floor((resendAt - now) / 1000);
  if (seconds < 0)
    return (
      <Button variant="link" label={t('auth.code.resend')} busy={action.isPending} onPress={action.mutate} />
    );
  return (
    <Text tone="muted" center>
      {t('auth.code.resendIn', { seconds })}
    </Text>
  );
}
