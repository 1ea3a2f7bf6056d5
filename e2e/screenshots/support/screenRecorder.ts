import { type Page, test } from '@playwright/test';

import { CAPTURED_SCREEN } from './coverageReporter';
import { APPEARANCE_VARIANTS, DATA_CONDITIONS, DEFAULT_VARIANT, type Variant } from './variants';

/** Writes `screenshots/<name>.<variant>.png`. */
export class ScreenRecorder {
  constructor(private readonly page: Page) {}

  /** Captures every appearance variant, and keeps typed text, selections and open sheets. */
  async captureAppearance(name: string): Promise<void> {
    await this.applyVariant(DEFAULT_VARIANT);
    await this.writeScreenshot(name, DEFAULT_VARIANT.suffix);
    for (const variant of APPEARANCE_VARIANTS) {
      await this.applyVariant(variant);
      await this.writeScreenshot(name, variant.suffix);
    }
    await this.applyVariant(DEFAULT_VARIANT);
  }

  /** Also captures each data condition that changes the text. This resets the screen's content. */
  async captureScreen(name: string, conditions = DATA_CONDITIONS): Promise<void> {
    await this.captureAppearance(name);
    const defaultText = await this.page.innerText('#root');
    for (const condition of conditions) {
      await this.applyVariant({ ...DEFAULT_VARIANT, conditions: [condition] });
      if ((await this.page.innerText('#root')) !== defaultText) {
        await this.writeScreenshot(name, condition);
      }
    }
    await this.applyVariant(DEFAULT_VARIANT);

    const screenName = await this.page.evaluate(() => previewControls.getScreenName());
    test.info().annotations.push({ type: CAPTURED_SCREEN, description: screenName });
  }

  private async applyVariant({ viewport, colorScheme, conditions }: Variant): Promise<void> {
    await Promise.all([
      this.page.emulateMedia({ colorScheme }),
      this.page.setViewportSize(viewport),
      this.page.evaluate(names => previewControls.setConditions(names), conditions),
    ]);
    await this.page.evaluate(() => previewControls.waitUntilIdle());
  }

  private async writeScreenshot(name: string, suffix: string): Promise<void> {
    await this.page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
  }
}
