import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromiumPath';

const port = process.env.PREVIEW_PORT ?? '8123';
const url = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: url,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
  },
});
