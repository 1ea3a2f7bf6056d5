import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Row } from '../layout/Flex';
import { layout } from '../layout/styles';

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
}: Action & { isSelected?: boolean }): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  // Leaves room for the edge of the next chip.
  const maxWidth = useWindowDimensions().width - 2 * spacing.xxl;
  const contentColor = isSelected ? 'onPrimary' : 'muted';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.touchTarget, { maxWidth }]}
      onPress={() => {
        haptics.playFeedback('selection');
        onPress();
      }}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primaryOutline }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} isScaled />}
        <Text variant="label" color={contentColor} numberOfLines={1} style={layout.shrink}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A scrolling single choice that extends to the edges of a padded screen. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { paddingVertical: spacing.xs },
  chip: {
    borderRadius: radius.round,
    borderWidth: 1,
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
