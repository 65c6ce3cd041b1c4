import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions, queryClient, refreshAll } from '../api/queryClient';
import { DeviceRoot } from '../device/DeviceRoot';
import { useLiveUpdates } from './live/useLiveUpdates';
import { ThemeProvider } from './ThemeProvider';
import { useStartUp } from './useStartUp';

export function AppProviders({ children }) {
  if (!useStartUp()) return null;

  return (
    <DeviceRoot>
      <SafeAreaProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={persistOptions}
          onSuccess={refreshAll}
        >
          <ThemeProvider>{children}</ThemeProvider>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </DeviceRoot>
  );
}

/** Wraps the screens while someone is signed in, and starts afresh when the user or their standing changes. */
export function SignedInProviders({ children }) {
  useLiveUpdates();
  return children;
}
