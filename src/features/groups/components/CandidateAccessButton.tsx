import type { ReactElement } from 'react';

import { Button } from '@/components';
import type { Candidate } from '@/hooks/api/useCandidates';
import { useDeactivateMember, useReactivateMember } from '@/hooks/api/useMemberAccess';
import { useConfirm } from '@/hooks/useConfirm';

export function CandidateAccessButton({ candidate }: { candidate: Candidate }): ReactElement {
  const confirm = useConfirm();
  const deactivateMember = useDeactivateMember();
  const reactivateMember = useReactivateMember();

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Deactivate ${candidate.fullName}?`,
      message:
        'They lose access at once, and are told by email. Their results are kept, and you can reactivate them later.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) {
      deactivateMember.mutate(candidate.id);
    }
  }

  return candidate.status === 'deactivated' ? (
    <Button
      label="Reactivate candidate"
      icon="account-check-outline"
      isBusy={reactivateMember.isPending}
      onPress={() => reactivateMember.mutate(candidate.id)}
    />
  ) : (
    <Button
      label="Deactivate candidate"
      icon="account-off-outline"
      variant="dangerOutline"
      isBusy={deactivateMember.isPending}
      onPress={confirmDeactivation}
    />
  );
}
