// The cards that Settings and the Suspended screen share.
import { signOut } from '../../api';
import { Button, Card, ChipGroup, Row } from '../../components';
import { useAction } from '../../forms';
import { APP_LANGUAGES, setLanguage, t, useLanguage } from '../../locales';
import { goTo } from '../../navigation/goTo';
import { setThemeChoice, THEMES, useThemeChoice } from '../../theme';
import { useDownload } from './useDownload';

const LINK_ICONS = {
  Hires: 'people',
  Favourites: 'heart',
  Blocked: 'circle-slash',
  Support: 'question',
  Chats: 'comment-discussion',
  Notifications: 'bell',
  Terms: 'law',
  Privacy: 'shield-lock',
};

export function LinkRows({ screens }) {
  return screens.map((name, index) => (
    <Row
      key={name}
      divider={index > 0}
      icon={LINK_ICONS[name]}
      title={t(`account.links.${name}`)}
      onPress={() => goTo(name)}
    />
  ));
}

export function DisplayCard() {
  const themes = THEMES.map((value) => ({ value, label: t(`account.display.${value}`) }));
  return (
    <Card icon="paintbrush" title={t('account.display.title')}>
      <ChipGroup
        label={t('auth.language')}
        options={APP_LANGUAGES}
        value={useLanguage()}
        onChange={setLanguage}
      />
      <ChipGroup
        label={t('account.display.theme')}
        options={themes}
        value={useThemeChoice()}
        onChange={setThemeChoice}
      />
    </Card>
  );
}

export function DataCard() {
  const download = useDownload();
  return (
    <Card flush icon="database" title={t('account.data.title')}>
      <LinkRows screens={['Terms', 'Privacy']} />
      <Row
        divider
        icon="download"
        title={t('account.data.download')}
        subtitle={t(download.busy ? 'account.data.preparing' : 'account.data.about')}
        onPress={download.start}
      />
      <Row
        divider
        danger
        icon="trash"
        title={t('account.data.delete')}
        onPress={() => goTo('DeleteAccount')}
      />
    </Card>
  );
}

export function SignOutButton() {
  const { mutate, isPending } = useAction(signOut);
  return (
    <Button variant="secondary" icon="sign-out" label={t('auth.signOut')} busy={isPending} onPress={mutate} />
  );
}
