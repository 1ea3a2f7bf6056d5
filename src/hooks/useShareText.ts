import { useServices } from './useRuntime';
import { useToast } from './useToast';

/** Returns a function that opens the share sheet, and reports a failure in a toast. */
export function useShareText(): (text: string) => Promise<void> {
  const { sharing } = useServices();
  const toast = useToast();
  return text =>
    sharing.shareText(text).catch(() => toast.showError('This could not be shared. Try again.'));
}
