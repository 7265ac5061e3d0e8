import { defineConfig } from '@playwright/test';
import { findBrowser } from '@unocho/scripts/tasks/browser.js';

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.js',
  fullyParallel: true,
  // Many tests wait on music, which leaves their core free.
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  projects: [
    // These keep time with playing audio, and a shared runner can stall for seconds.
    { name: 'realtime', grep: /@realtime/, retries: process.env.CI ? 2 : 0 },
    { name: 'flows', grepInvert: /@realtime/ },
  ],
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: {
    command: 'node dev/start.js',
    env: { PORT: '0' },
    // Playwright takes its base address from this variable.
    wait: { stdout: /Unocho is at (?<playwright_test_base_url>\S+)/ },
    timeout: 900_000,
  },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
    // Every test loads the app, and compressing it takes longer than sending it.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    launchOptions: { executablePath: findBrowser() },
  },
});
