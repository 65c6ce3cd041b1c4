import { onlineManager } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';
import { App } from '../app/App';
import { saveToken } from '../app/device/tokenStore';
import { setLanguage } from '../app/locales';
import { goTo, navigationRef } from '../app/navigation/goTo';
import { startStandIn } from './standIn';

export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from './gestures';
export * from './people';
export { NO_REPLY, pageOf, refuse } from './standIn';

let server;

afterEach(() => {
  expect(server?.faults.splice(0) ?? []).toEqual([]);
});

/** Starts the whole app against the stand-in, signed in `as` a user if one is given, and opens `screen`. */
export async function renderApp({ as, screen, params, replies, language = 'en' } = {}) {
  server = startStandIn({ user: as, overrides: { ...replies } });
  setLanguage(language);
  if (as) await saveToken('stand-in');

  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (screen) await act(async () => goTo(screen, params));
  return server;
}

export const setOnline = (online) => act(async () => onlineManager.setOnline(online));
