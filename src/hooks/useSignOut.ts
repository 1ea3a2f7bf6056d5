import { useConfirm } from './useConfirm';
import { useRuntime } from './useRuntime';

export function useSignOut(): () => Promise<void> {
  const { sessionManager } = useRuntime();
  const confirm = useConfirm();
  return async () => {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'The next person on this phone will see nothing of yours.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await sessionManager.endSession('signedOut');
    }
  };
}
