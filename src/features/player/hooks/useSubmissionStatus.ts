import type { IconName } from '@/components';
import { useIsOnline } from '@/hooks/useConnection';
import type { Tone } from '@/theme/createTheme';

import { useQueueState } from './useAnswerQueue';

interface SubmissionStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** How to show a submission that the server has not confirmed yet. */
export function useSubmissionStatus(): SubmissionStatus {
  const isOnline = useIsOnline();
  const isFailing = useQueueState(state => state.failureCount > 0);
  const hasStorageError = useQueueState(state => state.hasStorageError);
  const message = hasStorageError
    ? 'This phone could not store your answers. Keep the app open until they are sent.'
    : 'Your answers are safe on this phone, even if you close the app or sign out. They are sent whenever you are signed in here with a connection.';
  return isOnline && !isFailing
    ? { icon: 'cloud-upload-outline', tone: 'brand', title: 'Submitting…', message }
    : { icon: 'cloud-off-outline', tone: 'warning', title: 'Will submit when online.', message };
}
