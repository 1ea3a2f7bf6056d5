import { systemClock } from '@/services/systemClock';
import type { KeyValueStorage, Pickers, Services, Sharing } from '@/services/types';
import type { UploadFile } from '@/types/files';
import { createFakeBilling } from '@dev/fakes/billing';
import { createFakeNotifications } from '@dev/fakes/notifications';

export function createMemoryStorage(): KeyValueStorage & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async key => void entries.delete(key),
  };
}

/** A picked file that Node's FormData can send. */
export function createUploadFile(name: string, type: string, content: BlobPart): UploadFile {
  return Object.assign(new File([content], name, { type }), { uri: `file:///picked/${name}` });
}

export function createFakeServices() {
  const pickers: jest.Mocked<Pickers> = { pickImage: jest.fn(), pickDocument: jest.fn() };
  const sharing: jest.Mocked<Sharing> = {
    copyText: jest.fn(),
    shareText: jest.fn().mockResolvedValue(undefined),
    shareTextFile: jest.fn().mockResolvedValue(undefined),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    eraseSharedContent: jest.fn().mockResolvedValue(undefined),
  };
  return {
    billing: createFakeBilling(),
    clock: systemClock,
    deviceName: 'Test phone',
    haptics: { playFeedback: jest.fn() },
    notifications: createFakeNotifications(),
    pickers,
    secureStorage: createMemoryStorage(),
    sharing,
    storage: createMemoryStorage(),
  } satisfies Omit<Services, 'connectivity'>;
}
