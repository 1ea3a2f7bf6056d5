import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { TextColor } from '@/theme/createTheme';
import { fonts, typography } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for money and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align = 'left',
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
