import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE } from '@/theme/tokens';

const NARROW_SCREEN_WIDTH = 360;
const SHORT_SCREEN_HEIGHT = 725;
const LARGE_TEXT_FONT_SCALE = 1.4;

/** How far the phone's text size may enlarge the text below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}

/** True where a question and five answers fit only in a compact layout. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / fontScale < SHORT_SCREEN_HEIGHT;
}

/** True when the phone's text size leaves no room for two texts side by side. */
export function useHasLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale, useContext(MaxFontScaleContext)) >= LARGE_TEXT_FONT_SCALE;
}
