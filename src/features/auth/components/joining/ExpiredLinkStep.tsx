import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenHeader, ScrollBody } from '@/components';
import { useStackNavigation } from '@/hooks/useStackNavigation';

/** Every mail to an invited person has its own code, and joining with one voids the others. */
export function ExpiredLinkStep({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Screen header={<ScreenHeader title="Join with a code" />}>
      <ScrollBody>
        <EmptyState
          icon="link-variant-off"
          title="This link was used or has expired"
          message="If you have already joined, you no longer need it. If not, ask your institution for a new one."
          action={{
            label: isSignedIn ? 'Continue' : 'Go to sign-in',
            onPress: () => navigation.popToTop(),
          }}
          secondaryAction={{
            label: 'Enter another code',
            onPress: () => navigation.replace('EnterCode'),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
