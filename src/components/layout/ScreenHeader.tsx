import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { MAX_FIXED_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { isLongName } from '@/utils/text';

import { ScreenStatusBar } from './ScreenStatusBar';
import { layout } from './styles';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface TitleBarProps {
  title: string;
  /** `close` is for modal screens. */
  backKind?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onBack?: () => void;
  /** IconButtons at the end of the bar. */
  actions?: ReactNode;
  /** `onPrimary` is for use inside a BrandHeader. */
  color?: 'text' | 'onPrimary';
}

export function TitleBar({
  title,
  backKind = 'back',
  onBack,
  actions,
  color = 'text',
}: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {backKind !== 'none' && (
          <IconButton
            icon={backKind === 'back' ? 'arrow-left' : 'close'}
            label={backKind === 'back' ? 'Go back' : 'Close'}
            color={color}
            onPress={onBack ?? navigation.goBack}
          />
        )}
      </View>
      <Text
        role="heading"
        variant={isLongName(title) ? 'subtitle' : 'title'}
        color={color}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_BAR_FONT_SCALE}
        style={layout.fill}
      >
        {title}
      </Text>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

/** The plain header of a detail screen or a form. */
export function ScreenHeader(props: Omit<TitleBarProps, 'color'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingTop: insets.top + spacing.xs,
        },
      ]}
    >
      <ScreenStatusBar backgroundColor={colors.surface} />
      <TitleBar {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    marginHorizontal: -spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  side: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
});
