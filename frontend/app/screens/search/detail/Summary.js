import { eventEstimate, listedBy, RATE_FIELDS, rateFor } from '@cook/rules';
import { View } from 'react-native';
import { Avatar, Card, Icon, Tags, Text } from '../../../components';
import { t, term } from '../../../locales';
import {
  formatDistance,
  formatGuests,
  formatMoney,
  formatNumber,
  formatYears,
  joinFacts,
} from '../../../locales/format';

/** Each listed rate, the wanted category's first, and then the most guests served. */
function figuresOf(pro, category) {
  const units = listedBy([category, ...pro.categories], 'units').filter((unit) => pro[RATE_FIELDS[unit]]);
  const rates = units.map((unit) => [formatMoney(pro[RATE_FIELDS[unit]]), term('unit', unit)]);
  return pro.maxGuests ? [...rates, [formatNumber(pro.maxGuests), t('search.pro.mostGuests')]] : rates;
}

function Standing({ pro }) {
  return (
    <>
      <View className="flex-row items-center gap-1.5">
        <Icon
          name={pro.verified ? 'verified' : 'unverified'}
          size={14}
          tone={pro.verified ? 'text' : 'muted'}
        />
        {pro.verified ? (
          <Text variant="label">{t('common.verified')}</Text>
        ) : (
          <Text variant="small">{t('search.pro.unchecked')}</Text>
        )}
      </View>
      {pro.ratingCount ? (
        <View className="flex-row items-center gap-1.5">
          <Icon name="star-fill" size={14} />
          <Text variant="label">{pro.ratingAvg.toFixed(1)}</Text>
          <Text>({t('search.pro.reviewCount', { count: pro.ratingCount })})</Text>
        </View>
      ) : (
        <Text variant="label">{t('common.unrated')}</Text>
      )}
    </>
  );
}

export function Summary({ pro, need: { category, guestCount } }) {
  const figures = figuresOf(pro, category);
  const estimate = eventEstimate(rateFor(pro, category), guestCount);
  const away = pro.distanceKm != null && t('search.pro.away', { distance: formatDistance(pro.distanceKm) });

  return (
    <Card flush>
      <View className="flex-row items-center gap-3.5 p-3.5">
        <Avatar size="large" name={pro.name} url={pro.avatarUrl} />
        <View className="flex-1 gap-1">
          <Standing pro={pro} />
          <Text variant="small">
            {joinFacts(pro.experienceYears > 0 && formatYears(pro.experienceYears), away)}
          </Text>
          <Tags labels={pro.categories.map((id) => term('category', id))} />
        </View>
      </View>
      <View className="gap-1 border-t border-accent px-2 py-2.5">
        <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-1">
          {figures.map(([figure, meaning]) => (
            <View key={meaning} accessible className="items-center">
              <Text variant="label">{figure}</Text>
              <Text variant="small">{meaning}</Text>
            </View>
          ))}
        </View>
        {rateFor(pro, category) ? null : (
          <Text tone="muted" center>
            {t('search.card.noRate')}
          </Text>
        )}
        {estimate ? (
          <Text center>
            {t('search.pro.estimate', { amount: formatMoney(estimate), guests: formatGuests(guestCount) })}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
