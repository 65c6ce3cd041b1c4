import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { t } from '../../locales';
import { kmFrom, pointAt } from './geometry';
import { MARK_SIZE } from './marks';

const square = (x, y, side) => ({
  position: 'absolute',
  left: x - side / 2,
  top: y - side / 2,
  width: side,
  height: side,
});

/** The map without its streets: north is up, and distances are to scale. */
export function RingPanel({ center, ringsKm, marks, size, kmPerPixel, onPress }) {
  const surface = useRef(null);
  const [middleX, middleY] = [size.width / 2, size.height / 2];

  // A press in a browser has no `locationX`, so it is worked out from the page's coordinates.
  function press({ nativeEvent: { pageX, pageY } }) {
    surface.current.measure((_x, _y, _width, _height, left, top) => {
      const [right, up] = [pageX - left - middleX, top + middleY - pageY];
      onPress(pointAt(center, { east: right * kmPerPixel, north: up * kmPerPixel }));
    });
  }

  function squareOf(point) {
    const { east, north } = kmFrom(center, point);
    return square(middleX + east / kmPerPixel, middleY - north / kmPerPixel, MARK_SIZE);
  }

  return (
    <View className="flex-1" testID="ring-panel">
      <View className="absolute inset-x-0 top-1/2 h-px bg-accent" />
      <View className="absolute inset-y-0 left-1/2 w-px bg-accent" />
      {ringsKm.map((km) => (
        <View
          key={km}
          className="items-center rounded-full border border-outline"
          style={square(middleX, middleY, (2 * km) / kmPerPixel)}
        >
          <View className="-mt-2.5 rounded-full bg-tint px-2">
            <Text variant="small" tone="text" maxFontSizeMultiplier={1}>
              {t('common.km', { distance: km })}
            </Text>
          </View>
        </View>
      ))}
      <View className="absolute right-3 top-2">
        <Text variant="small">{t('place.map.north')}</Text>
      </View>
      {onPress ? (
        <Pressable
          ref={surface}
          accessible={false}
          tabIndex={-1}
          onPress={press}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {marks.map(({ key, point, content, pressable }) => (
        <View key={key} style={[squareOf(point), { pointerEvents: pressable ? 'auto' : 'none' }]}>
          {content}
        </View>
      ))}
    </View>
  );
}
