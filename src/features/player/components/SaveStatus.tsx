import type { ReactElement } from 'react';

import { Banner, Column, IconCaption, type IconName } from '@/components';
import { useIsOnline } from '@/hooks/useConnection';
import { countPendingAnswers, type QueueEntry } from '@/services/answerQueue/localAttempt';
import type { Tone } from '@/theme/createTheme';
import { formatCount } from '@/utils/text';

import { useQueueState } from '../hooks/useAnswerQueue';

interface SaveState {
  tone: Tone;
  icon: IconName;
  message: string;
}

export function SaveStatus({
  attempt,
  isCompact,
}: {
  attempt: QueueEntry;
  isCompact?: boolean;
}): ReactElement {
  const state = useSaveState(attempt);
  return isCompact ? (
    <Column aria-live="polite" align="center">
      <IconCaption icon={state.icon} text={state.message} color={state.tone} />
    </Column>
  ) : (
    <Banner {...state} />
  );
}

function useSaveState(attempt: QueueEntry): SaveState {
  const isOnline = useIsOnline();
  const isFailing = useQueueState(state => state.failureCount > 0);
  const hasStorageError = useQueueState(state => state.hasStorageError);
  const pendingCount = countPendingAnswers(attempt);
  const savedAnswers = pendingCount
    ? `${formatCount(pendingCount, 'answer')} saved on this phone.`
    : 'All answers saved.';

  if (hasStorageError && pendingCount > 0) {
    const message = 'This phone is out of space. Keep the app open until your answers are sent.';
    return { tone: 'danger', icon: 'content-save-alert-outline', message };
  }
  if (attempt.rejection) {
    const message = `This test has closed. ${savedAnswers} Submit, and staff can still accept it.`;
    return { tone: 'warning', icon: 'clock-alert-outline', message };
  }
  if (!isOnline) {
    return { tone: 'warning', icon: 'cloud-off-outline', message: `Offline. ${savedAnswers}` };
  }
  if (pendingCount === 0) {
    return { tone: 'muted', icon: 'cloud-check-outline', message: savedAnswers };
  }
  return isFailing
    ? { tone: 'warning', icon: 'cloud-alert-outline', message: `Reconnecting. ${savedAnswers}` }
    : { tone: 'muted', icon: 'cloud-upload-outline', message: 'Saved on this phone. Sending…' };
}
