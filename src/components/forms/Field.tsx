import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/theme/tokens';

import { Text } from '../common/Text';
import { Column } from '../layout/Flex';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Keeps the label for assistive technology only. */
  isLabelHidden?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const note = error || hint;
  return (
    <Column style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {note ? (
        <Text aria-live="polite" variant="caption" color={error ? 'danger' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/** The bordered box that text inputs and pickers share. */
export function useFieldBoxStyle(hasError: boolean, isFocused = false): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const normalBorderColor = isFocused ? colors.brand : colors.fieldBorder;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: hasError ? colors.danger : normalBorderColor },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
  },
});
