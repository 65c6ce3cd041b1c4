import { View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A list row, for a flush Card or a list. `leading` and `trailing` replace the icon and the chevron. */
export function Row({ title, subtitle, icon, leading, trailing, danger, divider, label, onPress, testID }) {
  const tone = danger ? 'danger' : undefined;
  const classes = `min-h-14 flex-row items-center gap-3 px-3.5 py-2 ${divider ? 'border-t border-accent' : ''}`;

  return (
    <Tappable classes={classes} label={label} onPress={onPress} testID={testID}>
      {leading ?? (icon ? <Icon name={icon} size={20} tone={tone} /> : null)}
      <View className="flex-1">
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress ? <Icon name="chevron-right" tone={tone} /> : null)}
    </Tappable>
  );
}
