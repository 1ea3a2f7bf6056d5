import { useContext } from 'react';
import type { ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ContentInsetContext } from './Screen';

const FLOATING_BUTTON_CLEARANCE = 96;

/** Pads a Screen's scrolling content, so that its end clears the system bar and a FloatingButton. */
export function useContentStyle(hasFloatingButton = false): ViewStyle {
  const clearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg;
  return {
    flexGrow: 1,
    padding: spacing.lg,
    paddingBottom: useContext(ContentInsetContext) + clearance,
  };
}
