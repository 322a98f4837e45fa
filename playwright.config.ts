import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PREVIEW_PORT, PREVIEW_URL } from './dev/automation/preview';

export default defineConfig({
  outputDir: 'dist/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: { baseURL: PREVIEW_URL, launchOptions: CHROMIUM_OPTIONS, actionTimeout: 15_000 },
  webServer: { command: 'tsx dev/automation/servePreview.ts', port: PREVIEW_PORT },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
  ],
});
