import { defineConfig } from '@playwright/test'

import { findChromium } from './support/findChromium'

export default defineConfig({
  outputDir: '.output/results',
  globalSetup: './support/servePreview.ts',
  forbidOnly: true,
  workers: 2,
  retries: process.env.CI ? 2 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // A zone far from IST, so that any use of the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
})
