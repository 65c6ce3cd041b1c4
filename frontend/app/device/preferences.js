import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const PREFERENCES_KEY = 'preferences';

/** Choices that belong to the device, and so outlast a sign-out. */
export const usePreferences = create(
  persist(() => ({ theme: 'system', language: getLocales()[0]?.languageCode === 'hi' ? 'hi' : 'en' }), {
    name: PREFERENCES_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
