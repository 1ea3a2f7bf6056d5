import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Banner, Button, Card, Column, Divider } from '@/components';
import { InvitationNotice } from '@/components/groups/InvitationNotice';
import { ContactRows } from '@/components/people/ContactRows';
import { MemberHeading } from '@/components/people/MemberHeading';
import { useResendInvitation } from '@/hooks/api/useMemberAccess';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { CANDIDATE_STATUS_BADGES } from '../candidateStatuses';

export function CandidateSummary({
  candidate,
}: {
  candidate: Schemas['CandidateDetail'];
}): ReactElement {
  const navigation = useStackNavigation();
  const { status: institutionStatus } = useInstitution();
  const resendInvitation = useResendInvitation();
  return (
    <Card>
      <MemberHeading
        fullName={candidate.fullName}
        createdAt={candidate.createdAt}
        badge={CANDIDATE_STATUS_BADGES[candidate.status]}
      />
      <Divider />
      <ContactRows email={candidate.email} phone={candidate.phone} />
      {candidate.hasFailedDelivery && (
        <Banner
          tone="danger"
          message="The last email could not be delivered. Check the address with the candidate."
        />
      )}
      {candidate.status === 'invited' && (
        <Column gap="sm">
          {institutionStatus === 'pending' ? (
            <InvitationNotice />
          ) : (
            <Button
              label="Resend invitation"
              icon="email-fast-outline"
              isBusy={resendInvitation.isPending}
              onPress={() => resendInvitation.mutate(candidate.id)}
            />
          )}
          <Button
            label="Correct details"
            icon="pencil-outline"
            variant="secondary"
            onPress={() => navigation.navigate('EditCandidate', { candidateId: candidate.id })}
          />
        </Column>
      )}
    </Card>
  );
}
