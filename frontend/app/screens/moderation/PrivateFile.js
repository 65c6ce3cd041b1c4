import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { api } from '../../api';
import { Button } from '../../components';
import { holdFile } from '../../device/privateFile';
import { showFailure, useAction } from '../../forms';
import { t } from '../../locales';

const PICTURE = { width: '100%', aspectRatio: 3 / 2 };
const DOWNLOAD = { responseType: 'arraybuffer', timeout: 60_000 };

/** A file that is fetched only when asked for, and let go when it leaves the screen. */
export function PrivateFile({ url, type = 'image/jpeg', action, description }) {
  const [file, setFile] = useState(null);
  useEffect(() => file?.release, [file]);
  const download = useAction(() => api.get(url, DOWNLOAD));
  // A callback given to `mutate` is skipped once the row has gone, so nothing is held that nobody releases.
  const load = () => download.mutate(undefined, { onSuccess: (bytes) => setFile(holdFile(bytes, type)) });
  const open = () => file.open().catch(showFailure);

  if (!file) {
    return (
      <Button
        size="small"
        variant="secondary"
        icon="eye"
        label={action}
        busy={download.isPending}
        onPress={load}
      />
    );
  }
  // A browser opens a tab only on a tap of its own, so a PDF takes a second one.
  if (type === 'application/pdf')
    return (
      <Button
        size="small"
        variant="secondary"
        icon="link-external"
        label={t('moderation.openPdf')}
        onPress={open}
      />
    );
  return (
    <>
      <Image
        source={file.uri}
        cachePolicy="none"
        contentFit="contain"
        accessibilityLabel={description}
        style={PICTURE}
      />
      <Button variant="link" icon="link-external" label={t('moderation.enlarge')} onPress={open} />
    </>
  );
}
