import { createContext, useContext } from 'react';

import { createTheme, type Theme } from '@/theme/createTheme';
import { PLATFORM_COLORS } from '@/theme/tokens';

export const ThemeContext = createContext<Theme>(createTheme(PLATFORM_COLORS, 'light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
