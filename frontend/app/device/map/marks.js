import { Pressable, View } from 'react-native';
import { Icon, Text } from '../../components';
import { t } from '../../locales';

/** Every mark is a square of this side, centred on its point. */
export const MARK_SIZE = 44;

const SQUARE = 'h-11 w-11 items-center justify-center';

/** Stands for one or more pins. Each press moves on to the next of them. */
export function PinGroup({ pins, selectedId, onPress }) {
  const selectedAt = pins.findIndex((pin) => pin.id === selectedId);
  const selected = selectedAt >= 0;
  const tone = selected ? 'on-fill' : 'text';
  const names = pins.map((pin) => pin.label).join(', ');

  return (
    <Pressable
      role="button"
      aria-label={pins.length > 1 ? t('place.map.several', { number: pins.length, names }) : names}
      onPress={() => onPress(pins[(selectedAt + 1) % pins.length])}
      className={`${SQUARE} active:opacity-70`}
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border-2 border-fill ${selected ? 'bg-fill' : 'bg-card'}`}
      >
        {pins.length > 1 || pins[0].text ? (
          <Text variant="small" bold tone={tone} maxFontSizeMultiplier={1}>
            {pins.length > 1 ? pins.length : pins[0].text}
          </Text>
        ) : (
          <Icon name="person-fill" tone={tone} />
        )}
      </View>
    </Pressable>
  );
}

export function CenterDot() {
  return (
    <View className={SQUARE}>
      <View className="h-3.5 w-3.5 rounded-full border-2 border-card bg-strong" />
    </View>
  );
}

export function ChosenPoint() {
  return (
    <View className={SQUARE} testID="chosen-point">
      <View className="h-10 w-10 items-center justify-center rounded-full border-2 border-card bg-fill">
        <Icon name="location" size={20} tone="on-fill" />
      </View>
    </View>
  );
}
