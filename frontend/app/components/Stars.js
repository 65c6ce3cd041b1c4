import { Pressable, View } from 'react-native';
import { t } from '../locales';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

const STARS = [1, 2, 3, 4, 5];
const starIcon = (star, value) => (star <= value ? 'star-fill' : 'star');

export function Stars({ value }) {
  return (
    <View accessible role="img" aria-label={t('common.stars', { count: value })} className="flex-row gap-0.5">
      {STARS.map((star) => (
        <Icon key={star} name={starIcon(star, value)} size={14} />
      ))}
    </View>
  );
}

export function StarsInput({ label, error, value, onChange }) {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row justify-center">
        {STARS.map((star) => (
          <Pressable
            key={star}
            role="radio"
            aria-label={t('common.stars', { count: star })}
            aria-checked={star === value}
            onPress={() => onChange(star)}
            className="h-14 w-14 items-center justify-center active:opacity-70"
          >
            <Icon name={starIcon(star, value)} size={36} />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}

/** "★ 4.8 (32)", or "New" for someone with no reviews. */
export function Rating({ average, count }) {
  if (!count) return <Text variant="label">{t('common.unrated')}</Text>;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star-fill" size={14} />
      <Text variant="label">{average.toFixed(1)}</Text>
      <Text>({count})</Text>
    </View>
  );
}
