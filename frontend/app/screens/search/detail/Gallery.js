import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { mediaUrl } from '../../../api';
import { Card, IconButton, Sheet } from '../../../components';
import { t } from '../../../locales';

const ROW = { gap: 8, padding: 12 };
const THUMB = { width: 112, height: 112 };
const LARGE = { width: '100%', aspectRatio: 1 };

export function Gallery({ pro: { gallery } }) {
  const [opened, setOpened] = useState(null);
  if (gallery.length === 0) return null;

  const nameOf = (index) => t('search.pro.photo', { number: index + 1, all: gallery.length });
  const step = (by) => setOpened((opened + by + gallery.length) % gallery.length);
  const photo = gallery[opened];

  return (
    <Card flush icon="image" title={t('search.pro.photos')}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={ROW}>
        {gallery.map(({ id, thumbUrl }, index) => (
          <Pressable
            key={id}
            role="button"
            aria-label={nameOf(index)}
            onPress={() => setOpened(index)}
            className="overflow-hidden rounded-card bg-tint active:opacity-70"
          >
            <Image source={mediaUrl(thumbUrl)} accessibilityLabel="" style={THUMB} />
          </Pressable>
        ))}
      </ScrollView>
      {photo ? (
        <Sheet open onClose={() => setOpened(null)} title={nameOf(opened)}>
          <Image
            source={mediaUrl(photo.url)}
            contentFit="contain"
            accessibilityLabel={nameOf(opened)}
            style={LARGE}
          />
          {gallery.length > 1 ? (
            <View className="flex-row justify-center gap-6">
              <IconButton
                variant="tinted"
                icon="chevron-left"
                label={t('search.pro.previous')}
                onPress={() => step(-1)}
              />
              <IconButton
                variant="tinted"
                icon="chevron-right"
                label={t('search.pro.next')}
                onPress={() => step(1)}
              />
            </View>
          ) : null}
        </Sheet>
      ) : null}
    </Card>
  );
}
