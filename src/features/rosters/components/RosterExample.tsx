import type { ReactElement } from 'react';

import { Column, IconCircle, ListCard, Row, Text } from '@/components';
import { spacing } from '@/theme/tokens';

const COLUMN_WEIGHTS = [2, 3];
const EXAMPLE_ROWS = [
  ['Name', 'Email'],
  ['Abena Owusu', 'abena@example.org'],
  ['Chidi Nwosu', 'chidi@example.org'],
];

export function RosterExample(): ReactElement {
  return (
    <>
      <Column gap="sm" align="center" style={{ paddingTop: spacing.lg }}>
        <IconCircle icon="file-delimited-outline" size={72} />
        <Text role="heading" variant="heading" align="center">
          Import a list
        </Text>
        <Text color="muted" align="center">
          Save your spreadsheet as a CSV file, with a name and an email for each candidate. Phone
          and Group columns are optional.
        </Text>
      </Column>
      <ListCard>
        {EXAMPLE_ROWS.map((cells, index) => (
          <Row key={cells[0]} style={{ padding: spacing.md }}>
            {cells.map((cell, columnIndex) => (
              <Text
                key={cell}
                variant={index === 0 ? 'label' : 'caption'}
                color={index === 0 ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.4}
                style={{ flex: COLUMN_WEIGHTS[columnIndex] }}
              >
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </ListCard>
    </>
  );
}
