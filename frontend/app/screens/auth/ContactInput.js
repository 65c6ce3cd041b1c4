import { Input } from '../../components';
import { t } from '../../locales';

const KEYBOARDS = {
  phone: { prefix: '+91', inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
};

/** The field for a `channel`, which is phone or email. */
export function ContactInput({ channel, ...props }) {
  return (
    <Input
      label={t(`auth.${channel}.label`)}
      placeholder={t(`auth.${channel}.example`)}
      returnKeyType="send"
      {...KEYBOARDS[channel]}
      {...props}
    />
  );
}
