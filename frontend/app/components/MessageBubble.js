import { Pressable, View } from 'react-native';
import { Text } from './Text';

const SIDES = {
  mine: { box: 'self-end rounded-br-none bg-fill', text: 'on-fill', quiet: 'on-fill' },
  theirs: {
    box: 'self-start rounded-bl-none border-b border-strong bg-card',
    text: 'strong',
    quiet: 'muted',
  },
};

/**
 * A message, with a `picture` above its `text` and a `caption` below. A `quiet` text is a remark by the app.
 * With `onPress` it is a button called `name`. Without, its text can be selected.
 */
export function MessageBubble({ mine, picture, text, quiet, caption, name, onPress }) {
  const side = SIDES[mine ? 'mine' : 'theirs'];
  const classes = `min-w-20 max-w-[80%] rounded-result px-3.5 py-2 ${side.box}`;
  const content = (
    <>
      {picture}
      {text ? (
        <Text tone={quiet ? side.quiet : side.text} selectable={!onPress}>
          {text}
        </Text>
      ) : null}
      <View className="self-end">
        <Text variant="small" tone={side.quiet}>
          {caption}
        </Text>
      </View>
    </>
  );

  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={onPress}
      onLongPress={onPress}
      className={`${classes} active:opacity-70`}
    >
      {content}
    </Pressable>
  );
}
