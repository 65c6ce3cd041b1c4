import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

const PATIENCE_MS = 8000;

/**
 * Asks where the device is. Gives `{ point }`, or `{ problem }`, which is `refused` or `unavailable`.
 * Indoors the answer may never come, so `onSlow` is called after eight seconds; a late one is still given.
 */
export async function locateDevice({ onSlow }) {
  const timer = setTimeout(onSlow, PATIENCE_MS);
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== 'granted') return { problem: 'refused' };
    // Only browsers read `maximumAge`; without it they may answer with where the device was days ago.
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced, maximumAge: 60_000 });
    return { point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
