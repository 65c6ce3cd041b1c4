import { PLACE_QUERY_LENGTH } from '@cook/rules';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useMe } from '../../api';
import { Button, EmptyState, Icon, Input, Notice, Screen, Text } from '../../components';
import { Map } from '../../device/map';
import { t } from '../../locales';
import { formatPlace } from '../../locales/format';
import { PlaceResults } from './PlaceResults';
import { usePlaceChoice } from './usePlaceChoice';
import { useSettled } from './useSettled';

const PROBLEMS = ['refused', 'unavailable', 'slow', 'outside'];
const ALL_INDIA = { center: { lat: 22, lng: 81 }, reachKm: 1500 };
const RINGS_KM = [0.5, 1, 1.5];

function PickerMap({ choice: { place, anchor, moveTo } }) {
  if (place) return <Map center={anchor} ringsKm={RINGS_KM} chosen={place} onPress={moveTo} />;
  const prompt = (
    <EmptyState icon="location" title={t('place.start.title')} message={t('place.start.message')} />
  );
  return <Map {...ALL_INDIA} onPress={moveTo} withoutStreets={prompt} />;
}

function ChosenPlace({ place }) {
  return (
    <View role="status" aria-live="polite" className="flex-row items-center gap-3">
      <Icon name="location" size={22} />
      <View className="flex-1">
        <Text variant="heading" tone="strong">
          {formatPlace(place)}
        </Text>
        <Text variant="small">{t('place.adjust')}</Text>
      </View>
    </View>
  );
}

/** A search box, "use my location" and a map. `onConfirm` hears `{ lat, lng, locality, city }`. */
export function LocationPicker({ title, initial, busy, onConfirm }) {
  const choice = usePlaceChoice(initial);
  const { place, status } = choice;
  const home = useMe().location;
  const [text, setText] = useState('');
  const settled = useSettled(text.trim());
  const searching = text.trim().length > 1 && settled.length > 1;
  const input = useRef(null);
  const hasProblem = PROBLEMS.includes(status);
  const working = status === 'locating' || status === 'naming';

  useEffect(() => {
    if (hasProblem) input.current.focus();
  }, [hasProblem]);

  function choose(found) {
    Keyboard.dismiss();
    setText('');
    choice.choose(found);
  }

  const searchBox = (
    <View className="px-4 pb-2">
      <Input
        ref={input}
        name={t('place.search')}
        placeholder={t('place.search')}
        icon="search"
        value={text}
        onChange={setText}
        maxLength={PLACE_QUERY_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
      />
    </View>
  );

  const footer = place && !searching && (
    <>
      <ChosenPlace place={place} />
      <Button label={t('place.confirm')} busy={busy} disabled={working} onPress={() => onConfirm(place)} />
    </>
  );

  // The map stays mounted under the results, as Mapbox charges for each map that is loaded.
  return (
    <Screen title={title} header={searchBox} footer={footer}>
      {searching ? <PlaceResults text={settled} near={place ?? home} onChoose={choose} /> : null}
      <View className="grow gap-3" style={{ display: searching ? 'none' : 'flex' }}>
        {hasProblem ? <Notice text={t(`place.problem.${status}`)} /> : null}
        <Button
          variant="secondary"
          icon="goal"
          label={t('place.useMine')}
          busy={working}
          onPress={choice.locate}
        />
        <PickerMap choice={choice} />
        <Text variant="small" center>
          {t('place.privacy')}
        </Text>
      </View>
    </Screen>
  );
}
