import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useBranding } from '@/hooks/useBranding';
import { useRuntime } from '@/hooks/useRuntime';
import { ThemeContext } from '@/hooks/useTheme';
import { type BrandColors, createTheme } from '@/theme/createTheme';

interface BrandThemeProviderProps {
  /** Overrides the current brand, as for a live preview. */
  colors?: BrandColors;
  children: ReactNode;
}

export function BrandThemeProvider({ colors, children }: BrandThemeProviderProps): ReactElement {
  const branding = useBranding();
  const { primaryColor, secondaryColor } = colors ?? branding;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preferredScheme = useStore(useRuntime().preferencesStore, state => state.colorScheme);
  const colorScheme = preferredScheme === 'system' ? systemScheme : preferredScheme;
  const theme = useMemo(
    () => createTheme({ primaryColor, secondaryColor }, colorScheme),
    [primaryColor, secondaryColor, colorScheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
