import { Linking, View } from 'react-native';
import { useMe } from '../../api';
import { Button, Row, Sheet, toast } from '../../components';
import { t } from '../../locales';
import { formatPhone } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { nameOf } from './wording';

const mayHire = (thread, me) => me.role === 'hirer' && !thread.readOnly;
/** They have begun to talk, and no hire has shared their numbers yet. */
const isOfferNext = (thread, me) => mayHire(thread, me) && thread.canCall && !thread.phone;

/** The rule under a thread's title. When an offer is the next step, it moves here from the menu. */
export function ThreadBar({ thread }) {
  const offer = () => goTo('Offer', { proId: thread.other.id });
  return (
    <View className="min-h-1.5 border-b border-accent">
      {isOfferNext(thread, useMe()) ? (
        <Button variant="link" icon="briefcase" label={t('chat.menu.offer')} onPress={offer} />
      ) : null}
    </View>
  );
}

function choicesFor(thread, me) {
  const {
    other: { id },
    phone,
  } = thread;
  const canHire = mayHire(thread, me);
  const dial = () =>
    Linking.openURL(`tel:${phone}`).catch(() => toast(t('common.failed'), { tone: 'danger' }));
  return [
    canHire && { icon: 'person', title: t('chat.menu.profile'), go: () => goTo('ProDetail', { id }) },
    canHire &&
      !isOfferNext(thread, me) && {
        icon: 'briefcase',
        title: t('chat.menu.offer'),
        go: () => goTo('Offer', { proId: id }),
      },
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
