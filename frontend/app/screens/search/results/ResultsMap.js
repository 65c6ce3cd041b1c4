import { SEARCH_RADII_KM } from '@cook/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Text } from '../../../components';
import { Map } from '../../../device/map';
import { t } from '../../../locales';

const RINGS_SHOWN = 2;

/** The smallest rings that hold every pin, so that near results are not squeezed into the middle. */
function ringsFor(pros, radiusKm) {
  const farthest = Math.max(...pros.map((pro) => pro.distanceKm));
  const outer = SEARCH_RADII_KM.find((km) => km >= farthest) ?? radiusKm;
  return [...SEARCH_RADII_KM.filter((km) => km < outer), outer].slice(-RINGS_SHOWN);
}

/** The `pages` of results loaded so far, as pins. The chosen pin's card is drawn by `renderCard`. */
export function ResultsMap({ pages, center, radiusKm, renderCard }) {
  const [selectedId, setSelectedId] = useState(null);
  const pros = pages.data.items;
  const selected = pros.find((pro) => pro.id === selectedId);

  return (
    <View className="flex-1 gap-2 px-4 pb-3">
      <Map
        center={center}
        ringsKm={ringsFor(pros, radiusKm)}
        pins={pros.map(({ id, lat, lng, name }) => ({ id, lat, lng, label: name }))}
        selectedId={selectedId}
        onPinPress={(pin) => setSelectedId(pin.id)}
      />
      <View className="flex-row items-center gap-2">
        <Text variant="small" grow>
          {t('search.map.hint', { count: pros.length })}
        </Text>
        {pages.hasNextPage ? (
          <Button
            variant="link"
            label={t('search.map.more')}
            busy={pages.isFetchingNextPage}
            onPress={pages.fetchNextPage}
          />
        ) : null}
      </View>
      {selected ? renderCard(selected) : null}
    </View>
  );
}
