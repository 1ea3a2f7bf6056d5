import { type ReactElement, useState } from 'react';

import { Banner, Button, ErrorBanner, Screen, ScreenHeader, ScrollBody } from '@/components';
import {
  StaffContactFields,
  useStaffContactForm,
} from '@/components/institution/StaffContactFields';
import { type StaffAccess, useInviteStaffMember } from '@/hooks/api/useStaff';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useInstitution } from '@/hooks/useSession';

import { StaffAccessFields } from '../components/StaffAccessFields';

export function InviteStaffScreen(): ReactElement {
  const role = useRouteParams<'InviteStaff'>()?.role ?? 'group_manager';
  const { status } = useInstitution();
  const form = useStaffContactForm();
  const [access, setAccess] = useState<StaffAccess>({ role, groupIds: [] });
  const inviteStaffMember = useInviteStaffMember();
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const sendInvitation = form.handleSubmit(contact =>
    inviteStaffMember.mutate({ ...contact, ...access }, { onSuccess: () => leaveScreen() }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Invite staff" backKind="close" />}
      footer={
        <>
          <ErrorBanner error={inviteStaffMember.error} />
          <Button
            label="Send invitation"
            isBusy={inviteStaffMember.isPending}
            onPress={sendInvitation}
          />
        </>
      }
    >
      <ScrollBody>
        <StaffContactFields form={form} />
        <StaffAccessFields value={access} onChange={setAccess} />
        <Banner
          icon="email-fast-outline"
          message={
            status === 'pending'
              ? 'The invitation goes out once your center is approved.'
              : 'We email them a code, valid for 14 days.'
          }
        />
      </ScrollBody>
    </Screen>
  );
}
