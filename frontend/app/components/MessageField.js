import { Platform, TextInput, View } from 'react-native';
import { FONTS, useTheme } from '../theme';

const FIELD = {
  minHeight: 44,
  maxHeight: 120,
  paddingVertical: 10,
  paddingHorizontal: 16,
  fontSize: 16,
  fontFamily: FONTS.body,
  // A phone's field grows with its text. A browser's has to be told to.
  ...Platform.select({ web: { fieldSizing: 'content', outlineWidth: 0, outlineStyle: 'solid' } }),
};

/** The pill in which a message is written. It takes the free width of its row, and grows with its text. */
export function MessageField({ name, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View className="flex-1 overflow-hidden rounded-[23px] border border-outline bg-card">
      <TextInput
        multiline
        aria-label={name}
        placeholder={name}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={1.5}
        value={value}
        onChangeText={onChange}
        style={[FIELD, { color: colors.strong }]}
      />
    </View>
  );
}
