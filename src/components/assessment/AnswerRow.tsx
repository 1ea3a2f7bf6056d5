import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { getChoiceColors } from '../forms/ChoiceTiles';
import { layout } from '../layout/styles';

const ICON_SIZE = 24;

interface AnswerRowProps {
  label: string;
  icon: IconName;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  /** For an `icon` that does not itself show the selection. */
  hasCheckMark: boolean;
  isCompact: boolean;
  onPress(): void;
}

export function AnswerRow({
  label,
  icon,
  role,
  isChecked,
  hasCheckMark,
  isCompact,
  onPress,
}: AnswerRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, isCompact && styles.compactRow, getChoiceColors(colors, isChecked)]}
    >
      <Icon name={icon} size={ICON_SIZE} color={isChecked ? 'brand' : 'muted'} />
      <Text weight={isChecked ? 'semibold' : 'medium'} style={layout.fill}>
        {label}
      </Text>
      {hasCheckMark && (
        <View style={styles.checkMark}>
          {isChecked && <Icon name="check-circle" size={ICON_SIZE} color="brand" />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compactRow: { minHeight: MIN_TOUCH_SIZE },
  checkMark: { width: ICON_SIZE },
});
