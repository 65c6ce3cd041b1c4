import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { ConfirmHost } from '../components/ConfirmHost';
import { ToastHost } from '../components/ToastHost';
import { applyAppearance } from '../device/appearance';
import { useLanguage } from '../locales';
import { ThemeContext, useChosenTheme, useThemeChoice } from '../theme';

export function ThemeProvider({ children }) {
  const theme = useChosenTheme();
  const { scheme, colors, variables } = theme;
  const choice = useThemeChoice();
  const language = useLanguage();

  useEffect(() => {
    applyAppearance({ choice, scheme, background: colors.page, language });
  }, [choice, scheme, colors, language]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1 bg-page">
          <View className="w-full max-w-column flex-1 self-center">{children}</View>
        </View>
        <ConfirmHost />
        <ToastHost />
      </View>
    </ThemeContext>
  );
}
