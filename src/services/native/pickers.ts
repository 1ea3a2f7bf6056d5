import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import type { Pickers } from '../types';
import { PICKED_DOCUMENT_NAME } from './cacheFiles';

// Android's file providers also report CSV files as plain text or as Excel.
const DOCUMENT_TYPES = {
  csv: [types.csv, types.plainText, types.xls].flat(),
  json: [types.json, types.plainText],
};

/**
 * iOS deletes its own copy of a picked file after about a minute, possibly between an import's
 * preview and its confirmation. On Android, React Native takes the length of an upload from
 * `InputStream.available()`, which is wrong for a file that a cloud provider streams.
 */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_DOCUMENT_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copying the picked document failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const pickers: Pickers = {
  async pickImage(maxDimension) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: 0.8,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
      // iOS reports denied access only with this option.
      includeExtra: true,
    });
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      throw new Error(`image picker failed with ${response.errorCode}: ${response.errorMessage}`);
    }
    const { uri, fileName = 'image.jpg', type = 'image/jpeg', fileSize = 0 } = asset;
    return { status: 'picked', file: { uri, name: fileName, type, size: fileSize } };
  },

  async pickDocument(format) {
    try {
      const [{ uri, name, type, size }] = await pick({ type: DOCUMENT_TYPES[format] });
      return {
        uri: await copyToCache(uri),
        name: name ?? `file.${format}`,
        type: type ?? 'text/plain',
        size: size ?? 0,
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
