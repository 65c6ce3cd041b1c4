import { LIMITS } from '@cook/rules';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { api, usePagedQuery } from '../../api';
import { Button, confirm, EmptyState, IconButton, PagedList, Screen } from '../../components';
import { holdFile } from '../../device/privateFile';
import { useAction } from '../../forms';
import { showFailure } from '../../forms/useAction';
import { t } from '../../locales';
import { goTo } from '../../navigation/goTo';

const PICTURE = { height: 300 };

/** A list of the console's. What it shows is never stored on the device. */
export function Queue({ name, path, params, filter, renderItem }) {
  const query = usePagedQuery(path, params, { meta: { persist: false } });
  const toLog = (
    <IconButton icon="log" label={t('moderation.tabs.log')} onPress={() => goTo('ModerationLog')} />
  );
  return (
    <Screen
      title={t(`moderation.tabs.${name}`)}
      actions={name === 'log' ? null : toLog}
      header={filter ? <View className="px-4 pb-2">{filter}</View> : null}
      scroll={false}
    >
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={<EmptyState icon="check" title={t('moderation.empty')} />}
      />
    </Screen>
  );
}

/** A button that asks first, with a reason if `needsReason`, and then posts to `path`. */
export function Decision({ move, path, about, needsReason, variant = 'secondary' }) {
  const action = useAction((body) => api.post(`/moderation/${path}/${move}`, body));
  const label = t(`moderation.moves.${move}`);
  async function ask() {
    const reason = needsReason && { label: t('moderation.reason'), limit: LIMITS.reason };
    const answer = await confirm({
      title: label,
      message: about,
      confirmLabel: label,
      danger: variant === 'danger',
      reason,
    });
    if (answer) action.mutate({ reason: answer.reason });
  }
  return <Button grow size="small" variant={variant} label={label} busy={action.isPending} onPress={ask} />;
}

/** A file that is fetched only when asked for, and let go when it leaves the screen. */
export function PrivateFile({ url, type = 'image/jpeg', label }) {
  const [file, setFile] = useState(null);
  useEffect(() => file?.release, [file]);
  async function load() {
    try {
      setFile(holdFile(await api.get(url, { responseType: 'arraybuffer', timeout: 60_000 }), type));
    } catch (error) {
      showFailure(error);
    }
  }
  if (!file) return <Button size="small" variant="secondary" icon="eye" label={label} onPress={load} />;
  if (type === 'application/pdf')
    return <Button size="small" icon="file" label={t('moderation.openPdf')} onPress={file.open} />;
  return (
    <Image
      source={file.uri}
      cachePolicy="none"
      contentFit="contain"
      accessibilityLabel={label}
      style={PICTURE}
    />
  );
}
