import { defaultUnit, listedBy, RATE_FIELDS } from '@cook/rules';
import { View } from 'react-native';
import { useMe } from '../../api';
import { Card, Input, Text } from '../../components';
import { UsualRange } from '../../components/UsualRange';
import { t } from '../../locales';

export function RatesCard({ form }) {
  const { location } = useMe();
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
              <UsualRange key={category} category={category} place={location} />
            ))}
        </View>
      ))}
      <Text variant="small">{t('profile.rates.note')}</Text>
    </Card>
  );
}
