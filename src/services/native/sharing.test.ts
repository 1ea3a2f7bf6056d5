import Clipboard from '@react-native-clipboard/clipboard';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/tmp/print.pdf' })),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: async () => true,
    ls: async () => ['picker-directory'],
    unlink: jest.fn(),
    mkdir: jest.fn(),
    writeFile: jest.fn(),
    mv: jest.fn(),
  },
}));

const report = { baseName: 'Report', html: '<p>Scores</p>' };

beforeEach(() => jest.clearAllMocks());

test('a file name in any script is percent-encoded once in the URL', async () => {
  await sharing.shareTextFile({ baseName: 'Élodie 100% #1', format: 'json', content: '{}' });

  expect(jest.mocked(Share.open).mock.lastCall?.[0].url).toBe(
    'file:///cache/shared/%C3%89lodie-100-1.json',
  );
});

test.each(['name', '\ufeffname'])(
  'the CSV %j is written with one byte-order mark',
  async content => {
    await sharing.shareTextFile({ baseName: 'Results', format: 'csv', content });

    expect(jest.mocked(BlobUtil.fs.writeFile).mock.lastCall?.[1]).toBe('\ufeffname');
  },
);

test('a PDF is printed on white paper', async () => {
  await sharing.sharePdf(report);

  expect(jest.mocked(generatePDF).mock.lastCall?.[0].bgColor).toBe('#FFFFFF');
});

test('a PDF is moved to the directory that a sign-out deletes', async () => {
  await sharing.sharePdf(report);
  await sharing.eraseSharedContent();

  expect(BlobUtil.fs.mv).toHaveBeenCalledWith('/tmp/print.pdf', '/cache/shared/Report.pdf');
  expect(BlobUtil.fs.unlink).toHaveBeenNthCalledWith(2, '/cache/shared');
});

test('a sign-out deletes the copy of a picked document', async () => {
  await sharing.eraseSharedContent();

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/picker-directory/picked-document');
});

test('a sign-out clears text that the app copied', async () => {
  sharing.copyText('recovery codes');

  await sharing.eraseSharedContent();

  expect(Clipboard.setString).toHaveBeenLastCalledWith('');
});

test('a sign-out keeps text that another app copied', async () => {
  await sharing.eraseSharedContent();

  expect(Clipboard.setString).not.toHaveBeenCalled();
});

test('sharing a file keeps the copy of a picked document', async () => {
  await sharing.sharePdf(report);

  expect(jest.mocked(BlobUtil.fs.unlink).mock.calls).toEqual([['/cache/shared']]);
});
