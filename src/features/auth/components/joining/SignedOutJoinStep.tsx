import type { ReactElement } from 'react';

import { Button } from '@/components';
import { ResultsVisibilityNotice } from '@/components/joining/ResultsVisibilityNotice';
import type { CodeMatch } from '@/hooks/api/useCodes';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { InvitationForm } from './InvitationForm';
import { JoinLayout } from './JoinLayout';

export function SignedOutJoinStep({
  code,
  match,
}: {
  code: string;
  match: CodeMatch;
}): ReactElement {
  const navigation = useStackNavigation();
  if (match.kind === 'invitation') {
    return <InvitationForm code={code} invitation={match} />;
  }
  const { title, message, nextLinkPath } = describeMatch(match);
  return (
    <JoinLayout
      institution={match.institution}
      title={title}
      message={message}
      footer={
        <>
          <Button
            label="Create an account"
            onPress={() => navigation.navigate('Register', { nextLinkPath })}
          />
          <Button
            label="I already have an account"
            variant="secondary"
            onPress={() => navigation.popTo('SignIn', { nextLinkPath })}
          />
        </>
      }
    >
      <ResultsVisibilityNotice institutionName={match.institution.name} />
    </JoinLayout>
  );
}

function describeMatch(match: Exclude<CodeMatch, { kind: 'invitation' }>): {
  title: string;
  message: string;
  nextLinkPath?: string;
} {
  if (match.kind === 'assignment') {
    return {
      title: 'Your assessment is waiting',
      message: 'Create an account or sign in, and we will take you straight to it.',
      nextLinkPath: `join/${match.joinCode}`,
    };
  }
  if (match.allowsSelfRegistration) {
    return {
      title: 'Join as a candidate',
      message: 'Create an account or sign in to take assessments and meet mentors.',
      nextLinkPath: `institution/${match.institution.code}`,
    };
  }
  return {
    title: 'Join by invitation',
    message:
      'Continue with the email address that was invited, and your invitation will be waiting.',
  };
}
