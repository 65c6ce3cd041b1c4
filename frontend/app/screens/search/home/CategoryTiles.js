import { CATEGORY_IDS } from '@cook/rules';
import { View } from 'react-native';
import { Card, CategoryPicture, Text } from '../../../components';
import { term } from '../../../locales';
import { goTo } from '../../../navigation/goTo';

const ROWS = [CATEGORY_IDS.slice(0, 2), CATEGORY_IDS.slice(2)];

export function CategoryTiles() {
  return ROWS.map((row) => (
    <View key={row[0]} className="flex-row gap-3">
      {row.map((category) => (
        <Card
          key={category}
          grow
          variant="tile"
          testID="category-tile"
          label={`${term('category', category)}, ${term('categoryFor', category)}`}
          onPress={() => goTo('Search', { category, ask: true })}
        >
          <View>
            <CategoryPicture category={category} size={36} />
            <Text variant="heading" tone="strong">
              {term('category', category)}
            </Text>
            <Text variant="small" tone="text">
              {term('categoryFor', category)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  ));
}
