import type { FullResult, Reporter, TestCase } from '@playwright/test/reporter';

/** Annotation types. The description is a screen's component name. */
export const REGISTERED_SCREEN = 'registered screen';
export const CAPTURED_SCREEN = 'captured screen';

/** Fails a run that includes `coverage.spec.ts` and leaves a registered screen uncaptured. */
export default class CoverageReporter implements Reporter {
  private readonly annotations: TestCase['annotations'] = [];

  onTestEnd(test: TestCase): void {
    this.annotations.push(...test.annotations);
  }

  async onEnd(result: FullResult): Promise<Pick<FullResult, 'status'>> {
    const capturedNames = this.listScreenNames(CAPTURED_SCREEN);
    const missingNames = this.listScreenNames(REGISTERED_SCREEN).filter(
      name => !capturedNames.includes(name),
    );
    if (missingNames.length === 0) {
      return result;
    }
    console.error(`captureScreen was never called on: ${missingNames.join(', ')}`);
    return { status: 'failed' };
  }

  private listScreenNames(annotationType: string): (string | undefined)[] {
    return this.annotations
      .filter(({ type }) => type === annotationType)
      .map(({ description }) => description);
  }
}
