import { defineConfig } from '@playwright/test';

import { chromiumOptions } from '../../dev/server/chromium';

// The server is in Auckland and the browser in New York, while every business is in Rome.
process.env.TZ = 'Pacific/Auckland';

export default defineConfig({
  globalSetup: './support/export-app.ts',
  outputDir: '../../test-results/journeys',
  reporter: 'list',
  fullyParallel: true,
  workers: '50%',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, launchOptions: chromiumOptions() },
});
