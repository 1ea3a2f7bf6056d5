import type { IconName } from '@/components';
import { useIsOnline } from '@/hooks/useConnection';
import type { Tone } from '@/theme/createTheme';

import { useQueueState } from './useAnswerQueue';

/** How to show a submission that the server has not confirmed yet. */
export function useSubmissionStatus(): { icon: IconName; tone: Tone; message: string } {
  const isOnline = useIsOnline();
  const isFailing = useQueueState(state => state.failureCount > 0);
  return isOnline && !isFailing
    ? { icon: 'cloud-upload-outline', tone: 'brand', message: 'Submitting…' }
    : { icon: 'cloud-off-outline', tone: 'warning', message: 'Will submit when online.' };
}
