import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing to show. `action` is a Button's props; `compact` suits the inside of a card. */
export function EmptyState({ icon, title, message, action, compact, children }) {
  return (
    <View className={`grow items-center justify-center gap-3 ${compact ? 'py-1' : 'px-6 py-10'}`}>
      {icon && !compact ? (
        <View className="h-20 w-20 items-center justify-center rounded-full bg-tint">
          <Icon name={icon} size={32} />
        </View>
      ) : null}
      <Text variant={compact ? 'body' : 'heading'} center>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" center>
          {message}
        </Text>
      ) : null}
      {action ? <Button size={compact ? 'small' : 'large'} {...action} /> : null}
      {children}
    </View>
  );
}
