import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  green: { box: 'bg-tint', text: 'text' },
  amber: { box: 'bg-amber', text: 'on-amber' },
  blue: { box: 'bg-blue', text: 'on-blue' },
  red: { box: 'bg-red', text: 'on-red' },
  grey: { box: 'bg-grey', text: 'on-grey' },
  plain: { box: 'bg-card', text: 'text' },
};

export const Tag = memo(function Tag({ label, icon, tone = 'green', bold }) {
  const { box, text } = TONES[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-0.5 ${box}`}>
      {icon ? <Icon name={icon} size={12} tone={text} /> : null}
      <Text variant="small" tone={text} bold={bold}>
        {label}
      </Text>
    </View>
  );
});

/** Keyed by place, so that a list which reuses a row for another item also reuses its tags. */
export function Tags({ labels }) {
  if (labels.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {labels.map((label, place) => (
        <Tag key={place} label={label} />
      ))}
    </View>
  );
}

export function StatusPill(props) {
  return <Tag bold {...props} />;
}
