import { DELETION, PHONE_DAYS_AFTER_HIRE, REVIEW_EDIT_DAYS, TERMS_VERSION } from '@cook/rules';
import { Card, Screen, Text } from '../../components';
import { APP_NAME } from '../../device/appName';
import { t } from '../../locales';
import { LanguageSwitch } from '../auth/LanguageSwitch';

// The figures come from the rules, so the texts cannot fall behind the code.
const FACTS = { ...DELETION, app: APP_NAME, phoneDays: PHONE_DAYS_AFTER_HIRE, editDays: REVIEW_EDIT_DAYS };

/** Each text's sections in order, with their icons. */
const SECTIONS = {
  terms: {
    service: 'info',
    account: 'person',
    hiring: 'people',
    checks: 'verified',
    conduct: 'law',
    reviews: 'star',
    ending: 'stop',
  },
  privacy: {
    held: 'database',
    seen: 'eye',
    id: 'id-badge',
    outside: 'globe',
    device: 'device-mobile',
    deletion: 'trash',
    kept: 'archive',
    choices: 'download',
  },
};

function Document({ name }) {
  return (
    <Screen title={t(`legal.${name}.title`)} subtitle={t('legal.version', { version: TERMS_VERSION })}>
      <LanguageSwitch />
      {Object.entries(SECTIONS[name]).map(([section, icon]) => (
        <Card key={section} icon={icon} title={t(`legal.${name}.${section}.title`)}>
          {t(`legal.${name}.${section}.text`, FACTS)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
        </Card>
      ))}
    </Screen>
  );
}

export const TermsScreen = () => <Document name="terms" />;

export const PrivacyScreen = () => <Document name="privacy" />;
