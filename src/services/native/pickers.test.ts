import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { pickers } from './pickers';

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => {
  jest.requireActual('react-native').NativeModules.RNDocumentPicker = {};
  const library = jest.requireActual('@react-native-documents/picker');
  return { ...library, pick: jest.fn(), keepLocalCopy: jest.fn() };
});

const cloudDocument = {
  uri: 'content://drive/document/1',
  name: 'Class 1/2.csv',
  type: 'text/csv',
  size: 120,
  error: null,
  nativeType: null,
  isVirtual: false,
  convertibleToMimeTypes: null,
  hasRequestedType: true,
};

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
] as const)('the image response %j has the status %s', async (response, status) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await pickers.pickImage(512)).toEqual({ status });
});

test('a failure of the image picker rejects', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(pickers.pickImage(512)).rejects.toThrow('others');
});

test('a picked image becomes a file part', async () => {
  const asset = { uri: 'file:///logo.png', fileName: 'logo.png', type: 'image/png', fileSize: 9 };
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });

  expect(await pickers.pickImage(512)).toEqual({
    status: 'picked',
    file: { uri: 'file:///logo.png', name: 'logo.png', type: 'image/png', size: 9 },
  });
});

test('a cancelled document picker resolves to null', async () => {
  jest.mocked(pick).mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });

  expect(await pickers.pickDocument('csv')).toBeNull();
});

test.each([cloudDocument.uri, 'file:///tmp/Inbox/roster.csv'])(
  'the document %s is uploaded from a local copy, under its own name',
  async uri => {
    const localUri = 'file:///cache/upload';
    jest.mocked(pick).mockResolvedValue([{ ...cloudDocument, uri }]);
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri: uri, localUri }]);

    expect(await pickers.pickDocument('csv')).toMatchObject({
      uri: localUri,
      name: 'Class 1/2.csv',
    });
  },
);

test('a document that cannot be downloaded rejects', async () => {
  jest.mocked(pick).mockResolvedValue([cloudDocument]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: cloudDocument.uri, copyError: 'offline' }]);

  await expect(pickers.pickDocument('csv')).rejects.toThrow('offline');
});
