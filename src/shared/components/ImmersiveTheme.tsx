import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { themes } from '../constants/theme';
import { ThemeContext } from '../hooks/useTheme';

export interface ImmersiveThemeProps {
  children: ReactNode;
}

/** Makes a screen dark, with its sheets and the status bar, whatever the user's theme. */
export function ImmersiveTheme({ children }: ImmersiveThemeProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={themes.immersive}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
