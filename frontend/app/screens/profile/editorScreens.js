import { profileInput } from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { api, updateMe, useApiQuery } from '../../api';
import { Button, confirm, hasData, QueryState, Screen, Text, toast } from '../../components';
import { useAction, useAppForm, useLeaveGuard } from '../../forms';
import { problemText, t } from '../../locales';
import { LeaveSignUp } from '../auth/LeaveSignUp';
import { titleOf } from '../jobs/title';
import { changesOf, draftOf } from './draft';
import { Preview } from './Preview';
import { SECTIONS } from './sections';

/** Names the open applications that the change would end, and asks first. */
async function confirmEffect(changed) {
  const { ending } = await api.post('/me/profile/preview', changed);
  if (ending.length === 0) return true;
  return confirm({
    title: t('profile.effect.title', { count: ending.length }),
    message: ending
      .map(({ job, reason }) => `${titleOf(job)}: ${problemText({ code: reason })}`)
      .join('\n\n'),
    confirmLabel: t('profile.effect.confirm'),
    cancelLabel: t('common.discard.stay'),
    danger: true,
  });
}

function Editor({ title, intro, saveLabel, profile, part, children, ...formOptions }) {
  const [opened] = useState(() => draftOf(profile));
  const form = useAppForm({
    schema: profileInput,
    defaultValues: opened,
    prepare: (draft) => changesOf(draft, opened),
    send: (changed) => api.put('/me/profile', changed),
    ...formOptions,
  });
  useLeaveGuard(form);

  const forPart = SECTIONS.filter(({ parts }) => parts.includes(part));

  const footer = (
    <View className="flex-row gap-2">
      <Preview draft={form.values} profile={profile} />
      <Button label={saveLabel} busy={form.busy} onPress={form.submit} grow />
    </View>
  );

  return (
    <Screen title={title} footer={footer}>
      {intro ? <Text>{intro}</Text> : null}
      {(forPart.length > 0 ? forPart : SECTIONS).map(({ Section }, index) => (
        <Section key={index} form={form} profile={profile} />
      ))}
      {children}
    </Screen>
  );
}

/** With a `part` in its params, it shows only the card that fills that part. */
export function EditProfileScreen({ navigation, route }) {
  const query = useApiQuery('/me/profile');
  const title = t('profile.edit');

  function finish() {
    toast(t('common.saved'));
    navigation.goBack();
  }

  if (!hasData(query)) {
    return (
      <Screen title={title}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <Editor
      title={title}
      saveLabel={t('common.save')}
      profile={query.data}
      part={route.params?.part}
      confirm={confirmEffect}
      onSuccess={finish}
    />
  );
}

/** The last step of a professional's sign-up. Saving ends the onboarding, which opens the job board. */
export function SetUpProfileScreen() {
  const becomeHirer = useAction(() => updateMe({ role: 'hirer' }));

  return (
    <Editor
      title={t('profile.setUp.title')}
      intro={t('profile.setUp.intro')}
      saveLabel={t('profile.setUp.save')}
    >
      <Button
        variant="link"
        label={t('profile.setUp.hireInstead')}
        busy={becomeHirer.isPending}
        onPress={becomeHirer.mutate}
      />
      <LeaveSignUp />
    </Editor>
  );
}
