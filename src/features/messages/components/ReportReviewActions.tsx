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
  const upholdReport = useUpholdReport(report.id);
  const restoreConnection = useRestoreConnection(report.id);
  const callbacks = { onSuccess: () => navigation.goBack() };

  async function confirmRestoration(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Restore contact?',
      message: `${report.mentor.fullName} and ${report.candidate.fullName} can contact each other again, and their conversation becomes private.`,
      confirmLabel: 'Restore contact',
    });
    if (isConfirmed) {
      restoreConnection.mutate(undefined, callbacks);
    }
  }

  return (
    <EqualRow>
      <Button
        label="Restore"
        variant="secondary"
        isBusy={restoreConnection.isPending}
        onPress={confirmRestoration}
      />
      {report.status === 'open' && (
        <Button
          label="Keep blocked"
          isBusy={upholdReport.isPending}
          onPress={() => upholdReport.mutate(undefined, callbacks)}
        />
      )}
    </EqualRow>
  );
}
