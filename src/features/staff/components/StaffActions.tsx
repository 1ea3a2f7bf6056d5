import type { ReactElement } from 'react';

import { Button } from '@/components';
import {
  useDeactivateMember,
  useReactivateMember,
  useResendInvitation,
} from '@/hooks/api/useMemberAccess';
import type { StaffMember } from '@/hooks/api/useStaff';
import { type Confirmation, useConfirm } from '@/hooks/useConfirm';

export function StaffActions({ member }: { member: StaffMember }): ReactElement {
  const confirm = useConfirm();
  const resendInvitation = useResendInvitation();
  const deactivateMember = useDeactivateMember();
  const reactivateMember = useReactivateMember();

  async function removeAccess(): Promise<void> {
    if (await confirm({ ...describeRemoval(member), isDestructive: true })) {
      deactivateMember.mutate(member.id);
    }
  }

  if (member.status === 'deactivated') {
    return (
      <Button
        label="Reactivate"
        isBusy={reactivateMember.isPending}
        onPress={() => reactivateMember.mutate(member.id)}
      />
    );
  }
  const isInvited = member.status === 'invited';
  return (
    <>
      {isInvited && (
        <Button
          label="Resend invitation"
          isBusy={resendInvitation.isPending}
          onPress={() => resendInvitation.mutate(member.id)}
        />
      )}
      <Button
        label={isInvited ? 'Revoke invitation' : 'Deactivate'}
        variant="dangerOutline"
        isBusy={deactivateMember.isPending}
        onPress={removeAccess}
      />
    </>
  );
}

function describeRemoval({ status, fullName, email }: StaffMember): Confirmation {
  return status === 'invited'
    ? {
        title: 'Revoke this invitation?',
        message: `The code sent to ${email} will stop working.`,
        confirmLabel: 'Revoke',
      }
    : {
        title: `Deactivate ${fullName}?`,
        message:
          'They are signed out at once, and told by email. An administrator can reactivate them later.',
        confirmLabel: 'Remove access',
      };
}
