import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
  return (
    <View accessible style={styles.row}>
      <Text color="muted" style={layout.shrink}>
        {label}
      </Text>
      <Text weight="semibold" color={valueColor} isTabular style={layout.shrink}>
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
