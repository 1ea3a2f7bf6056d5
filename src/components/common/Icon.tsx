import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { ThemeColors } from '@/theme/createTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
