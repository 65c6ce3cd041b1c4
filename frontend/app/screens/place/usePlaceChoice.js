import { distanceKm, isInIndia } from '@cook/rules';
import { useRef, useState } from 'react';
import { api } from '../../api';
import { locateDevice } from '../../device/location';
import { showFailure } from '../../forms';

// A tap this close is a correction within the chosen locality, whose name is better than a looked-up one.
const SAME_LOCALITY_KM = 1.5;

const asPlace = ({ lat, lng, locality, city }) => ({ lat, lng, locality, city });

/**
 * The three ways to a place: a search result, a tap and the device's position. The latest one wins.
 * `anchor` is where the map is centred, which a small move leaves alone.
 */
export function usePlaceChoice(initial) {
  const [{ place, anchor }, setChoice] = useState({ place: initial && asPlace(initial), anchor: initial });
  const [status, setStatus] = useState('idle');
  const latest = useRef(0);

  /** Starts a new attempt, and gives a test of whether it is still the latest. */
  function begin(nextStatus) {
    const attempt = ++latest.current;
    setStatus(nextStatus);
    return () => attempt === latest.current;
  }

  function choose(found, nextAnchor = found) {
    begin('idle');
    setChoice({ place: asPlace(found), anchor: nextAnchor });
  }

  async function lookUp(point, nextAnchor) {
    if (!isInIndia(point)) return begin('outside');
    const isLatest = begin('naming');
    try {
      const found = await api.get('/geo/reverse', { params: point });
      if (isLatest()) choose(found, nextAnchor);
    } catch (error) {
      if (!isLatest()) return;
      setStatus('idle');
      showFailure(error);
    }
  }

  function moveTo(point) {
    const isClose = anchor && isInIndia(point) && distanceKm(anchor, point) <= SAME_LOCALITY_KM;
    if (isClose) choose({ ...anchor, ...point }, anchor);
    else lookUp(point);
  }

  async function locate() {
    const isLatest = begin('locating');
    const { point, problem } = await locateDevice({ onSlow: () => isLatest() && setStatus('slow') });
    if (!isLatest()) return;
    if (problem) setStatus(problem);
    else await lookUp(point);
  }

  return { place, anchor, status, choose, moveTo, locate };
}
