import { defineConfig } from '@playwright/test';

// Playwright only runs these tests. Selenium drives the browser, which is Debian's webkit2gtk-driver.
export default defineConfig({
  testMatch: '*.webkit.ts',
  forbidOnly: true,
  timeout: 300_000,
  expect: { timeout: 30_000, toPass: { timeout: 30_000, intervals: [100] } },
  reporter: 'list',
});
