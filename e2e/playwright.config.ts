import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const SCREENSHOT_VARIANTS = {
  light: { viewport: PHONE_VIEWPORT, locale: 'en-GB', colorScheme: 'light' },
  dark: { viewport: PHONE_VIEWPORT, locale: 'en-GB', colorScheme: 'dark' },
  de: { viewport: SMALL_PHONE_VIEWPORT, locale: 'de-DE', colorScheme: 'light' },
  uk: { viewport: SMALL_PHONE_VIEWPORT, locale: 'uk-UA', colorScheme: 'light' },
} as const;

function findChromium() {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  // The first page load waits for Metro to build the bundle.
  timeout: 360_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: {
    command: 'npm run dev',
    cwd: '..',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 120_000,
  },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: findChromium(),
      // No host but the preview's own resolves, so the tests reach loopback only.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost', '--no-proxy-server'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows', use: SCREENSHOT_VARIANTS.light },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots-${variant}`,
      testDir: 'screenshots',
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
});
