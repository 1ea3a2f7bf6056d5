import { hasUnsentAnswers } from '@/services/answerQueue/queueStorage';

import { useConfirm } from './useConfirm';
import { useRuntime } from './useRuntime';
import { useIdentity } from './useSession';

export function useSignOut(): () => Promise<void> {
  const { services, sessionManager } = useRuntime();
  const { membershipId } = useIdentity();
  const confirm = useConfirm();
  return async () => {
    // A storage failure must not prevent signing out.
    const hasQueuedAnswers =
      membershipId && (await hasUnsentAnswers(services.storage, membershipId).catch(() => false));
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: hasQueuedAnswers
        ? 'Some of your answers are not sent yet. They stay on this phone, hidden from others. Sign in here again, with a connection, to send them.'
        : 'The next person on this phone will see nothing of yours.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await sessionManager.endSession('signedOut');
    }
  };
}
