import type { BillingService } from '@/services/billing/billingService';
import { systemClock } from '@/services/systemClock';
import type {
  Clock,
  Connectivity,
  KeyValueStorage,
  Pickers,
  Services,
  Sharing,
} from '@/services/types';
import type { UploadFile } from '@/types/files';
import { createFileName } from '@/utils/fileNames';

import { createFakeNotifications } from '../fakes/notifications';

// Per tab, so that two tabs act as two phones.
const storage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};

// Playwright sets the offset to follow a test server's clock.
const getClockOffset = () => Number(sessionStorage.getItem('clockOffsetMs'));

const clock: Clock = {
  getCurrentTime: () => systemClock.getCurrentTime() + getClockOffset(),
  getMonotonicTime: () => systemClock.getMonotonicTime() + getClockOffset(),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function pickFile(accept: string): Promise<UploadFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? Object.assign(file, { uri: URL.createObjectURL(file) }) : null);
    };
    input.click();
  });
}

const pickers: Pickers = {
  async pickImage() {
    const file = await pickFile('image/png,image/jpeg');
    return file ? { status: 'picked', file } : { status: 'cancelled' };
  },
  pickDocument: format => pickFile(`.${format},.txt`),
};

async function downloadFile(fileName: string, content: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

const sharing: Sharing = {
  copyText: text => void navigator.clipboard.writeText(text),
  shareText: text => navigator.clipboard.writeText(text),
  shareTextFile: ({ baseName, format, content }) =>
    downloadFile(createFileName(baseName, format), content),
  // A browser cannot write a PDF unattended, so this saves the HTML that a phone would print.
  sharePdf: ({ baseName, html }) => downloadFile(createFileName(baseName, 'html'), html),
  async eraseSharedContent() {},
};

export function createBrowserServices(billing: BillingService): Services {
  return {
    billing,
    clock,
    connectivity,
    deviceName: 'Browser preview',
    haptics: { playFeedback() {} },
    notifications: createFakeNotifications(),
    pickers,
    secureStorage: storage,
    sharing,
    storage,
  };
}
