const path = require('node:path');
const which = require('which');

const port = Number(process.env.PREVIEW_PORT ?? 8790);

const BROWSER_OPTIONS = {
  baseURL: `http://localhost:${port}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Stockholm',
  actionTimeout: 30_000,
  launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
};

/** Builds and serves the preview, unless PREVIEW_PORT names a port where one is already served. */
const PREVIEW_SERVER = {
  command: `npm run build:preview && npx sirv dev/dist --quiet --port ${port}`,
  cwd: path.dirname(__dirname),
  env: { EXPO_OFFLINE: '1' },
  port,
  reuseExistingServer: 'PREVIEW_PORT' in process.env,
  timeout: 900_000,
};

module.exports = { BROWSER_OPTIONS, PREVIEW_SERVER };
