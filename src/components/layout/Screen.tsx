import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from '@/hooks/useScreenLayout';
import { useTheme } from '@/hooks/useTheme';
import { MAX_FIXED_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

import { layout } from './styles';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const FooterHeightContext = createContext(0);

/** The height of the system bar that a Screen's content scrolls under. */
export const ContentInsetContext = createContext(0);

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      {header}
      <View style={layout.fill}>
        <ContentInsetContext value={footer ? 0 : bottomInset}>
          <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
        </ContentInsetContext>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderColor: colors.border,
                paddingBottom: bottomInset + spacing.md,
              },
            ]}
          >
            <MaxFontScaleContext value={MAX_FIXED_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
