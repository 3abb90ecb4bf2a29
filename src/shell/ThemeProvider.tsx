import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { usePlatform } from '@/lib/platform/hooks';
import { usePreference } from '@/lib/preferences/hooks';
import { themes } from '@/shared/constants/theme';
import { ThemeContext } from '@/shared/hooks/useTheme';

export interface ThemeProviderProps {
  children: ReactNode;
}

/** Applies the chosen theme to components, navigators and the system's own views. */
export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
  const { appearance } = usePlatform();
  const themeMode = usePreference('themeMode');
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[themeMode === 'system' ? systemThemeName : themeMode];
  const { background } = theme.colors;
  const navigationTheme = theme.isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  }, [appearance, themeMode]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeContext value={theme}>
      <NavigationThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
      >
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
