import type { UploadFile } from '@/types/files';

import { useServices } from './useRuntime';
import { useToast } from './useToast';

/** Returns a function that opens the document picker, and calls `onPick` unless it is cancelled. */
export function usePickDocument(
  format: 'csv' | 'json',
  onPick: (file: UploadFile) => void,
): () => Promise<void> {
  const { pickers } = useServices();
  const toast = useToast();
  return async () => {
    const file = await pickers
      .pickDocument(format)
      .catch(() =>
        toast.showError('That file could not be opened. Save it to your phone and try again.'),
      );
    if (file) {
      onPick(file);
    }
  };
}
