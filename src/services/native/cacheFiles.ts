import BlobUtil from 'react-native-blob-util';

export const PICKED_DOCUMENT_NAME = 'picked-document';

export async function deletePath(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

/** The document picker puts each copy in its own, randomly named directory of the cache. */
export async function deletePickedDocuments(): Promise<void> {
  const { CacheDir } = BlobUtil.fs.dirs;
  for (const directoryName of await BlobUtil.fs.ls(CacheDir)) {
    await deletePath(`${CacheDir}/${directoryName}/${PICKED_DOCUMENT_NAME}`);
  }
}
