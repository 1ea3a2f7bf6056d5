import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, layout, Row, Text, type TextProps } from '@/components';

import { CardHeading } from './CardHeading';
import { Note } from './Note';
import type { TableBlock } from '../../document/types';

export function TableCard({ title, headers, rows, note }: TableBlock): ReactElement {
  return (
    <Card>
      <CardHeading title={title} />
      <Row aria-hidden gap="xs">
        <Cells label="Scale" cells={headers} variant="small" color="muted" />
      </Row>
      <Divider />
      {rows.map(({ label, cells }, rowIndex) => (
        <Row
          key={rowIndex}
          accessible
          aria-label={`${label}: ${cells.map((cell, index) => `${headers[index]} ${cell}`).join(', ')}`}
          gap="xs"
        >
          <Cells label={label} cells={cells} variant="caption" />
        </Row>
      ))}
      <Note text={note} />
    </Card>
  );
}

function Cells({
  label,
  cells,
  ...textProps
}: TableBlock['rows'][number] & TextProps): ReactElement {
  return (
    <>
      <Text {...textProps} style={styles.label}>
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
});
