import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Button } from '@/components';
import { ResultsVisibilityNotice } from '@/components/joining/ResultsVisibilityNotice';
import { useAcceptInvitation, useJoinInstitution } from '@/hooks/api/useMemberships';
import { useIdentity } from '@/hooks/useSession';
import { useSignOut } from '@/hooks/useSignOut';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { AuthErrorBanner } from '../AuthErrorBanner';
import { JoinLayout } from './JoinLayout';
import { RoleNotice } from './RoleNotice';

type InvitationMatch = Schemas['InvitationCodeMatch'];
type InstitutionMatch = Schemas['InstitutionCodeMatch'];

export function SignedInJoinStep({
  match,
}: {
  match: InvitationMatch | InstitutionMatch;
}): ReactElement {
  return match.kind === 'invitation' ? (
    <InvitationOffer {...match} />
  ) : (
    <SelfRegistrationOffer {...match} />
  );
}

function InvitationOffer({
  email,
  institution,
  membershipId,
  role,
}: InvitationMatch): ReactElement {
  const { user } = useIdentity();
  const acceptInvitation = useAcceptInvitation();
  const signOut = useSignOut();

  if (email !== user.email) {
    return (
      <JoinLayout
        institution={institution}
        title="This invitation is for another address"
        message={`It was sent to ${email}, and you are signed in as ${user.email}. Sign out, then use the code again.`}
        footer={<Button label="Sign out" onPress={signOut} />}
      />
    );
  }
  return (
    <JoinLayout
      institution={institution}
      title="You are invited"
      message={`You will join as ${user.fullName}.`}
      footer={
        <Button
          label="Join"
          isBusy={acceptInvitation.isPending}
          onPress={() => acceptInvitation.mutate(membershipId)}
        />
      }
    >
      <RoleNotice role={role} institution={institution} />
      <AuthErrorBanner error={acceptInvitation.error} />
    </JoinLayout>
  );
}

function SelfRegistrationOffer({
  allowsSelfRegistration,
  institution,
}: InstitutionMatch): ReactElement {
  const identity = useIdentity();
  const navigation = useStackNavigation();
  const joinInstitution = useJoinInstitution();
  const isMember = identity.institution?.code === institution.code;

  if (isMember || !allowsSelfRegistration) {
    return (
      <JoinLayout
        institution={institution}
        title={isMember ? 'You are already a member' : 'You need an invitation'}
        message={
          isMember
            ? 'There is nothing more to do with this code.'
            : `Ask its staff to invite ${identity.user.email}.`
        }
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      />
    );
  }
  return (
    <JoinLayout
      institution={institution}
      title="Join as a candidate"
      message={`You will join as ${identity.user.fullName}.`}
      footer={
        <Button
          label="Join"
          isBusy={joinInstitution.isPending}
          onPress={() => joinInstitution.mutate(institution.code)}
        />
      }
    >
      <ResultsVisibilityNotice institutionName={institution.name} />
      <AuthErrorBanner error={joinInstitution.error} />
    </JoinLayout>
  );
}
