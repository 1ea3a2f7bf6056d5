import { type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import type { TextColor } from '@/theme/createTheme';
import { fonts, typography } from '@/theme/tokens';
import { addEmailBreakpoints } from '@/utils/text';

// Headings grow less than body text, as in the system's own apps, so that a word fits one line.
const MAX_SCALED_FONT_SIZE = 36;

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
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
      )}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    >
      {/* Selectable text is copied as it is rendered, so it gets no invisible characters. */}
      {typeof children === 'string' && !textProps.selectable
        ? addEmailBreakpoints(children)
        : children}
    </NativeText>
  );
}
