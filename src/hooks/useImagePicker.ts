import { useState } from 'react';

import type { UploadFile } from '@/types/files';

import { useServices } from './useRuntime';

const MAX_IMAGE_BYTES = 1024 * 1024;
const IMAGE_TYPE_PATTERN = /^image\/(png|jpe?g)$/;

export type ImagePickFailure = 'denied' | 'tooLarge' | 'unreadable';

interface ImagePicker {
  failure: ImagePickFailure | null;
  pickImage(): Promise<void>;
}

/** Calls `onPick` only with a PNG or JPEG of at most 1 MB. */
export function useImagePicker(
  maxDimension: number,
  onPick: (file: UploadFile) => void,
): ImagePicker {
  const { pickers } = useServices();
  const [failure, setFailure] = useState<ImagePickFailure | null>(null);

  function acceptFile(file: UploadFile): void {
    if (!IMAGE_TYPE_PATTERN.test(file.type)) {
      setFailure('unreadable');
    } else if (file.size > MAX_IMAGE_BYTES) {
      setFailure('tooLarge');
    } else {
      onPick(file);
    }
  }

  async function pickImage(): Promise<void> {
    setFailure(null);
    try {
      const result = await pickers.pickImage(maxDimension);
      if (result.status === 'picked') {
        acceptFile(result.file);
      } else if (result.status === 'denied') {
        setFailure('denied');
      }
    } catch {
      setFailure('unreadable');
    }
  }

  return { failure, pickImage };
}
