import { Pressable } from 'react-native';
import { useMe } from '../../../api';
import { Icon, Screen, Text } from '../../../components';
import { t } from '../../../locales';
import { formatPlace } from '../../../locales/format';
import { goTo } from '../../../navigation/goTo';
import { NotificationBell } from '../../notifications/NotificationBell';
import { useFirstSearchAhead } from '../results/useSearch';
import { CategoryTiles } from './CategoryTiles';
import { NeedHelper } from './NeedHelper';
import { OpenJobs } from './OpenJobs';
import { Favourites, SearchAgain, ViewedLately } from './shelves';
import { Suggestions } from './Suggestions';

// "K. Lakshmi" is greeted as Lakshmi, not by her initial.
const givenName = (name) => name.split(' ').find((word) => !/^(\w|.+\.)$/.test(word)) ?? name;

function Locality({ place }) {
  return (
    <Pressable
      role="button"
      aria-label={t('search.home.changePlace', { place: formatPlace(place) })}
      onPress={() => goTo('LocationPicker')}
      className="-mb-2 -mt-3 min-h-11 flex-row items-center gap-1 self-start active:opacity-70"
    >
      <Icon name="location" size={14} tone="muted" />
      <Text variant="small" numberOfLines={1}>
        {formatPlace(place)}
      </Text>
      <Icon name="chevron-down" size={14} tone="muted" />
    </Pressable>
  );
}

export function HomeScreen() {
  const { name, location } = useMe();
  useFirstSearchAhead(location);
  return (
    <Screen
      title={t('search.home.greeting', { name: givenName(name) })}
      subtitle={<Locality place={location} />}
      actions={<NotificationBell />}
    >
      <CategoryTiles />
      <NeedHelper />
      <Suggestions />
      <OpenJobs />
      <Favourites />
      <ViewedLately />
      <SearchAgain />
    </Screen>
  );
}
