import { LIMITS } from '@cook/rules';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, mediaUrl, refreshAll, uploadFile, useApiQuery, useMe } from '../../api';
import { Avatar, Button, Card, confirm, IconButton, PicturePicker, Text } from '../../components';
import { useAction } from '../../forms';
import { t } from '../../locales';

function AddPictures({ kind, limit, label }) {
  const [picking, setPicking] = useState(false);
  const upload = useAction(async (files) => {
    for (const file of files) {
      await uploadFile(kind, file);
      // Each shows as it arrives, and stays if a later one fails.
      refreshAll();
    }
  });

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="device-camera"
        label={label}
        busy={upload.isPending}
        onPress={() => setPicking(true)}
      />
      <PicturePicker open={picking} onClose={() => setPicking(false)} onPick={upload.mutate} limit={limit} />
    </>
  );
}

function useRemovePicture() {
  const removal = useAction((url) => api.delete(url.split('?')[0]));
  return async (url) => {
    if (
      await confirm({
        title: t('profile.photos.removeTitle'),
        confirmLabel: t('common.remove'),
        danger: true,
      })
    )
      removal.mutate(url);
  };
}

function Gallery({ pictures, onRemove }) {
  const room = LIMITS.gallery - pictures.length;
  return (
    <>
      <Text variant="label">
        {t('profile.photos.gallery', { used: pictures.length, limit: LIMITS.gallery })}
      </Text>
      {pictures.length > 0 ? (
        <View className="-m-1 flex-row flex-wrap">
          {pictures.map(({ id, url, thumbUrl }, index) => (
            <View key={id} className="w-1/3 p-1">
              <View className="aspect-square items-end overflow-hidden rounded-card bg-tint">
                <Image
                  source={mediaUrl(thumbUrl)}
                  accessibilityLabel={t('profile.photos.numbered', { number: index + 1 })}
                  style={StyleSheet.absoluteFill}
                />
                <IconButton
                  icon="trash"
                  variant="tinted"
                  label={t('profile.photos.removeNumbered', { number: index + 1 })}
                  onPress={() => onRemove(url)}
                />
              </View>
            </View>
          ))}
        </View>
      ) : null}
      {room > 0 ? <AddPictures kind="gallery" limit={room} label={t('profile.photos.addGallery')} /> : null}
    </>
  );
}

export function PhotosCard({ profile }) {
  const { name, avatarUrl } = useMe();
  // During sign-up there is no profile yet to list the gallery.
  const early = useApiQuery('/me/gallery', undefined, { enabled: !profile });
  const remove = useRemovePicture();

  return (
    <Card icon="image" title={t('profile.photos.title')}>
      <View className="flex-row items-center gap-4">
        <Avatar name={name} url={avatarUrl} size="large" />
        <View className="flex-1">
          <AddPictures
            kind="avatar"
            limit={1}
            label={t(avatarUrl ? 'profile.photos.change' : 'profile.photos.add')}
          />
          {avatarUrl ? (
            <Button variant="link" label={t('profile.photos.remove')} onPress={() => remove(avatarUrl)} />
          ) : null}
        </View>
      </View>
      <Gallery pictures={profile?.gallery ?? early.data?.items ?? []} onRemove={remove} />
      <Text variant="small">{t('profile.photos.note')}</Text>
    </Card>
  );
}
