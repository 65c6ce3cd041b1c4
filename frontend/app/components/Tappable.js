import { Pressable, View } from 'react-native';

/** The box of a card or a row: one button when it has `onPress`, and otherwise a plain view. */
export function Tappable({ classes, label, onPress, ...props }) {
  if (!onPress) return <View className={classes} {...props} />;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`${classes} active:opacity-70`}
      {...props}
    />
  );
}
