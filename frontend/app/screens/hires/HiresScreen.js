import { View } from 'react-native';
import { useMe, usePagedQuery } from '../../api';
import { useWaitingOffers } from '../../api/jobs';
import { ChipGroup, EmptyState, PagedList, Screen } from '../../components';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { HireCard } from './HireCard';
import { OfferCard } from './OfferCard';

const WHERE_TO_LOOK = { hirer: 'Search', pro: 'Board' };
const LISTS = ['hires', 'offers'];

function Nothing({ list, role }) {
  return (
    <EmptyState
      icon="people"
      title={t(`hires.empty.${list}`)}
      message={t(`hires.empty.${role}.message`)}
      action={{ label: t(`hires.empty.${role}.action`), onPress: () => goTo(WHERE_TO_LOOK[role]) }}
    />
  );
}

/** The hires, under any offers that wait for an answer. */
function Hires({ role }) {
  const waiting = useWaitingOffers().map((offer) => <OfferCard key={offer.id} offer={offer} role={role} />);
  return (
    <PagedList
      query={usePagedQuery('/hires')}
      header={waiting.length > 0 && waiting}
      renderItem={(hire) => <HireCard key={hire.id} hire={hire} role={role} />}
      empty={waiting.length > 0 ? null : <Nothing list="hires" role={role} />}
    />
  );
}

function Offers({ role }) {
  return (
    <PagedList
      query={usePagedQuery('/offers')}
      renderItem={(offer) => <OfferCard key={offer.id} offer={offer} role={role} />}
      empty={<Nothing list="offers" role={role} />}
    />
  );
}

/** With `list: 'offers'` in its params, it shows every offer and what became of it. */
export function HiresScreen({ route, navigation }) {
  const { role } = useMe();
  const list = LISTS.find((id) => id === route.params?.list) ?? LISTS[0];

  const header = (
    <View className="px-4 pb-1">
      <ChipGroup
        name={t('hires.title')}
        options={LISTS.map((value) => ({ value, label: t(`hires.lists.${value}`) }))}
        value={list}
        onChange={(next) => navigation.setParams({ list: next })}
      />
    </View>
  );

  return (
    <Screen title={t('hires.title')} header={header} scroll={false}>
      {list === 'offers' ? <Offers role={role} /> : <Hires role={role} />}
    </Screen>
  );
}
