import { View } from 'react-native';
import { Button } from './Button';
import { useErrorAnchor } from './fieldErrors';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  amber: { box: 'bg-amber', text: 'on-amber' },
  blue: { box: 'bg-blue', text: 'on-blue' },
  red: { box: 'bg-red', text: 'on-red' },
  green: { box: 'bg-tint', text: 'text' },
};

/** `action` and `otherAction` are a Button's props. A refused save scrolls to a notice that `blocks` it. */
export function Notice({ text, icon = 'info', tone = 'amber', action, otherAction, blocks }) {
  const look = TONES[tone];
  const anchor = useErrorAnchor(blocks);
  return (
    <View ref={anchor} collapsable={false} className={`gap-2 rounded-lg p-3 ${look.box}`}>
      <View role="status" aria-live="polite" className="flex-row gap-2">
        <View className="pt-0.5">
          <Icon name={icon} tone={look.text} />
        </View>
        <Text tone={look.text} grow>
          {text}
        </Text>
      </View>
      {action ? <Button size="small" {...action} /> : null}
      {otherAction ? <Button size="small" variant="secondary" {...otherAction} /> : null}
    </View>
  );
}
