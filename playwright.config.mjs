import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS } from './dev/scripts/previewServer.mjs';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: CHROMIUM_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
  },
});
