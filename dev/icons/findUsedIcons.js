const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORIES = ['components', 'content', 'navigation', 'screens'];
const ICON_RULE = /\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g;

function readSources(directory) {
  const directoryPath = path.join(__dirname, '../..', directory);
  return readdirSync(directoryPath, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.includes('__tests__'))
    .map((filePath) => readFileSync(path.join(directoryPath, filePath), 'utf8'));
}

/** Returns the code point of each Material Design icon whose name is a string in the app's source. */
function findUsedIcons() {
  const strings = new Set(
    SOURCE_DIRECTORIES.flatMap(readSources)
      .join()
      .match(/(?<=['"])[a-z\d-]+(?=['"])/g),
  );
  const stylesheet = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
  return Object.fromEntries(
    [...stylesheet.matchAll(ICON_RULE)]
      .filter(([, name]) => strings.has(name))
      .map(([, name, hexadecimal]) => [name, Number.parseInt(hexadecimal, 16)]),
  );
}

module.exports = { findUsedIcons };
