import { api, useMe } from '../../api';
import { toast } from '../../components';
import { t } from '../../locales';
import { contactOf } from './contact';
import { ContactProof } from './ContactProof';

export function ChangeContactScreen({ navigation, route }) {
  const channel = route.params?.channel === 'email' ? 'email' : 'phone';
  const current = contactOf({ [channel]: useMe()[channel] });

  async function save(answer) {
    await api.put('/me/contact', answer);
    toast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <ContactProof
      title={t(`auth.${channel}.label`)}
      heading={t(`account.contact.${channel}`)}
      about={current ? t('account.contact.replaces', { current }) : t('account.contact.adds')}
      channel={channel}
      action={t('common.save')}
      prove={save}
    />
  );
}
