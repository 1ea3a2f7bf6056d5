import type { ReactElement } from 'react';

import { Button, EqualRow } from '@/components';
import {
  type InstitutionReview,
  useApproveInstitution,
  useReinstateInstitution,
} from '@/hooks/api/useOperatorInstitutions';
import { useConfirm } from '@/hooks/useConfirm';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function InstitutionActions({
  institution,
}: {
  institution: InstitutionReview;
}): ReactElement {
  const { id, name, status, isCurrencyConfigured } = institution;
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const approveInstitution = useApproveInstitution(id);
  const reinstateInstitution = useReinstateInstitution(id);
  const activation = status === 'pending' ? approveInstitution : reinstateInstitution;
  const activationLabel = status === 'pending' ? 'Approve' : 'Reinstate';

  async function activateInstitution(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${activationLabel} ${name}?`,
      message: 'Its waiting invitations are sent, and it can assign tests and take payments.',
      confirmLabel: `${activationLabel} now`,
    });
    if (isConfirmed) {
      activation.mutate();
    }
  }

  return (
    <EqualRow>
      {status !== 'suspended' && (
        <Button
          label="Suspend"
          variant="dangerOutline"
          onPress={() => navigation.navigate('SuspendInstitution', { institutionId: id })}
        />
      )}
      {status !== 'active' && (
        <Button
          label={activationLabel}
          isDisabled={!isCurrencyConfigured}
          isBusy={activation.isPending}
          onPress={activateInstitution}
        />
      )}
    </EqualRow>
  );
}
