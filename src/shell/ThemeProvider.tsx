import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { usePreference } from '@/lib/preferences/hooks';
import { themes } from '@/shared/constants/theme';
import { ThemeContext } from '@/shared/hooks/useTheme';

export interface ThemeProviderProps {
  children: ReactNode;
}

/** Applies the chosen theme to components, navigators, the status bar and the root view. */
export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
  const themeMode = usePreference('themeMode');
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[themeMode === 'system' ? systemThemeName : themeMode];
  const { background } = theme.colors;
  const navigationTheme = theme.isDark ? DarkTheme : DefaultTheme;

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
