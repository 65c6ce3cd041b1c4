import { Pressable, View } from 'react-native';
import { t } from '../locales';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { steady } from './steady';

const VARIANTS = {
  plain: { box: 'rounded-full', tone: 'strong' },
  filled: { box: 'rounded-full bg-fill', tone: 'on-fill' },
  tinted: { box: 'rounded-full bg-tint', tone: 'text' },
  danger: { box: 'rounded-full bg-danger', tone: 'on-danger' },
  square: { box: 'rounded-lg bg-fill', tone: 'on-fill' },
};

export const IconButton = steady(function IconButton({
  icon,
  label,
  variant = 'plain',
  badge,
  disabled,
  onPress,
}) {
  const { box, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={badge ? t('common.unread', { label, count: badge }) : label}
      disabled={Boolean(disabled)}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''}`}
    >
      <Icon name={icon} size={22} tone={tone} />
      <View className="absolute right-0 top-0">
        <Badge count={badge} />
      </View>
    </Pressable>
  );
});
