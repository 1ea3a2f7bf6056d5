import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '@/hooks/useRuntime';
import { MaxFontScaleContext } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { MAX_FIXED_BAR_FONT_SCALE, radius, spacing } from '@/theme/tokens';

import { ScreenStatusBar } from '../layout/ScreenStatusBar';

/** A view on the brand gradient. Its content uses the `onPrimary` color. */
export function BrandSurface({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { Gradient } = useRuntime().nativeViews;
  const { colors, gradient } = useTheme();
  const colorStyle = { backgroundColor: colors.primary, borderColor: colors.border };
  return (
    <View style={[styles.surface, colorStyle, style]} {...viewProps}>
      <Gradient colors={gradient} />
      {children}
    </View>
  );
}

/** The gradient at the top of a screen, behind the status bar. */
export function BrandHeader({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <BrandSurface role="banner" style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <ScreenStatusBar backgroundColor={colors.primary} />
      <MaxFontScaleContext value={MAX_FIXED_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
    </BrandSurface>
  );
}

export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  return <BrandSurface style={styles.card}>{children}</BrandSurface>;
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  // The borders mark the edge of a brand color that is close to the background.
  header: {
    borderBottomWidth: 1,
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  card: { borderRadius: radius.card, borderWidth: 1, gap: spacing.md, padding: spacing.lg },
});
