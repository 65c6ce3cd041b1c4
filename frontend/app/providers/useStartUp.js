import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import Octicons from '@expo/vector-icons/Octicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreSession } from '../api/session';
import { usePreferences } from '../device/preferences';
import { watchDevice } from '../device/watchDevice';

SplashScreen.preventAutoHideAsync();

/** Holds the splash until the fonts, the preferences and the token have loaded or failed to. */
export function useStartUp() {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    watchDevice();
    Promise.allSettled([
      loadAsync({ Poppins_400Regular, Poppins_600SemiBold, ...Octicons.font }),
      usePreferences.persist.rehydrate(),
      restoreSession(),
    ]).then(() => setReady(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
