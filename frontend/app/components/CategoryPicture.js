import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import drawings from '../assets/drawings.json';
import { useTheme } from '../theme';

export function CategoryPicture({ category, size = 40, tone = 'text' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={drawings[category].join('')}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
