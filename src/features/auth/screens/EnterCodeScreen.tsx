import { type ReactElement, useCallback, useContext, useEffect } from 'react';

import { hasErrorCode } from '@/api/errors';
import { BrandThemeProvider } from '@/components';
import { useLookUpCode } from '@/hooks/api/useCodes';
import { useBranding } from '@/hooks/useBranding';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useRuntime } from '@/hooks/useRuntime';
import { SessionContext } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { TextCodeStep } from '../components/TextCodeStep';
import { ExpiredLinkStep } from '../components/joining/ExpiredLinkStep';
import { SignedInJoinStep } from '../components/joining/SignedInJoinStep';
import { SignedOutJoinStep } from '../components/joining/SignedOutJoinStep';

/** Takes the code of an invitation, an institution or an assignment, typed or from a link. */
export function EnterCodeScreen(): ReactElement {
  const linkedCode = useRouteParams<'EnterCode'>()?.code;
  const isSignedIn = useContext(SessionContext) !== null;
  const currentCode = useBranding().code;
  const isOwnInstitutionLink = isSignedIn && linkedCode?.toUpperCase() === currentCode;
  const { preferencesStore } = useRuntime();
  const navigation = useStackNavigation();
  const lookUpCode = useLookUpCode();
  const { mutate: sendLookup } = lookUpCode;

  const submitCode = useCallback(
    (code: string) =>
      sendLookup(code, {
        onSuccess(match) {
          if (!isSignedIn) {
            preferencesStore.setState({ branding: match.institution });
          } else if (match.kind === 'assignment') {
            navigation.replace('JoinAssignment', { joinCode: match.joinCode });
          } else if (isOwnInstitutionLink) {
            // A member who opens the link of their own institution has nothing to join.
            navigation.goBack();
          }
        },
      }),
    [isOwnInstitutionLink, isSignedIn, navigation, preferencesStore, sendLookup],
  );

  useEffect(() => {
    if (linkedCode) {
      submitCode(linkedCode);
    }
  }, [linkedCode, submitCode]);

  if (linkedCode && hasErrorCode(lookUpCode.error, 'unknown_code')) {
    return <ExpiredLinkStep isSignedIn={isSignedIn} />;
  }
  if (lookUpCode.isSuccess && !isSignedIn) {
    return <SignedOutJoinStep code={lookUpCode.variables} match={lookUpCode.data} />;
  }
  if (lookUpCode.isSuccess && lookUpCode.data.kind !== 'assignment') {
    return (
      <BrandThemeProvider colors={lookUpCode.data.institution}>
        <SignedInJoinStep match={lookUpCode.data} />
      </BrandThemeProvider>
    );
  }
  return (
    <TextCodeStep
      title="Join with a code"
      intro={{
        icon: 'ticket-confirmation-outline',
        title: 'Have a code?',
        message: 'Enter the code from your invitation mail, or one that your institution gave you.',
      }}
      fieldLabel="Code"
      initialCode={linkedCode}
      submission={lookUpCode}
      onSubmit={submitCode}
    />
  );
}
