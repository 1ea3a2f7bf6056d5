import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface HarnessProcess {
  /** The first line that the process printed. */
  announcement: string;
  stop(): Promise<void>;
}

/** Starts a module of `server/tests/harness`. It cleans up and exits when its input closes. */
export async function startHarnessProcess(moduleName: string, ...moduleArguments: string[]): Promise<HarnessProcess> {
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', `tests.harness.${moduleName}`, ...moduleArguments], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [announcement] = await Promise.race([once(createInterface(child.stdout), 'line'), exit]);
  if (typeof announcement !== 'string') {
    throw new Error(`tests.harness.${moduleName} exited with code ${announcement}`);
  }
  return {
    announcement,
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
