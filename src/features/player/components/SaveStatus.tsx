import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useIsOnline } from '@/hooks/useConnection';
import { countPendingAnswers, type QueueEntry } from '@/services/answerQueue/localAttempt';
import { formatCount } from '@/utils/text';

import { useQueueState } from '../hooks/useAnswerQueue';

export function SaveStatus({ attempt }: { attempt: QueueEntry }): ReactElement {
  const isOnline = useIsOnline();
  const isFailing = useQueueState(state => state.failureCount > 0);
  const hasStorageError = useQueueState(state => state.hasStorageError);
  const pendingCount = countPendingAnswers(attempt);
  const savedAnswers = pendingCount
    ? `${formatCount(pendingCount, 'answer')} saved on this phone.`
    : 'All answers saved.';

  if (hasStorageError && pendingCount > 0) {
    const message = 'This phone is out of space. Keep the app open until your answers are sent.';
    return <Banner tone="danger" icon="content-save-alert-outline" message={message} />;
  }
  if (attempt.rejection) {
    const message = `This test has closed. ${savedAnswers} Submit, and staff can still accept it.`;
    return <Banner tone="warning" icon="clock-alert-outline" message={message} />;
  }
  if (!isOnline) {
    return <Banner tone="warning" icon="cloud-off-outline" message={`Offline. ${savedAnswers}`} />;
  }
  if (pendingCount === 0) {
    return <Banner tone="muted" icon="cloud-check-outline" message={savedAnswers} />;
  }
  return isFailing ? (
    <Banner tone="warning" icon="cloud-alert-outline" message={`Reconnecting. ${savedAnswers}`} />
  ) : (
    <Banner tone="muted" icon="cloud-upload-outline" message="Saved on this phone. Sending…" />
  );
}
