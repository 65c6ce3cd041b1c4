import { accountInput } from '@cook/rules';
import { updateMe, useMe } from '../../api';
import { Button, Card, CategoryPicture, Checkbox, ChoiceTiles, Icon, Input, Screen } from '../../components';
import { useAppForm } from '../../forms';
import { t } from '../../locales';
import { LocationField } from '../place/LocationField';
import { LegalLinks } from './LegalLinks';
import { LeaveSignUp } from './LeaveSignUp';

const PICTURES = {
  hirer: <Icon name="home" size={32} />,
  pro: <CategoryPicture category="chef" size={34} />,
};

export function RoleScreen() {
  const { role, name, businessName, location, acceptedTerms } = useMe();
  const form = useAppForm({
    schema: accountInput,
    defaultValues: { role, name, businessName, location, acceptedTerms },
    prepare: (values) => (values.role === 'hirer' ? values : { ...values, businessName: null }),
    send: updateMe,
  });

  const roles = Object.entries(PICTURES).map(([value, picture]) => ({
    value,
    picture,
    label: t(`auth.role.${value}`),
    about: t(`auth.role.${value}About`),
  }));

  return (
    <Screen
      title={t('auth.role.title')}
      footer={<Button label={t('auth.role.continue')} busy={form.busy} onPress={form.submit} />}
    >
      <ChoiceTiles name={t('auth.role.question')} options={roles} {...form.field('role')} />
      <Card icon="person" title={t('auth.role.about')}>
        <Input
          label={t('auth.role.name')}
          autoComplete="name"
          autoCapitalize="words"
          {...form.field('name')}
        />
        {form.values.role === 'hirer' ? (
          <Input
            label={t('auth.role.business')}
            hint={t('auth.role.businessHint')}
            autoCapitalize="words"
            {...form.field('businessName')}
          />
        ) : null}
        <LocationField hint={t('auth.role.locationHint')} {...form.field('location')} />
        <Checkbox label={t('auth.role.accept')} {...form.field('acceptedTerms')} />
        <LegalLinks />
      </Card>
      <LeaveSignUp />
    </Screen>
  );
}
