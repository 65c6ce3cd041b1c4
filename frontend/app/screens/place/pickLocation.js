import { create } from 'zustand';
import { goTo } from '../../navigation/goTo';

/** Kept here and not in the route, which would put someone's home in the address bar. */
export const usePlaceRequest = create(() => ({ initial: null, onPick: null }));

/** Opens the picker above the current screen, starting at `initial`. `onPick` hears the confirmed place. */
export function pickLocation(initial, onPick) {
  usePlaceRequest.setState({ initial, onPick });
  goTo('PickPlace');
}
