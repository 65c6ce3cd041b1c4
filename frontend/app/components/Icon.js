import Octicons from '@expo/vector-icons/Octicons';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';

/** An Octicon. Screen readers skip it unless it has a `label`. */
export const Icon = memo(function Icon({ name, size = 16, tone = 'text', label }) {
  const { colors } = useTheme();
  const glyph = <Octicons name={name} size={size} color={colors[tone]} aria-hidden />;
  if (!label) return glyph;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
});
