import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useHasLargeText } from '@/hooks/useScreenLayout';

import { Chart } from './Chart';
import { type BarData, layOutBar } from './barGeometry';
import { Text } from '../common/Text';
import { Column, Row } from '../layout/Flex';
import { layout } from '../layout/styles';

export interface BarRow extends BarData {
  key: string;
  label: string;
  valueLabel: string;
  /** A line of detail below the bar. */
  caption?: string;
  /** The text equivalent of the marker, when `caption` does not state it. */
  markerLabel?: string;
}

const MAX_INLINE_LABEL_LENGTH = 13;

/** Horizontal bars. Labels sit beside them when all are short, and above them otherwise. */
export function BarRows({ rows }: { rows: readonly BarRow[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isInline =
    fontScale <= 1 &&
    rows.every(row => !row.caption && row.label.length <= MAX_INLINE_LABEL_LENGTH);
  return (
    <Column gap="md">
      {rows.map(row => (
        <Column
          key={row.key}
          accessible
          role="img"
          aria-label={[row.label, row.valueLabel, row.caption, row.markerLabel]
            .filter(Boolean)
            .join(', ')}
        >
          {isInline ? <InlineBar row={row} /> : <StackedLabelBar row={row} />}
        </Column>
      ))}
    </Column>
  );
}

function InlineBar({ row }: { row: BarRow }): ReactElement {
  return (
    <Row gap="sm">
      <Text variant="caption" style={styles.inlineLabel}>
        {row.label}
      </Text>
      <Chart layOut={width => layOutBar(row, width)} style={layout.fill} />
      <Text variant="label" align="right" isTabular style={styles.inlineValue}>
        {row.valueLabel}
      </Text>
    </Row>
  );
}

function StackedLabelBar({ row }: { row: BarRow }): ReactElement {
  return (
    <>
      <Row gap="sm" justify="space-between" isWrapping={useHasLargeText()}>
        <Text variant="label" weight="medium" style={layout.shrink}>
          {row.label}
        </Text>
        <Text variant="label" isTabular>
          {row.valueLabel}
        </Text>
      </Row>
      <Chart layOut={width => layOutBar(row, width)} />
      {row.caption ? (
        <Text variant="small" weight="regular" color="muted">
          {row.caption}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  inlineLabel: { width: 96 },
  inlineValue: { minWidth: 28 },
});
