import { View } from 'react-native';
import { CategoryPicture } from './CategoryPicture';

// Lottie's web player is 1.9 MB of WebAssembly, so in a browser the same pot pulses by CSS.
export function Simmer({ size }) {
  return (
    <View className="motion-safe:animate-pulse">
      <CategoryPicture category="house_cook" size={size} tone="outline" />
    </View>
  );
}
