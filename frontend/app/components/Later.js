import { useDeferredValue } from 'react';

/** For what starts below the bottom of a phone's screen. Unless `now`, it is drawn just after the rest. */
export function Later({ now = false, children }) {
  return useDeferredValue(true, now) ? children : null;
}
