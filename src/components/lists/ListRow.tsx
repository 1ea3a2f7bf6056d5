import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText, useIsNarrowScreen } from '@/hooks/useScreenLayout';
import type { TextColor } from '@/theme/createTheme';
import { spacing } from '@/theme/tokens';
import { isLongName } from '@/utils/text';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Column, Row } from '../layout/Flex';
import { layout } from '../layout/styles';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string | null;
  /** Cuts a subtitle off instead of wrapping it. */
  isSubtitleTruncated?: boolean;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  /** A separate control at the end, such as a menu button. */
  accessory?: ReactNode;
  /** Makes the row a checkbox or a radio button for assistive technology. */
  selection?: { role: 'checkbox' | 'radio'; isChecked: boolean };
  onPress?: () => void;
  onLongPress?: () => void;
  /** Shown below the subtitle, such as a ProgressBar. */
  children?: ReactNode;
}

/** True where a row's `trailing` moves below its texts. */
export const WrappingRowContext = createContext(false);

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleColor,
    subtitle,
    leading,
    accessory,
    selection,
    onPress,
    onLongPress,
    children,
  } = props;
  const {
    trailing = onPress && !selection && !accessory && <Icon name="chevron-right" color="muted" />,
  } = props;
  const isNarrow = useIsNarrowScreen();
  const gap = isNarrow ? 'sm' : 'md';
  const lines = subtitle && !props.isSubtitleTruncated ? [title, ...subtitle.split('\n')] : [title];
  const isWrapping = useHasLargeText() || (isNarrow && lines.some(isLongName));
  const content = (
    <>
      {leading}
      <Row isFilling gap={gap} isWrapping={isWrapping}>
        <Column style={isWrapping ? styles.wideTexts : layout.fill}>
          <Text variant="subtitle" color={titleColor}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={props.isSubtitleTruncated ? 1 : undefined}
            >
              {subtitle}
            </Text>
          ) : null}
          {children ? <View style={styles.details}>{children}</View> : null}
        </Column>
        <WrappingRowContext value={isWrapping}>{trailing}</WrappingRowContext>
      </Row>
    </>
  );
  const contentStyle = [
    styles.content,
    { gap: spacing[gap] },
    accessory ? styles.contentBeforeAccessory : null,
  ];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={selection?.role ?? 'button'}
          aria-checked={selection?.isChecked}
          onPress={onPress}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  contentBeforeAccessory: { paddingRight: 0 },
  // Leaves room beside the texts for a chevron. Anything wider wraps below them.
  wideTexts: { flexBasis: '80%', flexGrow: 1, minWidth: 0 },
  details: { marginTop: spacing.sm },
});
