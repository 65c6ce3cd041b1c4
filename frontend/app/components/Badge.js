import { View } from 'react-native';
import { Text } from './Text';

/** A count of new things. It shows nothing for none. */
export function Badge({ count }) {
  if (!count) return null;
  return (
    <View className="min-w-[18px] items-center rounded-full bg-danger px-1">
      <Text variant="small" tone="on-danger" bold maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
