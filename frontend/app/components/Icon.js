import Octicons from '@expo/vector-icons/Octicons';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from '../theme';

const { font } = StyleSheet.create({
  font: { fontFamily: Octicons.getFontFamily(), fontWeight: 'normal', fontStyle: 'normal' },
});

/**
 * An Octicon. Screen readers skip it unless it has a `label`.
 * The font is loaded at start-up, so the glyph is drawn without the library's three wrappers.
 */
export const Icon = memo(function Icon({ name, size = 16, tone = 'text', label }) {
  const { inks } = useTheme();
  const glyph = (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[font, inks[tone], { fontSize: size }]}
      cssInterop={false}
    >
      {name in Octicons.glyphMap ? String.fromCodePoint(Octicons.glyphMap[name]) : '?'}
    </Text>
  );
  if (!label) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
});
