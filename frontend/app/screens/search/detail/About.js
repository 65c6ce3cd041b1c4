import { listedBy } from '@cook/rules';
import { View } from 'react-native';
import { Card, Tags, Text } from '../../../components';
import { t } from '../../../locales';
import { formatPlace } from '../../../locales/format';
import { factWords } from '../proFacts';

function Fact({ label, text }) {
  if (!text) return null;
  return (
    <View accessible className="flex-row gap-3">
      <View className="w-28">
        <Text tone="muted">{label}</Text>
      </View>
      <Text grow>{text}</Text>
    </View>
  );
}

export function About({ pro }) {
  const fields = ['menuTypes', 'languages', ...listedBy(pro.categories, 'profileDetails')];
  return (
    <Card icon="person" title={t('search.pro.about')}>
      {pro.bio ? <Text>{pro.bio}</Text> : null}
      <Tags labels={factWords(pro, 'cuisines')} />
      <View className="gap-1">
        {fields.map((name) => (
          <Fact key={name} label={t(`search.facts.${name}`)} text={factWords(pro, name).join(', ')} />
        ))}
        <Fact label={t('search.facts.area')} text={formatPlace(pro)} />
        <Fact label={t('search.facts.travels')} text={t('search.pro.reach', { km: pro.radiusKm })} />
      </View>
    </Card>
  );
}
