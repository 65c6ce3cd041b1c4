import { CATEGORIES } from '@cook/rules';
import { View } from 'react-native';
import { Avatar, Text } from '../../components';
import { t, term } from '../../locales';
import { formatDate, formatRate, joinFacts } from '../../locales/format';
import { formatWork } from '../../locales/jobText';
import { nameOf } from '../jobs/parts';

/** The other side of an offer or a hire. */
export const otherSide = (deal, role) => (role === 'hirer' ? deal.pro : deal.hirer);

/** What an offer or a hire is for, beside the picture of `person`. */
export function Terms({ deal, person }) {
  const { job, rate, rateUnit, menuType } = deal;
  const isRegular = job?.recurring ?? CATEGORIES[deal.category].recurring;
  const date = formatDate(deal.startDate);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{job?.title ?? formatWork(deal)}</Text>
        <Text variant="small">
          {joinFacts(
            job && formatWork(deal),
            menuType && term('menu', menuType),
            isRegular ? t('jobs.startsOn', { date }) : date,
          )}
        </Text>
        {rate ? <Text>{formatRate(rate, rateUnit)}</Text> : null}
      </View>
      <Avatar name={person.former ? null : nameOf(person)} url={person.avatarUrl} />
    </View>
  );
}
