import { memo, useCallback, useInsertionEffect, useRef } from 'react';

/** A function that stays the same between renders, and calls the latest `handler`. It is not for rendering. */
export function useSteadyHandler(handler) {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current(...values), []);
}

/** As `memo`, but a new `onPress` does not draw the control again. A form makes new ones at every keystroke. */
export function steady(Control) {
  const Drawn = memo(Control);
  return function Steady({ onPress, ...props }) {
    return <Drawn {...props} onPress={useSteadyHandler(onPress)} />;
  };
}
