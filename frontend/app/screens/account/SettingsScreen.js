import { View } from 'react-native';
import { useConfigQuery, useMe } from '../../api';
import { Avatar, Card, Row, Screen, Text } from '../../components';
import { t, term } from '../../locales';
import { formatPlace } from '../../locales/format';
import { goTo } from '../../navigation/goTo';
import { CHANNEL_ICONS, contactOf } from './contact';
import { DataCard, DisplayCard, LinkRows, SignOutButton } from './sections';

const LINKS = {
  hirer: ['Hires', 'Favourites', 'Blocked', 'Support'],
  pro: ['Hires', 'Blocked', 'Support'],
};

function Identity({ me }) {
  return (
    <View className="flex-row items-center gap-3 p-3.5">
      <Avatar name={me.name} url={me.avatarUrl} />
      <View className="flex-1">
        <Text variant="heading" tone="strong">
          {me.name ?? contactOf(me)}
        </Text>
        <Text tone="muted">{me.businessName ?? term('role', me.role)}</Text>
      </View>
    </View>
  );
}

function MemberRows({ me }) {
  // A contact is proved with a code, so it can change only where this server can send one.
  const { channels = [] } = useConfigQuery().data ?? {};
  return (
    <>
      <Row divider icon="pencil" title={t('account.edit.title')} onPress={() => goTo('EditAccount')} />
      {me.role === 'pro' ? (
        <Row
          divider
          icon="flame"
          title={t('account.links.ProfileEditor')}
          onPress={() => goTo('ProfileEditor')}
        />
      ) : null}
      <Row
        divider
        icon="location"
        title={t('account.links.LocationPicker')}
        subtitle={formatPlace(me.location)}
        onPress={() => goTo('LocationPicker')}
      />
      {channels.map((channel) => (
        <Row
          key={channel}
          divider
          icon={CHANNEL_ICONS[channel]}
          title={t(`auth.${channel}.label`)}
          subtitle={contactOf({ [channel]: me[channel] }) ?? t('account.contact.none')}
          onPress={() => goTo('ChangeContact', { channel })}
        />
      ))}
    </>
  );
}

function Settings({ title }) {
  const me = useMe();
  // A moderator is named by their contact in the server's settings, and has nothing to edit here.
  const links = LINKS[me.role];
  return (
    <Screen title={title}>
      <Card flush>
        <Identity me={me} />
        {links ? <MemberRows me={me} /> : null}
      </Card>
      {links ? (
        <Card flush>
          <LinkRows screens={links} />
        </Card>
      ) : null}
      <DisplayCard />
      <DataCard />
      <SignOutButton />
    </Screen>
  );
}

export const AccountScreen = () => <Settings title={t('account.title')} />;

export const SettingsScreen = () => <Settings title={t('account.settings')} />;
