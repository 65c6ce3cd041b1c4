import { View } from 'react-native';
import { Avatar, Text } from '../../components';
import { t, term } from '../../locales';
import { formatDate, formatRate, formatWhere, joinFacts } from '../../locales/format';
import { formatWhen, formatWork } from '../../locales/jobText';
import { estimateText } from '../jobs/AmountField';
import { Fact, nameOf } from '../jobs/parts';
import { titleOf } from '../jobs/title';

/** The other side of an offer or a hire. */
export const otherSide = (deal, role) => (role === 'hirer' ? deal.pro : deal.hirer);

/** What an offer or a hire is for, beside the picture of `person`. */
export function Terms({ deal, person }) {
  const { job, rate, rateUnit, menuType } = deal;
  const recurring = deal.weekdays.length > 0;
  const estimate = estimateText(rate, rateUnit, deal.guestCount);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="label">{job ? titleOf(job) : formatWork(deal)}</Text>
          <Text variant="small">
            {joinFacts(
              job && formatWork(deal),
              menuType && term('menu', menuType),
              formatWhen({ ...deal, recurring }),
              recurring && t('jobs.startsOn', { date: formatDate(deal.startDate) }),
            )}
          </Text>
          {rate ? <Text>{formatRate(rate, rateUnit)}</Text> : null}
          {estimate ? <Text variant="small">{estimate}</Text> : null}
        </View>
        <Avatar name={person.former ? null : nameOf(person)} url={person.avatarUrl} />
      </View>
      <Fact icon="location">{formatWhere(deal.location ?? job ?? {})}</Fact>
      <Fact icon="note">{deal.note}</Fact>
    </View>
  );
}
