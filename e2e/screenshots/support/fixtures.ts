import path from 'node:path';

import { ScreenRecorder } from './screenRecorder';
import { test as previewTest } from '../../preview';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export const test = previewTest.extend<{ recorder: ScreenRecorder }>({
  page: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await provide(page);
  },
  recorder: async ({ preview: { page } }, provide, testInfo) => {
    testInfo.slow();
    await page.addStyleTag({ path: path.join(__dirname, 'screenshot.css') });
    await provide(new ScreenRecorder(page));
  },
});
