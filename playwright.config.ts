import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const metroPort = process.env.METRO_PORT ?? '8081';
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  globalSetup: './test/server/globalSetup.ts',
  globalTeardown: './test/server/globalTeardown.ts',
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'flows', testDir: './e2e/flows' },
    { name: 'screenshots', testDir: './e2e/screenshots' },
    { name: 'benchmarks', testDir: './e2e/benchmarks' },
  ],
  use: {
    baseURL: `http://localhost:${metroPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GH',
    timezoneId: 'Africa/Accra',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: {
    command: `npm start -- --port ${metroPort}`,
    url: `http://localhost:${metroPort}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
