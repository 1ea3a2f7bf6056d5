import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { type ReactElement, useContext } from 'react';

import { MaxFontScaleContext } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ThemeColors } from '@/theme/createTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
  /** Grows with the phone's text size, for a small icon inside a line of text. */
  isScaled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 22,
  color = 'text',
  isScaled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isScaled}
      maxFontSizeMultiplier={maxFontScale}
    />
  );
}
