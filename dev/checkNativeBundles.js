// Fails if a phone bundle in dist/ contains a module from dev/, e2e/ or a test.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_SOURCE = /^\/(dev|e2e)\/|^(?!\/node_modules\/).*\/__tests__\//;

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(__dirname, '../dist/_expo/static/js', platform);
  const mapFileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, mapFileName), 'utf8'));

  assert.ok(sources.includes('/App.js'), `Source map lacks /App.js: platform=${platform}`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
