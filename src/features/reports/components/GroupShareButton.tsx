import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { ActionSheet, IconButton } from '@/components';
import { useExportGroupResults } from '@/hooks/api/useReports';

interface GroupShareButtonProps {
  report: Schemas['GroupReport'];
  onSharePdf(): void;
}

export function GroupShareButton({ report, onSharePdf }: GroupShareButtonProps): ReactElement {
  const exportResults = useExportGroupResults();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share"
        isDisabled={exportResults.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title="Share"
          onClose={() => setIsOpen(false)}
          actions={[
            {
              label: 'Report as PDF',
              description: 'Charts and statistics, without names',
              icon: 'file-pdf-box',
              onPress: onSharePdf,
            },
            {
              label: 'Results as CSV',
              description: 'Every candidate’s name, email and scores',
              icon: 'file-delimited-outline',
              onPress: () => exportResults.mutate(report),
            },
          ]}
        />
      )}
    </>
  );
}
