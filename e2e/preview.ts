import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { type TestAccount, TOTP_PERIOD_MS } from '@dev/testAccounts';
import { TestServer } from '@test/server/testServer';

type Name = string | RegExp;

const SCREENSHOT_VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', width: 390 },
  { suffix: 'narrow', colorScheme: 'light', width: 320 },
  { suffix: 'light', colorScheme: 'light', width: 390 },
] as const;

export type ScreenshotVariant = (typeof SCREENSHOT_VARIANTS)[number]['suffix'];

interface CaptureOptions {
  /** Captures at once, instead of waiting until no skeleton is left. */
  isLoading?: boolean;
  /** Defaults to every variant. */
  variant?: ScreenshotVariant;
}

// Longer than the app's transitions, which are driven by JavaScript and cannot be awaited.
const TRANSITION_MS = 300;

// Logged for conditions that the tests set up: refused or dropped requests, and reduced motion.
// The last comes from bottom-sheet's findNodeHandle.web.ts, which no phone runs.
const EXPECTED_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection|\[Reanimated] Reduced motion setting|could not find scrollable ref)/;

/** Drives the app in the browser preview. Names match as substrings unless noted. */
export class Preview {
  constructor(
    readonly page: Page,
    readonly server: TestServer,
  ) {}

  async openApp(fontScale = 1): Promise<void> {
    await this.page.goto(`/dev/preview/index.html?api=${this.server.url}&fontScale=${fontScale}`);
  }

  /** Moves the server's clock and the page's together. */
  async advanceClock(milliseconds: number): Promise<void> {
    await this.server.advanceClock(milliseconds);
    await this.page.evaluate(
      offset => sessionStorage.setItem('clockOffsetMs', String(offset)),
      this.server.clockOffsetMs,
    );
  }

  async signIn(account: TestAccount): Promise<void> {
    await this.advanceClock(TOTP_PERIOD_MS);
    await this.pressButton('Dev menu');
    await this.page.getByRole('menu').getByRole('button', { name: account.email }).click();
    await expect(this.page.getByRole('menu')).toBeHidden();
  }

  /** Presses the last match, which is the one in the topmost sheet or dialog. */
  async pressButton(name: Name): Promise<void> {
    await this.page.getByRole('button', { name }).last().click();
  }

  async chooseOption(name: Name): Promise<void> {
    await this.page.getByRole('radio', { name }).last().click();
  }

  /** `label` must match exactly. */
  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByLabel(`${name} tab`).click();
  }

  async openDrawerItem(label: string): Promise<void> {
    await this.pressButton('Open menu');
    await this.page
      .getByRole('navigation', { name: 'Menu' })
      .getByRole('button', { name: label })
      .click();
  }

  getText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async waitUntilLoaded(): Promise<void> {
    await expect(
      this.page.getByLabel('Loading', { exact: true }).filter({ visible: true }),
    ).toHaveCount(0);
  }

  /** Writes `screenshots/<name>.<variant>.png`. */
  async captureScreen(name: string, { isLoading, variant }: CaptureOptions = {}): Promise<void> {
    if (!isLoading) {
      await this.waitUntilLoaded();
    }
    const variants = SCREENSHOT_VARIANTS.filter(({ suffix }) => !variant || suffix === variant);
    for (const { suffix, colorScheme, width } of variants) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.setViewportSize({ width, height: 844 });
      await this.page.waitForTimeout(TRANSITION_MS);
      await this.page.screenshot({
        path: `screenshots/${name}.${suffix}.png`,
        style: '[aria-label="Dev menu"], div:has(> [role="alert"]) { display: none }',
      });
    }
  }
}

/** Each test gets its own server and an open preview, and fails on a console error or warning. */
export const test = base.extend<{ fontScale: number; preview: Preview }>({
  fontScale: [1, { option: true }],
  preview: async ({ page, fontScale }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !EXPECTED_LOG_PATTERN.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    const server = new TestServer();
    await server.start();
    const preview = new Preview(page, server);
    await preview.openApp(fontScale);
    await provide(preview);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await server.stop();
    expect(errors).toEqual([]);
  },
});
