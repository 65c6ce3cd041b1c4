import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useConfigQuery } from '../../api';
import { t } from '../../locales';
import { canDrawStreets } from './canDrawStreets';
import { groupPins, kmPerPixelAt, zoomFor } from './geometry';
import { CenterDot, ChosenPoint, MARK_SIZE, PinGroup } from './marks';
import { RingPanel } from './RingPanel';
import { Streets } from './Streets';

function marksOf({ center, ringsKm, pins = [], selectedId, onPinPress, chosen }, kmPerPixel) {
  const groups = groupPins(pins, MARK_SIZE * kmPerPixel).map((group) => ({
    key: `pin ${group[0].id}`,
    point: group[0],
    pressable: true,
    content: <PinGroup pins={group} selectedId={selectedId} onPress={onPinPress} />,
  }));
  return [
    ringsKm.length > 0 && { key: 'center', point: center, content: <CenterDot /> },
    ...groups,
    chosen && { key: 'chosen', point: chosen, content: <ChosenPoint /> },
  ].filter(Boolean);
}

/** The ring panel shows until the streets have loaded, and stays if they never do. */
function Layers({ size, reachKm, withoutStreets, ...props }) {
  const { center, ringsKm, onPress } = props;
  const token = useConfigQuery().data?.mapboxToken;
  const [streets, setStreets] = useState('loading');
  const [userZoom, setUserZoom] = useState(null);
  // Once the map is up, one missing tile is no reason to take it away.
  const fail = useCallback(() => setStreets((state) => (state === 'loaded' ? state : 'failed')), []);

  const kmPerPixel = reachKm / Math.max(MARK_SIZE, (Math.min(size.width, size.height) - MARK_SIZE) / 2);
  const zoom = zoomFor(center, kmPerPixel);
  const loaded = streets === 'loaded';
  const shared = { center, ringsKm, onPress };

  return (
    <>
      {token && streets !== 'failed' && canDrawStreets() ? (
        <Streets
          {...shared}
          token={token}
          zoom={zoom}
          marks={loaded ? marksOf(props, kmPerPixelAt(center, userZoom ?? zoom)) : []}
          onZoom={setUserZoom}
          onLoad={() => setStreets('loaded')}
          onFail={fail}
        />
      ) : null}
      {loaded ? null : (
        <View className="absolute inset-0 z-10 bg-card">
          {withoutStreets ?? (
            <RingPanel {...shared} size={size} kmPerPixel={kmPerPixel} marks={marksOf(props, kmPerPixel)} />
          )}
        </View>
      )}
    </>
  );
}

/**
 * Fills its parent with a map around `center`, showing `reachKm` each way: by default, the widest of `ringsKm`.
 *
 * `pins` are `{ id, lat, lng, label, text? }`; `onPinPress(pin)` hears a press on one, and `selectedId` fills it.
 * `onPress({ lat, lng })` hears a press elsewhere, and `chosen` marks a point.
 * `withoutStreets` replaces the ring panel, where rings would mean nothing.
 */
export function Map({ ringsKm = [], reachKm = Math.max(...ringsKm), ...props }) {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function measure({ nativeEvent: { layout } }) {
    // A browser gives a covered screen no size, and the map should look the same on coming back.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View
      role="group"
      aria-label={t('place.map.name')}
      testID="map"
      onLayout={measure}
      className="min-h-48 flex-1 overflow-hidden rounded-card border border-outline bg-card"
    >
      {size.width > 0 ? <Layers {...props} ringsKm={ringsKm} reachKm={reachKm} size={size} /> : null}
    </View>
  );
}
