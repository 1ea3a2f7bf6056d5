import { type ReactElement, useState } from 'react';

import {
  Avatar,
  Banner,
  Button,
  ErrorBanner,
  FormSkeleton,
  ListCard,
  ListRow,
  QueryBody,
  Screen,
  ScreenHeader,
} from '@/components';
import { type StaffAccess, useChangeStaffAccess, useStaffMember } from '@/hooks/api/useStaff';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';

import { StaffAccessFields } from '../components/StaffAccessFields';

export function StaffAccessScreen(): ReactElement {
  const { membershipId } = useRouteParams<'StaffAccess'>();
  const isCurrentUser = useIdentity().membershipId === membershipId;
  const query = useStaffMember(membershipId);
  const changeAccess = useChangeStaffAccess(membershipId);
  const [draft, setDraft] = useState<StaffAccess | null>(null);
  const leaveScreen = useDiscardGuard(draft !== null);
  const isRoleChanged = draft !== null && draft.role !== query.data?.role;

  return (
    <Screen
      header={<ScreenHeader title="Change access" backKind="close" />}
      footer={
        <>
          <ErrorBanner error={changeAccess.error} />
          <Button
            label="Save access"
            isDisabled={!draft}
            isBusy={changeAccess.isPending}
            onPress={() => draft && changeAccess.mutate(draft, { onSuccess: () => leaveScreen() })}
          />
        </>
      }
    >
      <QueryBody query={query} skeleton={<FormSkeleton />}>
        {({ fullName, email, role, groups }) => (
          <>
            <ListCard>
              <ListRow title={fullName} subtitle={email} leading={<Avatar name={fullName} />} />
            </ListCard>
            <StaffAccessFields
              value={draft ?? { role, groupIds: groups.map(group => group.id) }}
              onChange={setDraft}
            />
            {isRoleChanged && role === 'mentor' && (
              <Banner
                tone="warning"
                message="This ends their mentoring and cancels their sessions. To keep both roles, invite them again with the second role."
              />
            )}
            {isRoleChanged && isCurrentUser && (
              <Banner
                tone="warning"
                message="You will lose access to staff, settings and finance."
              />
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}
