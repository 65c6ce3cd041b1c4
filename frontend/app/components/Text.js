import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { FONTS, useTheme } from '../theme';

const SIZES = StyleSheet.create({
  34: { fontSize: 34, lineHeight: 48 },
  22: { fontSize: 22, lineHeight: 32 },
  16: { fontSize: 16, lineHeight: 24 },
  14: { fontSize: 14, lineHeight: 21 },
  12: { fontSize: 12, lineHeight: 18 },
});

const VARIANTS = {
  display: { size: 34, heavy: true, tone: 'strong' },
  title: { size: 22, heavy: true, tone: 'strong' },
  heading: { size: 16, heavy: true, tone: 'text' },
  lead: { size: 16, tone: 'text' },
  label: { size: 14, heavy: true, tone: 'strong' },
  body: { size: 14, tone: 'text' },
  small: { size: 12, tone: 'muted' },
};

const STYLES = StyleSheet.create({
  body: { fontFamily: FONTS.body, flexShrink: 1 },
  heavy: { fontFamily: FONTS.heavy, flexShrink: 1 },
  grow: { flexGrow: 1, flexBasis: '0%' },
  center: { textAlign: 'center' },
  underline: { textDecorationLine: 'underline' },
});

/**
 * `grow` takes the free width of a row. Text always gives way in a row, so long names wrap.
 * It is the commonest element, so it has ready-made styles and skips the work that a class name costs.
 */
export const Text = memo(function Text({ variant = 'body', tone, bold, center, grow, underline, ...props }) {
  const { inks } = useTheme();
  const look = VARIANTS[variant];
  const style = [
    SIZES[look.size],
    inks[tone ?? look.tone],
    (bold ?? look.heavy) ? STYLES.heavy : STYLES.body,
    grow ? STYLES.grow : null,
    center ? STYLES.center : null,
    underline ? STYLES.underline : null,
  ];
  return <NativeText maxFontSizeMultiplier={1.8} {...props} style={style} cssInterop={false} />;
});
