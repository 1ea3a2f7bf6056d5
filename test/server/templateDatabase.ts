import { type HarnessProcess, startHarnessProcess } from './harnessProcess';

let templateProcess: HarnessProcess | undefined;

/** Seeds the demo data once per run. Every test server works on its own copy. */
export async function createTemplateDatabase(): Promise<void> {
  if (!process.env.TEMPLATE_DATABASE) {
    templateProcess = await startHarnessProcess('template');
    process.env.TEMPLATE_DATABASE = templateProcess.announcement;
  }
}

export async function dropTemplateDatabase(): Promise<void> {
  if (templateProcess) {
    await templateProcess.stop();
    delete process.env.TEMPLATE_DATABASE;
  }
}
