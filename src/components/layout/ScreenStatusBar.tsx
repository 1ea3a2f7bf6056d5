import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { isReadable, WHITE } from '@/theme/colors';

export function ScreenStatusBar({
  backgroundColor,
}: {
  backgroundColor: string;
}): ReactElement | null {
  const barStyle = isReadable(WHITE, backgroundColor) ? 'light-content' : 'dark-content';
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
