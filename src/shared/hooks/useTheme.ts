import { createContext, use } from 'react';

import { type Theme, themes } from '../constants/theme';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
