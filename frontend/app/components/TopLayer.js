import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function TopLayer({ children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 items-center" style={{ top, pointerEvents: 'box-none' }}>
      {children}
    </View>
  );
}
