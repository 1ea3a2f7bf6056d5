import type { ReactElement } from 'react';

import { IconCircle, ListCard, ListRow, TextLink } from '@/components';
import type { RosterImport } from '@/hooks/api/useRosters';
import { formatCount } from '@/utils/text';

interface RosterFileCardProps {
  fileName: string;
  roster: RosterImport;
  onChange: (() => void) | undefined;
}

export function RosterFileCard({ fileName, roster, onChange }: RosterFileCardProps): ReactElement {
  const rowCount = roster.candidates.length + roster.errors.length;
  return (
    <ListCard>
      <ListRow
        title={fileName}
        subtitle={`${formatCount(rowCount, 'row')} · ${roster.columnNames.join(', ')}`}
        leading={<IconCircle icon="file-delimited-outline" tone="success" size={36} />}
        trailing={onChange && <TextLink label="Change" onPress={onChange} />}
      />
    </ListCard>
  );
}
