import type { ReactElement } from 'react';

import { describeError } from '@/api/describeError';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import {
  BrandThemeProvider,
  Button,
  EmptyState,
  QueryBody,
  Screen,
  ScreenHeader,
} from '@/components';
import { useSwitchMembership } from '@/hooks/api/useMemberships';
import { useJoinByCode, useJoinCodePreview } from '@/hooks/api/useSelfRegistration';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { JoinOffer } from '../components/JoinOffer';

export function JoinAssignmentScreen(): ReactElement {
  const { joinCode } = useRouteParams<'JoinAssignment'>();
  const navigation = useStackNavigation();
  const identity = useIdentity();
  const previewQuery = useJoinCodePreview(joinCode);
  const joinByCode = useJoinByCode();
  const switchMembership = useSwitchMembership();
  const preview = previewQuery.data;
  const header = <ScreenHeader title="Join an assessment" />;

  function openAttempt({ membershipId, attemptId }: Schemas['JoinedAssignment']): void {
    if (membershipId === identity.membershipId) {
      navigation.replace('AttemptIntro', { attemptId });
    } else {
      switchMembership.mutate({ membershipId, linkPath: `attempts/${attemptId}` });
    }
  }

  if (hasErrorCode(previewQuery.error, 'join_code_not_found', 'enrollment_closed')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="qrcode-remove"
          tone="warning"
          title="You cannot join"
          message={describeError(previewQuery.error)}
          action={{ label: 'Enter another code', onPress: () => navigation.replace('EnterCode') }}
        />
      </Screen>
    );
  }
  return (
    <BrandThemeProvider colors={preview?.branding}>
      <Screen
        header={header}
        footer={
          preview && (
            <Button
              label={preview.hasJoined ? 'Open assessment' : 'Join'}
              isDisabled={preview.assignment.isFull && !preview.hasJoined}
              isBusy={joinByCode.isPending || switchMembership.isPending}
              onPress={() => joinByCode.mutate(joinCode, { onSuccess: openAttempt })}
            />
          )
        }
      >
        <QueryBody query={previewQuery}>{data => <JoinOffer preview={data} />}</QueryBody>
      </Screen>
    </BrandThemeProvider>
  );
}
