import { vars } from 'nativewind';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../device/preferences';
import palette from './palette.json';

export const THEMES = ['system', 'light', 'dark'];
export const FONTS = { body: 'Poppins_400Regular', heavy: 'Poppins_600SemiBold' };

function buildTheme(scheme) {
  return { scheme, colors: { ...palette[scheme], ...palette.fixed }, variables: vars(palette[scheme]) };
}

const light = buildTheme('light');
const dark = buildTheme('dark');

export const useThemeChoice = () => usePreferences((preferences) => preferences.theme);
export const setThemeChoice = (theme) => usePreferences.setState({ theme });

/** `colors` is for props that take no class, such as a stroke. `variables` gives classes their colours. */
export function useTheme() {
  const choice = useThemeChoice();
  const system = useColorScheme();
  return (choice === 'system' ? system : choice) === 'dark' ? dark : light;
}
