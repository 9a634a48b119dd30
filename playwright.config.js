const { defineConfig } = require('@playwright/test');
const { BROWSER_OPTIONS, PREVIEW_SERVER } = require('./dev/playwrightOptions');

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: BROWSER_OPTIONS,
  webServer: PREVIEW_SERVER,
});
