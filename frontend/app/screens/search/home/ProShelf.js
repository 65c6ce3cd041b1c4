import { Pressable, ScrollView, View } from 'react-native';
import { Avatar, Icon, Tag, Text } from '../../../components';
import { t, term } from '../../../locales';
import { formatDistance, joinFacts } from '../../../locales/format';
import { goTo } from '../../../navigation/goTo';
import { toParams } from '../filters';
import { ratingText } from '../ProCard';

const ROW = { gap: 8, padding: 12 };

function Portrait({ pro, need }) {
  const distance = formatDistance(pro.distanceKm);
  const reason = pro.reason && t(`search.reasons.${pro.reason}`);
  // Among people of every kind, a café must be able to tell a chef from a house cook.
  const work = need?.category ? null : pro.categories.map((id) => term('category', id)).join(', ');
  return (
    <Pressable
      role="button"
      aria-label={[pro.name, pro.verified && t('common.verified'), ratingText(pro), distance, work, reason]
        .filter(Boolean)
        .join(', ')}
      onPress={() => goTo('ProDetail', toParams({ id: pro.id, ...need }))}
      className="w-36 items-center gap-0.5 rounded-card bg-page px-1.5 py-2.5 active:opacity-70"
    >
      <Avatar name={pro.name} url={pro.avatarUrl} />
      <View className="max-w-full flex-row items-center gap-1">
        <Text variant="label" numberOfLines={1}>
          {pro.name}
        </Text>
        {pro.verified ? <Icon name="verified" size={14} /> : null}
      </View>
      {work ? (
        <Text variant="small" numberOfLines={1}>
          {work}
        </Text>
      ) : null}
      <View className="flex-row items-center gap-1">
        {pro.ratingCount ? <Icon name="star-fill" size={12} /> : null}
        <Text variant="small" tone="text">
          {joinFacts(pro.ratingCount ? pro.ratingAvg.toFixed(1) : t('common.unrated'), distance)}
        </Text>
      </View>
      {reason ? <Tag label={reason} /> : null}
    </Pressable>
  );
}

/** Professionals side by side, for a flush Card. A suggestion also says why. `need` goes along to the profile. */
export function ProShelf({ pros, need }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={ROW}>
      {pros.map((pro) => (
        <Portrait key={pro.id} pro={pro} need={need} />
      ))}
    </ScrollView>
  );
}
