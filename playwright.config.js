import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromiumPath, PREVIEW_URL } from './test/browser/support/environment.js';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: path.join(import.meta.dirname, 'test/browser/support/buildBundle.js'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // Playwright itself turns off the sandbox, component updates and background networking.
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  webServer: {
    command: 'node test/browser/support/startServers.js',
    cwd: import.meta.dirname,
    url: `${PREVIEW_URL}/status`,
    // CI turns off Metro's file watcher.
    env: { CI: '1' },
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    timeout: 180_000,
  },
});
