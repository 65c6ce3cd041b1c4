import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { mediaUrl } from '../api/client';
import { Icon } from './Icon';
import { Text } from './Text';

const SIZES = {
  small: { box: 'h-11 w-11 border-2', text: 'label' },
  medium: { box: 'h-[60px] w-[60px] border-[3px]', text: 'heading' },
  large: { box: 'h-24 w-24 border-[3px]', text: 'title' },
};

function initialsOf(name) {
  const letters = (name ?? '')
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (letters[0] + (letters.length > 1 ? letters.at(-1) : '')).toUpperCase();
}

/** The initials stay underneath, and so show while the photo loads or if it is gone. */
export function Avatar({ name, url, size = 'medium', onTint }) {
  const { box, text } = SIZES[size];
  const initials = initialsOf(name);
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full border-fill ${box} ${onTint ? 'bg-card' : 'bg-tint'}`}
    >
      {initials ? (
        <Text variant={text} tone="text" maxFontSizeMultiplier={1}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={22} />
      )}
      {url ? (
        <Image
          source={mediaUrl(url)}
          recyclingKey={url}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
