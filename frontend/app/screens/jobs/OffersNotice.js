import { Notice } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';

/** Tells a professional that `count` offers wait for their answer. */
export function OffersNotice({ count }) {
  return (
    <Notice
      tone="blue"
      icon="mail"
      text={t('hires.offer.waitingCount', { count })}
      action={{ label: t('hires.offer.see', { count }), onPress: () => goTo('Hires') }}
    />
  );
}
