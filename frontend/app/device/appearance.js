import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Brings what the system draws (the window, the keyboard, date dialogs) in line with the app's theme. */
export function applyAppearance({ choice, background }) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  setBackgroundColorAsync(background);
}
