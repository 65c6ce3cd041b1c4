import { Pressable, View } from 'react-native';
import { Text } from './Text';

/** The whole row is the control, so it is easy to hit. */
export function Switch({ label, hint, value, onChange, disabled }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      accessibilityHint={hint}
      disabled={Boolean(disabled)}
      onPress={() => onChange(!value)}
      className={`min-h-11 flex-row items-center gap-3 active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
    >
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </View>
      <View
        className={`w-12 rounded-full border-2 border-fill p-0.5 ${value ? 'items-end bg-fill' : 'items-start bg-card'}`}
      >
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-on-fill' : 'bg-fill'}`} />
      </View>
    </Pressable>
  );
}
