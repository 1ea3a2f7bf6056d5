import type { ReactElement } from 'react';

import { Button, EqualRow } from '@/components';
import {
  type ThreadReport,
  useRestoreConnection,
  useUpholdReport,
} from '@/hooks/api/useThreadReports';
import { useConfirm } from '@/hooks/useConfirm';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function ReportReviewActions({ report }: { report: ThreadReport }): ReactElement {
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const upholding = useUpholdReport(report.id);
  const restoration = useRestoreConnection(report.id);
  const callbacks = { onSuccess: () => navigation.goBack() };

  async function confirmRestoration(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Restore contact?',
      message: `${report.mentor.fullName} and ${report.candidate.fullName} can contact each other again, and their conversation becomes private.`,
      confirmLabel: 'Restore contact',
    });
    if (isConfirmed) {
      restoration.mutate(undefined, callbacks);
    }
  }

  return (
    <EqualRow>
      <Button
        label="Restore"
        variant="secondary"
        isBusy={restoration.isPending}
        onPress={confirmRestoration}
      />
      {report.status === 'open' && (
        <Button
          label="Keep blocked"
          isBusy={upholding.isPending}
          onPress={() => upholding.mutate(undefined, callbacks)}
        />
      )}
    </EqualRow>
  );
}
