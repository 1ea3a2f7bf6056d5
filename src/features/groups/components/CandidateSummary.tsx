import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Avatar, Badge, Banner, Button, Card, Column, Row, Text } from '@/components';
import { InvitationNotice } from '@/components/groups/InvitationNotice';
import { useResendInvitation } from '@/hooks/api/useMemberAccess';
import { useInstitution } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/utils/dates';

import { CANDIDATE_STATUS_BADGES } from '../candidateStatuses';

export function CandidateSummary({
  candidate,
}: {
  candidate: Schemas['CandidateDetail'];
}): ReactElement {
  const navigation = useStackNavigation();
  const { timeZone, status: institutionStatus } = useInstitution();
  const resendInvitation = useResendInvitation();
  return (
    <Card>
      <Row>
        <Avatar name={candidate.fullName} size={56} />
        <Column isFilling>
          <Text variant="title">{candidate.fullName}</Text>
          <Text variant="caption" color="muted" selectable>
            {candidate.email}
          </Text>
          {candidate.phone ? (
            <Text variant="caption" color="muted" selectable>
              {candidate.phone}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Row gap="sm" isWrapping>
        <Badge {...CANDIDATE_STATUS_BADGES[candidate.status]} />
        <Text variant="caption" color="muted">
          Added {formatDate(candidate.createdAt, timeZone)}
        </Text>
      </Row>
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
