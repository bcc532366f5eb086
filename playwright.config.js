import { defineConfig } from '@playwright/test';
import { browserOptions, PHONE } from './e2e/support/browser.js';
import { webUrl } from './scripts/lib/environment.js';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.local/e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // The Functions emulator forks a process for each concurrent call.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: [['list'], ['json', { outputFile: '.local/results/e2e.json' }]],
  use: { baseURL: webUrl, viewport: PHONE, actionTimeout: 30_000, launchOptions: browserOptions() },
});
