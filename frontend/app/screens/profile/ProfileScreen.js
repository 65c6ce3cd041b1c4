import { PROFILE_PARTS, profileGaps } from '@cook/rules';
import { View } from 'react-native';
import { api, useApiQuery, useMe } from '../../api';
import {
  Avatar,
  Button,
  Card,
  Icon,
  IconButton,
  Notice,
  QueryState,
  Rating,
  Row,
  Screen,
  Switch,
  Tags,
  Text,
} from '../../components';
import { useAction } from '../../forms';
import { t, term } from '../../locales';
import { formatPlace } from '../../locales/format';
import { goTo } from '../../navigation/goTo';

const GAP_ICONS = {
  photo: 'device-camera',
  rate: 'tag',
  schedule: 'calendar',
  id: 'id-badge',
  cuisines: 'flame',
  bio: 'pencil',
  languages: 'comment',
  gallery: 'image',
};
// More than a few at once reads as a chore.
const GAPS_SHOWN = 3;

function Summary({ profile }) {
  const { name, avatarUrl, location } = useMe();
  const { categories, radiusKm, maxGuests } = profile;
  const pause = useAction((visible) => api.put('/me/profile', { categories, radiusKm, maxGuests, visible }));

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={name} url={avatarUrl} size="large" />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" tone="strong">
              {name}
            </Text>
            {profile.verified ? <Icon name="verified" label={t('common.verified')} /> : null}
          </View>
          <Rating average={profile.ratingAvg} count={profile.ratingCount} />
          <Text variant="small">{formatPlace(location)}</Text>
          <Tags labels={categories.map((category) => term('category', category))} />
        </View>
      </View>
      <Button size="small" icon="pencil" label={t('profile.edit')} onPress={() => goTo('ProfileEditor')} />
      <Switch
        label={t('profile.visible')}
        value={profile.visible}
        disabled={pause.isPending}
        onChange={pause.mutate}
      />
      {profile.visible ? null : <Notice icon="eye-closed" text={t('profile.paused')} />}
    </Card>
  );
}

function Gaps({ profile }) {
  const gaps = profileGaps({ ...profile, avatarUrl: useMe().avatarUrl });
  if (gaps.length === 0) return null;
  const progress = t('profile.progress', {
    done: PROFILE_PARTS.length - gaps.length,
    all: PROFILE_PARTS.length,
  });

  return (
    <Card
      flush
      icon="light-bulb"
      title={t('profile.gapsTitle')}
      aside={
        <Text variant="small" tone="text">
          {progress}
        </Text>
      }
    >
      {gaps.slice(0, GAPS_SHOWN).map((part, index) => (
        <Row
          key={part}
          divider={index > 0}
          icon={GAP_ICONS[part]}
          title={t(`profile.gaps.${part}`)}
          onPress={() => (part === 'id' ? goTo('IdUpload') : goTo('ProfileEditor', { part }))}
        />
      ))}
    </Card>
  );
}

export function ProfileScreen() {
  const query = useApiQuery('/me/profile');
  const idStatus = query.data && t(`profile.id.${query.data.verification}`);

  return (
    <Screen
      title={t('profile.title')}
      actions={
        <IconButton icon="gear" label={t('profile.links.settings')} onPress={() => goTo('Settings')} />
      }
    >
      <QueryState query={query}>
        {(profile) => (
          <>
            <Summary profile={profile} />
            <Gaps profile={profile} />
          </>
        )}
      </QueryState>
      <Card flush>
        <Row icon="people" title={t('profile.links.hires')} onPress={() => goTo('Hires')} />
        <Row
          divider
          icon="id-badge"
          title={t('profile.links.id')}
          subtitle={idStatus}
          onPress={() => goTo('IdUpload')}
        />
        <Row
          divider
          icon="location"
          title={t('profile.links.location')}
          onPress={() => goTo('LocationPicker')}
        />
        <Row divider icon="question" title={t('profile.links.support')} onPress={() => goTo('Support')} />
      </Card>
    </Screen>
  );
}
