import { defaultUnit, listedBy, RATE_FIELDS } from '@cook/rules';
import { View } from 'react-native';
import { useApiQuery, useMe } from '../../api';
import { Card, Input, Text } from '../../components';
import { t, term } from '../../locales';
import { formatMoney } from '../../locales/format';

function UsualRange({ category }) {
  const { lat, lng } = useMe().location;
  const range = useApiQuery('/rates', { lat, lng, category }).data?.range;
  if (!range) return null;
  return (
    <Text variant="small">
      {t('profile.rates.usual', {
        category: term('category', category),
        low: formatMoney(range.low),
        high: formatMoney(range.high),
      })}
    </Text>
  );
}

export function RatesCard({ form }) {
  const { categories } = form.values;
  if (categories.length === 0) return null;

  return (
    <Card icon="tag" title={t('profile.rates.title')}>
      {listedBy(categories, 'units').map((unit) => (
        <View key={unit} className="gap-1">
          <Input
            label={t(`profile.rates.${unit}`)}
            prefix="₹"
            inputMode="numeric"
            {...form.field(RATE_FIELDS[unit])}
          />
          {categories
            .filter((category) => defaultUnit(category) === unit)
            .map((category) => (
              <UsualRange key={category} category={category} />
            ))}
        </View>
      ))}
      <Text variant="small">{t('profile.rates.note')}</Text>
    </Card>
  );
}
