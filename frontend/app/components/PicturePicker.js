import { useState } from 'react';
import { FileProblem, pickFromFiles, pickFromGallery, prepareFile } from '../device/pictures';
import { problemText, t } from '../locales';
import { Button } from './Button';
import { Loading } from './Loading';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { useCamera } from './useCamera';

/**
 * A sheet that gets up to `limit` pictures from the camera, the gallery or the files, and with `pdf` a PDF too.
 * It closes and calls `onPick(files)` with each ready for `uploadFile`; a file has `uri`, `name`, `type` and `size`.
 */
export function PicturePicker({
  open,
  onClose,
  onPick,
  title = t('common.picture.title'),
  limit = 1,
  pdf = false,
}) {
  const { takePhoto, viewfinder } = useCamera();
  const [preparing, setPreparing] = useState(false);
  const [trouble, setTrouble] = useState(null);

  function close() {
    setTrouble(null);
    onClose();
  }

  async function pickWith(picker, refusalKey) {
    setTrouble(null);
    try {
      const assets = await picker(limit, { pdf });
      if (assets.length === 0) return;
      if (assets.length > limit) return setTrouble(t('common.picture.tooMany', { limit }));
      setPreparing(true);
      const files = [];
      // One at a time: a decoded photo takes about 50 MB.
      for (const asset of assets) files.push(await prepareFile(asset, { pdf }));
      close();
      onPick(files);
    } catch (error) {
      setTrouble(error instanceof FileProblem ? problemText(error) : t(refusalKey));
    } finally {
      setPreparing(false);
    }
  }

  const sources = [
    {
      icon: 'device-camera',
      label: t('common.picture.camera'),
      onPress: () => pickWith(takePhoto, 'common.picture.noCamera'),
    },
    {
      icon: 'image',
      label: t('common.picture.gallery'),
      onPress: () => pickWith(pickFromGallery, 'common.picture.noGallery'),
    },
    {
      icon: 'file',
      label: t('common.picture.file'),
      onPress: () => pickWith(pickFromFiles, 'common.failed'),
    },
  ];

  return (
    <>
      <Sheet open={open} onClose={close} title={title}>
        {trouble ? <Notice text={trouble} /> : null}
        {preparing ? (
          <Loading />
        ) : (
          sources.map((source) => <Button key={source.icon} variant="secondary" {...source} />)
        )}
      </Sheet>
      {viewfinder}
    </>
  );
}
