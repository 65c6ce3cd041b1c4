import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '../device/preferences';
import palette from './palette.json';

export const THEMES = ['system', 'light', 'dark'];
export const FONTS = { body: 'Poppins_400Regular', heavy: 'Poppins_600SemiBold' };

function buildTheme(scheme) {
  const colors = { ...palette[scheme], ...palette.fixed };
  const inks = Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }]));
  return { scheme, colors, inks: StyleSheet.create(inks), variables: vars(palette[scheme]) };
}

const light = buildTheme('light');
const dark = buildTheme('dark');

export const useThemeChoice = () => usePreferences((preferences) => preferences.theme);
export const setThemeChoice = (theme) => usePreferences.setState({ theme });

export function useChosenTheme() {
  const choice = useThemeChoice();
  const system = useColorScheme();
  return (choice === 'system' ? system : choice) === 'dark' ? dark : light;
}

export const ThemeContext = createContext(light);

/**
 * `colors` is for props that take no class, such as a stroke, and `inks` holds them as text styles.
 * `variables` gives classes their colours.
 */
export const useTheme = () => useContext(ThemeContext);
