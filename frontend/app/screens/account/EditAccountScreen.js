import { accountInput } from '@cook/rules';
import { updateMe, useApiQuery, useMe } from '../../api';
import { Button, Card, confirm, Input, Notice, QueryState, Screen, Text, toast } from '../../components';
import { useAction, useAppForm, useLeaveGuard } from '../../forms';
import { t, term } from '../../locales';
import { PhotosCard } from '../profile/PhotosCard';

const OTHER_ROLE = { hirer: 'pro', pro: 'hirer' };

function RoleCard({ role }) {
  const query = useApiQuery('/me/role');
  const other = OTHER_ROLE[role];
  const change = useAction(() => updateMe({ role: other, businessName: null }));
  const label = t(`account.role.become.${other}`);

  async function ask() {
    if (
      await confirm({
        title: label,
        message: t(`account.role.after.${other}`),
        confirmLabel: t('account.role.yes'),
      })
    ) {
      change.mutate();
    }
  }

  return (
    <Card icon="arrow-switch" title={t('account.role.title', { role: term('role', role) })}>
      <QueryState query={query} compact>
        {({ canChange }) => (
          <>
            <Text>{t(canChange ? 'account.role.open' : 'errors.role_fixed')}</Text>
            {canChange ? (
              <Button variant="secondary" size="small" label={label} busy={change.isPending} onPress={ask} />
            ) : null}
          </>
        )}
      </QueryState>
    </Card>
  );
}

export function EditAccountScreen({ navigation }) {
  const me = useMe();
  const isPro = me.role === 'pro';
  const profile = useApiQuery('/me/profile', undefined, { enabled: isPro }).data;
  const hasIdCheck = isPro && ['pending', 'verified'].includes(profile?.verification);
  // If the profile could not be read, a warning too many is better than a badge lost without one.
  const mayLoseBadge = hasIdCheck || (isPro && !profile);

  const askAboutBadge = () =>
    confirm({
      title: t('account.edit.badgeAsk'),
      message: t('account.edit.badge'),
      confirmLabel: t('account.edit.badgeYes'),
      danger: true,
    });

  const form = useAppForm({
    schema: accountInput,
    defaultValues: isPro ? { name: me.name } : { name: me.name, businessName: me.businessName },
    confirm: ({ name }) => name === me.name || !mayLoseBadge || askAboutBadge(),
    send: updateMe,
    onSuccess() {
      toast(t('common.saved'));
      navigation.goBack();
    },
  });
  useLeaveGuard(form);

  return (
    <Screen
      title={t('account.edit.title')}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      <Card icon="person" title={t('auth.role.about')}>
        {hasIdCheck ? <Notice icon="verified" text={t('account.edit.badge')} /> : null}
        <Input
          label={t('auth.role.name')}
          autoComplete="name"
          autoCapitalize="words"
          {...form.field('name')}
        />
        {isPro ? null : (
          <Input
            {...form.field('businessName')}
            label={t('auth.role.business')}
            hint={t('auth.role.businessHint')}
            autoCapitalize="words"
          />
        )}
      </Card>
      <PhotosCard />
      <RoleCard role={me.role} />
    </Screen>
  );
}
