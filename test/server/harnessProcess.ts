import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

let harnessProcess: ChildProcess;

/** Starts `server/tests/harness` once per run. It seeds the demo data that every server copies. */
export async function startHarness(): Promise<void> {
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'tests.harness'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  harnessProcess = child;
  process.env.HARNESS_PORT = await readFirstLine(child.stdout);
}

export async function stopHarness(): Promise<void> {
  harnessProcess.stdin?.end();
  await once(harnessProcess, 'exit');
}

/** Starts a server, which runs until `connection` ends. */
export async function requestServer(): Promise<{ url: string; connection: Socket }> {
  const connection = connect(Number(process.env.HARNESS_PORT), '127.0.0.1');
  return { url: await readFirstLine(connection), connection };
}

async function readFirstLine(input: Readable): Promise<string> {
  const lines = createInterface(input);
  const [line] = await Promise.race([once(lines, 'line'), once(lines, 'close')]);
  if (line === undefined) {
    throw new Error('tests.harness failed; its traceback is on standard error');
  }
  return line;
}
