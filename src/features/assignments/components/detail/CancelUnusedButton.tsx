import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button } from '@/components';
import { useCancelUnusedAttempts } from '@/hooks/api/useAssignments';
import { useConfirm } from '@/hooks/useConfirm';
import { formatCount } from '@/utils/text';

export function CancelUnusedButton({
  assignment,
}: {
  assignment: Schemas['AssignmentDetail'];
}): ReactElement {
  const confirm = useConfirm();
  const cancelAttempts = useCancelUnusedAttempts(assignment.id);
  const label = `Cancel ${formatCount(assignment.cancellableCount, 'unused invitation')}`;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message:
        'This removes everyone who has neither started nor paid, and returns any seats they hold.',
      confirmLabel: 'Cancel invitations',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
    if (isConfirmed) {
      cancelAttempts.mutate();
    }
  }

  return (
    <Button
      label={label}
      variant="dangerOutline"
      isBusy={cancelAttempts.isPending}
      onPress={confirmCancellation}
    />
  );
}
