import { NativeModules } from 'react-native';

/** Expo Go has no Mapbox code, and importing the library there throws. */
export const canDrawStreets = () => Boolean(NativeModules.RNMBXModule);
