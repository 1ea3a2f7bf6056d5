import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useScreenLayout';
import type { TextColor } from '@/theme/createTheme';
import { spacing } from '@/theme/tokens';

import { Text } from './Text';
import { layout } from '../layout/styles';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
}

/** A label and its value, inside a Card. A value that does not fit moves below its label. */
export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactElement {
  // The tabular font feature also widens hyphens, as in a name.
  const hasDigits = /\d/.test(value);
  return (
    <View accessible style={!useHasLargeText() && styles.row}>
      <Text color="muted" style={layout.shrink}>
        {label}
      </Text>
      <Text weight="semibold" color={valueColor} isTabular={hasDigits} style={layout.shrink}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
