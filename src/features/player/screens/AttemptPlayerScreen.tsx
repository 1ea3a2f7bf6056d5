import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { describeError } from '@/api/describeError';
import { hasErrorCode } from '@/api/errors';
import { Screen, ScrollBody } from '@/components';
import { useBranding } from '@/hooks/useBranding';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { EMPTY_ATTEMPT } from '@/services/answerQueue/localAttempt';

import { Player } from '../components/Player';
import { PlayerHeader } from '../components/PlayerHeader';
import { PlayerStatus } from '../components/PlayerStatus';
import { useQueueState } from '../hooks/useAnswerQueue';
import { useAttemptDownload } from '../hooks/useAttemptDownload';

export function AttemptPlayerScreen(): ReactElement {
  const { attemptId } = useRouteParams<'AttemptPlayer'>();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const branding = useBranding();
  const attempt = useQueueState(state => state.attempts[attemptId] ?? EMPTY_ATTEMPT);
  const receipt = useQueueState(state => state.receipts[attemptId]);
  const { content, rejection, isSubmissionPending } = attempt;
  const isSubmitted = isSubmissionPending || receipt !== undefined;
  const download = useAttemptDownload(attemptId, !isSubmitted);
  // The cache keeps the error of an earlier visit until the new request ends.
  const downloadError = download.isFetchedAfterMount ? download.error : null;
  const isRestarted = hasErrorCode(downloadError, 'attempt_not_started');

  useEffect(() => {
    if (!isFocused) {
      // `replace` acts on the top screen.
      return;
    }
    if (receipt?.state === 'scored') {
      navigation.replace('IndividualReport', { attemptId });
    } else if (isRestarted) {
      navigation.replace('AttemptIntro', { attemptId });
    }
  }, [attemptId, isFocused, isRestarted, navigation, receipt]);

  // A downloaded test that has merely closed can still be finished, as a late submission.
  const isRefused =
    (rejection !== null && rejection.code !== 'attempt_expired') ||
    hasErrorCode(downloadError, 'attempt_submitted', 'attempt_cancelled', 'not_found');
  if (content && !isSubmitted && !isRefused) {
    return <Player key={content.startedAt} attempt={attempt} content={content} />;
  }

  const errorMessage = downloadError ? describeError(downloadError) : rejection?.message;
  return (
    <Screen
      header={<PlayerHeader title={attempt.title || branding.name} onClose={navigation.goBack} />}
    >
      <ScrollBody>
        <PlayerStatus
          receipt={receipt}
          isSubmissionPending={isSubmissionPending}
          errorMessage={download.isFetching ? undefined : errorMessage}
          onRetry={download.refetch}
        />
      </ScrollBody>
    </Screen>
  );
}
