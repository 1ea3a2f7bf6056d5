import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useHasLargeText, useIsNarrowScreen } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ThemeColors } from '@/theme/createTheme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { layout } from '../layout/styles';

export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

const VARIANTS = {
  primary: { fill: 'primary', outline: 'primaryOutline', content: 'onPrimary' },
  secondary: { fill: 'surface', outline: 'border', content: 'text' },
  danger: { fill: 'danger', outline: 'danger', content: 'surface' },
  dangerOutline: { fill: 'surface', outline: 'border', content: 'danger' },
  /** For use on a BrandSurface. */
  inverse: { fill: 'onPrimary', outline: 'onPrimary', content: 'primary' },
} as const satisfies Record<string, Record<string, keyof ThemeColors>>;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  /** A small pill, for use inside a row or a header. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact,
  isBusy,
  isDisabled,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const { fill, outline, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[outline] },
        isNarrow && !hasLargeText && !isCompact && styles.narrow,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'subtitle'}
        align="center"
        style={[layout.shrink, { color: colors[content] }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  narrow: { paddingHorizontal: spacing.sm },
  compact: { borderRadius: radius.round, minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.45 },
});
