import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { type TestAccount, TOTP_PERIOD_MS } from '@dev/testAccounts';
import { TestServer } from '@test/server/testServer';

type Name = string | RegExp;

// Logged for conditions that the tests set up: refused or dropped requests, and reduced motion.
const EXPECTED_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection|\[Reanimated] Reduced motion setting)/;

/** Drives the app in the browser preview. Names match as substrings unless noted. */
export class Preview {
  constructor(
    readonly page: Page,
    readonly server: TestServer,
  ) {}

  async openApp(): Promise<void> {
    await this.page.goto(`/dev/preview/index.html?api=${this.server.url}`);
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
}

/** Each test gets its own server and an open preview, and fails on a console error or warning. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page }, provide) => {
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
    await preview.openApp();
    await provide(preview);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await server.stop();
    expect(errors).toEqual([]);
  },
});
