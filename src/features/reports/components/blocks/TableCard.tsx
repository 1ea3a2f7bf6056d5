import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { Card, Divider, layout, Row, Text, type TextProps } from '@/components';
import { useHasLargeText } from '@/hooks/useScreenLayout';
import { isLongName } from '@/utils/text';

import { CardHeading } from './CardHeading';
import { Note } from './Note';
import type { TableBlock } from '../../document/types';

export function TableCard({ title, headers, rows, note }: TableBlock): ReactElement {
  const isStacked = useHasLargeText() || rows.some(row => isLongName(row.label));
  const labelStyle = isStacked ? styles.stackedLabel : styles.label;
  return (
    <Card>
      <CardHeading title={title} />
      <Row aria-hidden gap="xs" isWrapping={isStacked}>
        <Cells
          labelStyle={labelStyle}
          label="Scale"
          cells={headers}
          variant="small"
          color="muted"
        />
      </Row>
      <Divider />
      {rows.map(({ label, cells }, rowIndex) => (
        <Row
          key={rowIndex}
          accessible
          aria-label={`${label}: ${cells.map((cell, index) => `${headers[index]} ${cell}`).join(', ')}`}
          gap="xs"
          isWrapping={isStacked}
        >
          <Cells labelStyle={labelStyle} label={label} cells={cells} variant="caption" />
        </Row>
      ))}
      <Note text={note} />
    </Card>
  );
}

function Cells({
  label,
  labelStyle,
  cells,
  ...textProps
}: TableBlock['rows'][number] & TextProps & { labelStyle: TextStyle }): ReactElement {
  return (
    <>
      <Text {...textProps} style={labelStyle}>
        {label}
      </Text>
      {cells.map((cell, index) => (
        <Text
          key={index}
          {...textProps}
          weight="semibold"
          align="right"
          isTabular
          style={layout.fill}
        >
          {cell}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 2 },
  stackedLabel: { width: '100%' },
});
