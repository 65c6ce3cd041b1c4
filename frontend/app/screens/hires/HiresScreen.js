import { useMe, usePagedQuery } from '../../api';
import { useWaitingOffers } from '../../api/jobs';
import { EmptyState, PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { HireCard } from './HireCard';
import { OfferCard } from './OfferCard';

const WHERE_TO_LOOK = { hirer: 'Search', pro: 'Board' };

export function HiresScreen() {
  const { role } = useMe();
  const hires = usePagedQuery('/hires');
  const offers = useWaitingOffers();

  const empty = (
    <EmptyState
      icon="people"
      title={t('hires.empty.title')}
      message={t(`hires.empty.${role}.message`)}
      action={{ label: t(`hires.empty.${role}.action`), onPress: () => goTo(WHERE_TO_LOOK[role]) }}
    />
  );

  return (
    <Screen title={t('hires.title')} scroll={false}>
      <PagedList
        query={hires}
        header={
          offers.length > 0 && offers.map((offer) => <OfferCard key={offer.id} offer={offer} role={role} />)
        }
        renderItem={(hire) => <HireCard key={hire.id} hire={hire} role={role} />}
        empty={offers.length > 0 ? null : empty}
      />
    </Screen>
  );
}
