import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { steady } from './steady';
import { Text } from './Text';

/** `role` is button, radio or checkbox. The pill is slimmer than the 44 points that take the tap. */
export const Chip = steady(function Chip({
  label,
  name,
  icon,
  selected = false,
  role = 'button',
  disabled,
  onPress,
}) {
  const tone = selected ? 'on-fill' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={name ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={Boolean(disabled)}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${selected ? 'border-fill bg-fill' : 'border-outline bg-card'}`}
      >
        {icon ? <Icon name={icon} size={14} tone={tone} /> : null}
        <Text tone={tone} bold={selected} center>
          {label}
        </Text>
      </View>
    </Pressable>
  );
});
