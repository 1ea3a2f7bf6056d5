import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor } from '@/theme/createTheme';
import { spacing } from '@/theme/tokens';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Column } from '../layout/Flex';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string | null;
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
  const content = (
    <>
      {leading}
      <Column isFilling>
        <Text variant="subtitle" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </Column>
      {trailing}
    </>
  );
  const contentStyle = [styles.content, accessory ? styles.contentBeforeAccessory : null];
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
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  contentBeforeAccessory: { paddingRight: 0 },
  details: { marginTop: spacing.sm },
});
