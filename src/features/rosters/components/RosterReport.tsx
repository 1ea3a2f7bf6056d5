import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import { Avatar, Badge, CardList, Column, ListRow } from '@/components';
import { formatGroupPath } from '@/components/groups/describeGroup';
import type { RosterImport } from '@/hooks/api/useRosters';
import { spacing } from '@/theme/tokens';

import { RosterTotals } from './RosterTotals';
import { describeRowError, getAddedLabel, PHONE_WARNING_MESSAGES } from '../rosterMessages';

type RosterRow =
  | ({ kind: 'error' } & Schemas['RosterRowError'])
  | ({ kind: 'phoneWarning' | 'candidate' } & Schemas['RosterCandidate']);

interface RosterReportProps {
  roster: RosterImport;
  isImported: boolean;
  header: ReactNode;
}

/** What an import will do, or what it did once `isImported` is set. */
export function RosterReport({ roster, isImported, header }: RosterReportProps): ReactElement {
  const sectionTitles = {
    error: 'Skipped rows',
    phoneWarning: 'Phone numbers left out',
    candidate: getAddedLabel(isImported),
  };
  return (
    <CardList
      items={listRows(roster)}
      getKey={row => `${row.kind}-${row.rowNumber}`}
      getSectionTitle={row => sectionTitles[row.kind]}
      renderRow={renderRow}
      ListHeaderComponent={
        <Column gap="md" style={{ marginBottom: spacing.lg }}>
          {header}
          <RosterTotals roster={roster} isImported={isImported} />
        </Column>
      }
    />
  );
}

function listRows({ errors, candidates }: RosterImport): RosterRow[] {
  return [
    ...errors.map<RosterRow>(error => ({ kind: 'error', ...error })),
    ...candidates
      .filter(candidate => candidate.phoneWarning)
      .map<RosterRow>(candidate => ({ kind: 'phoneWarning', ...candidate })),
    ...candidates.map<RosterRow>(candidate => ({ kind: 'candidate', ...candidate })),
  ];
}

function renderRow(row: RosterRow): ReactElement {
  switch (row.kind) {
    case 'error':
      return (
        <ListRow
          title={row.email ?? 'No readable email'}
          subtitle={describeRowError(row)}
          leading={<Badge label={`Row ${row.rowNumber}`} tone="danger" />}
        />
      );
    case 'phoneWarning':
      return (
        <ListRow
          title={row.fullName}
          subtitle={row.phoneWarning && PHONE_WARNING_MESSAGES[row.phoneWarning]}
          leading={<Badge label={`Row ${row.rowNumber}`} tone="warning" />}
        />
      );
    case 'candidate':
      return (
        <ListRow
          title={row.fullName}
          subtitle={[row.email, row.phone, formatGroupPath(row.groupPath)]
            .filter(Boolean)
            .join(' · ')}
          leading={<Avatar name={row.fullName} size={36} />}
        />
      );
  }
}
