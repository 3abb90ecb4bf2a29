import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/harness/findChromium';
import { FIRST_PORT, PREVIEW_URL, RUNNING_PREVIEW_URL } from './e2e/harness/settings';

export default defineConfig({
  globalSetup: './e2e/harness/waitForServers.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: RUNNING_PREVIEW_URL
    ? undefined
    : {
        command: 'tsx e2e/harness/startServers.ts',
        port: FIRST_PORT,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
      },
});
