import Clipboard from '@react-native-clipboard/clipboard';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { createFileName } from '@/utils/fileNames';

import type { Sharing } from '../types';
import { deletePath, deletePickedDocuments } from './cacheFiles';

const SHARE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/shared`;
const MIME_TYPES = { csv: 'text/csv', json: 'application/json', pdf: 'application/pdf' };
const A4_POINTS = { width: 595, height: 842 };
// Only iOS reads these. Its defaults are beige paper and a margin of 10 points on every side.
const IOS_PAGE_OPTIONS = {
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
  paddingTop: 34,
  paddingBottom: 34,
  paddingLeft: 0,
  paddingRight: 0,
};

let hasCopiedText = false;

/** Excel needs the mark to read UTF-8, and decoding an HTTP response can strip it. */
function addByteOrderMark(text: string): string {
  return text.replace(/^\ufeff?/, '\ufeff');
}

function copyText(text: string): void {
  hasCopiedText = true;
  Clipboard.setString(text);
}

async function eraseSharedContent(): Promise<void> {
  if (hasCopiedText) {
    hasCopiedText = false;
    Clipboard.setString('');
  }
  await deletePath(SHARE_DIRECTORY);
  await deletePickedDocuments();
}

async function shareFile(
  baseName: string,
  format: keyof typeof MIME_TYPES,
  writeFile: (path: string) => Promise<unknown>,
): Promise<void> {
  await deletePath(SHARE_DIRECTORY);
  await BlobUtil.fs.mkdir(SHARE_DIRECTORY);
  const path = `${SHARE_DIRECTORY}/${createFileName(baseName, format)}`;
  await writeFile(path);
  await Share.open({
    url: encodeURI(`file://${path}`),
    type: MIME_TYPES[format],
    failOnCancel: false,
  });
}

export const sharing: Sharing = {
  eraseSharedContent,
  copyText,
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  shareTextFile: ({ baseName, format, content }) =>
    shareFile(baseName, format, path =>
      BlobUtil.fs.writeFile(path, format === 'csv' ? addByteOrderMark(content) : content, 'utf8'),
    ),
  sharePdf: ({ baseName, html }) =>
    shareFile(baseName, 'pdf', async path => {
      const { filePath } = await generatePDF({ html, ...A4_POINTS, ...IOS_PAGE_OPTIONS });
      await BlobUtil.fs.mv(filePath, path);
    }),
};
