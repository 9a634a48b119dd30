const { defineConfig } = require('@playwright/test');
const { BROWSER_OPTIONS, PREVIEW_SERVER } = require('../playwrightOptions');

const SWEDISH = { locale: 'sv-SE' };

module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  reporter: 'list',
  use: BROWSER_OPTIONS,
  webServer: PREVIEW_SERVER,
  projects: [
    { name: 'en-light' },
    { name: 'sv-dark', use: { ...SWEDISH, colorScheme: 'dark' } },
    {
      name: 'sv-narrow',
      use: { ...SWEDISH, viewport: { width: 320, height: 640 } },
      metadata: { demo: 'longNames' },
    },
    { name: 'sv-large-text', use: SWEDISH, metadata: { fontScale: 2 } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  ],
});
