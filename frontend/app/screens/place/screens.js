import { useEffect, useState } from 'react';
import { updateMe, useMe } from '../../api';
import { useAction } from '../../forms';
import { t } from '../../locales';
import { LocationPicker } from './LocationPicker';
import { usePlaceRequest } from './pickLocation';

/** Changes the account's own location. */
export function MyLocationScreen({ navigation }) {
  const save = useAction((location) => updateMe({ location }), { onSuccess: () => navigation.goBack() });
  return (
    <LocationPicker
      title={t('place.myTitle')}
      initial={useMe().location}
      busy={save.isPending}
      onConfirm={save.mutate}
    />
  );
}

/** Hands a place back to the screen that called `pickLocation`, and saves nothing. */
export function PickPlaceScreen({ navigation }) {
  const [{ initial, onPick }] = useState(usePlaceRequest.getState);

  useEffect(() => {
    // After a reload, no form is waiting for the answer.
    if (!onPick) navigation.goBack();
    return () => usePlaceRequest.setState({ initial: null, onPick: null });
  }, [onPick, navigation]);

  function confirm(place) {
    onPick(place);
    navigation.goBack();
  }

  return onPick ? <LocationPicker title={t('place.title')} initial={initial} onConfirm={confirm} /> : null;
}
