import { Fragment, type ReactElement, useState } from 'react';

import { type Action, Button, ListCard, Section } from '@/components';
import { formatNumber } from '@/utils/text';

const FIRST_ROW_COUNT = 10;
const ROW_COUNT_STEP = 50;

interface RosterSectionProps<Row> {
  title: string;
  action?: Action;
  rows: readonly Row[];
  renderRow(row: Row): ReactElement;
}

/** Starts with a few rows, so that every section of a long file can be reached. */
export function RosterSection<Row extends { rowNumber: number }>({
  title,
  action,
  rows,
  renderRow,
}: RosterSectionProps<Row>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(FIRST_ROW_COUNT);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={title} action={action}>
      <ListCard>
        {rows.slice(0, visibleCount).map(row => (
          <Fragment key={row.rowNumber}>{renderRow(row)}</Fragment>
        ))}
      </ListCard>
      {rows.length > visibleCount && (
        <Button
          label={`Show more (${formatNumber(rows.length - visibleCount)} left)`}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + ROW_COUNT_STEP)}
        />
      )}
    </Section>
  );
}
