import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  section: { box: 'rounded-card bg-card', band: '' },
  result: { box: 'rounded-result bg-card', band: 'border-b-2 border-outline' },
  tile: { box: 'rounded-card bg-tint', band: '' },
};

/**
 * A card, under a tinted band when it has a `title`. `aside` ends the band.
 * `flush` drops the padding, for rows. A card with `onPress` is one button, so it holds no other control.
 */
export function Card({
  title,
  icon,
  aside,
  variant = 'section',
  flush,
  grow,
  label,
  onPress,
  testID,
  children,
}) {
  const { box, band } = VARIANTS[variant];
  const classes = `overflow-hidden border-b border-strong ${box} ${grow ? 'flex-1' : ''}`;

  return (
    <Tappable classes={classes} label={label} onPress={onPress} testID={testID}>
      {title ? (
        <View className={`min-h-11 flex-row items-center gap-2 bg-tint px-3.5 ${band}`}>
          {icon ? <Icon name={icon} size={18} /> : null}
          <View className="flex-1 py-2">
            <Text
              variant="heading"
              role={onPress ? undefined : 'heading'}
              aria-level={onPress ? undefined : 2}
            >
              {title}
            </Text>
          </View>
          {aside}
        </View>
      ) : null}
      <View className={flush ? '' : 'gap-3 p-3.5'}>{children}</View>
    </Tappable>
  );
}
