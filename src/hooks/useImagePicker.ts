import { useState } from 'react';

import type { UploadFile } from '@/types/files';

import { useServices } from './useRuntime';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const IMAGE_TYPE_PATTERN = /^image\/(png|jpe?g)$/;

export type ImagePickFailure = 'denied' | 'tooLarge' | 'unreadable';

export interface ImageLimits {
  maxDimension: number;
  /** Applies after the picker has scaled the image to `maxDimension`. */
  maxMegabytes: number;
}

interface ImagePicker {
  failure: ImagePickFailure | null;
  pickImage(): Promise<void>;
}

/** Calls `onPick` only with a PNG or JPEG within `limits`. */
export function useImagePicker(
  limits: ImageLimits,
  onPick: (file: UploadFile) => void,
): ImagePicker {
  const { pickers } = useServices();
  const [failure, setFailure] = useState<ImagePickFailure | null>(null);

  function acceptFile(file: UploadFile): void {
    if (!IMAGE_TYPE_PATTERN.test(file.type)) {
      setFailure('unreadable');
    } else if (file.size > limits.maxMegabytes * BYTES_PER_MEGABYTE) {
      setFailure('tooLarge');
    } else {
      onPick(file);
    }
  }

  async function pickImage(): Promise<void> {
    setFailure(null);
    try {
      const result = await pickers.pickImage(limits.maxDimension);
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
