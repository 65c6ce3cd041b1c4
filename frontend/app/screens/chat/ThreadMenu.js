import { Linking, View } from 'react-native';
import { useMe } from '../../api';
import { Row, Sheet, toast } from '../../components';
import { t } from '../../locales';
import { formatPhone } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { nameOf } from './wording';

function choicesFor({ other: { id }, phone, readOnly }, me) {
  const canHire = me.role === 'hirer' && !readOnly;
  const dial = () =>
    Linking.openURL(`tel:${phone}`).catch(() => toast(t('common.failed'), { tone: 'danger' }));
  return [
    canHire && { icon: 'person', title: t('chat.menu.profile'), go: () => goTo('ProDetail', { id }) },
    canHire && { icon: 'briefcase', title: t('chat.menu.offer'), go: () => goTo('Offer', { proId: id }) },
    phone && { icon: 'device-mobile', title: t('chat.menu.dial', { phone: formatPhone(phone) }), go: dial },
    me.status === 'active'
      ? {
          icon: 'report',
          title: t('chat.menu.report'),
          go: () => goTo('Report', { kind: 'user', id, userId: id }),
        }
      : { icon: 'question', title: t('chat.menu.support'), go: () => goTo('Support') },
  ].filter(Boolean);
}

export function ThreadMenu({ thread, open, onClose }) {
  const me = useMe();
  return (
    <Sheet open={open} onClose={onClose} title={nameOf(thread.other)}>
      <View>
        {choicesFor(thread, me).map(({ go, ...row }, index) => (
          <Row
            key={row.icon}
            {...row}
            divider={index > 0}
            onPress={() => {
              onClose();
              go();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
