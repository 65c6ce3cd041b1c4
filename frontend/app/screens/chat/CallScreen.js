import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Avatar, Button, confirm, Notice, Screen, Text } from '../../components';
import { t } from '../../locales';
import { answerCall, hangUp, setMuted, useCall } from '../../providers/live/calls';
import { nameOf } from './wording';

function Duration({ since }) {
  const [now, setNow] = useState(since);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.round((now - since) / 1000);
  return (
    <Text variant="title" tone="text" role="timer">
      {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, '0')}
    </Text>
  );
}

function Controls({ call: { phase, muted } }) {
  const end = () => hangUp();
  if (phase === 'ended') return <Button grow label={t('common.close')} onPress={end} />;
  if (phase === 'incoming') {
    return (
      <>
        <Button grow variant="danger" icon="x" label={t('chat.call.decline')} onPress={end} />
        <Button grow icon="check" label={t('chat.call.answer')} onPress={answerCall} />
      </>
    );
  }
  return (
    <>
      <Button
        grow
        variant={muted ? 'primary' : 'secondary'}
        icon={muted ? 'mute' : 'unmute'}
        label={muted ? t('chat.call.unmute') : t('chat.call.mute')}
        disabled={phase !== 'talking'}
        onPress={() => setMuted(!muted)}
      />
      <Button grow variant="danger" icon="x" label={t('chat.call.hangUp')} onPress={end} />
    </>
  );
}

/** The screen and the call end together: it closes when there is none, and leaving it hangs up. */
function useLifeOf(call, navigation) {
  usePreventRemove(Boolean(call), async ({ data }) => {
    const question = { title: t('chat.call.leave'), confirmLabel: t('chat.call.hangUp'), danger: true };
    if (call.phase === 'talking' && !(await confirm(question))) return;
    // Any other move than Back, such as an alert opening a tab, still has to happen.
    if (data.action.type !== 'GO_BACK' && data.action.type !== 'POP') navigation.dispatch(data.action);
    hangUp();
  });

  // This has to follow the guard above, so that the guard is lifted first.
  const focused = useIsFocused();
  useEffect(() => {
    if (!call && focused) navigation.goBack();
  }, [call, focused, navigation]);
}

export function CallScreen({ navigation }) {
  const call = useCall((state) => state.call);
  useLifeOf(call, navigation);
  if (!call) return null;

  const { person, phase, ending, startedAt, muted, theyMuted } = call;
  const name = nameOf(person);
  return (
    <Screen
      title={t('chat.call.title')}
      footer={
        <View className="flex-row gap-3">
          <Controls call={call} />
        </View>
      }
    >
      <View className="grow items-center justify-center gap-3 rounded-result border-b border-strong bg-panel p-6">
        <Avatar name={name} url={person.avatarUrl} size="large" onTint />
        <Text variant="title" center>
          {name}
        </Text>
        <Text variant="lead" role="status" aria-live="polite" center>
          {ending ?? t(`chat.call.phase.${phase}`)}
        </Text>
        {phase === 'talking' ? <Duration since={startedAt} /> : null}
      </View>
      {phase === 'talking' && muted ? <Notice icon="mute" text={t('chat.call.youMuted')} /> : null}
      {phase === 'talking' && theyMuted ? (
        <Notice icon="mute" tone="blue" text={t('chat.call.theyMuted', { name })} />
      ) : null}
      <Text variant="small" center>
        {t('chat.call.private')}
      </Text>
    </Screen>
  );
}
