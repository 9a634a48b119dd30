// Writes a font with only the icons that the app names. The whole set would add 1.6 MB.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');
const { findUsedIcons } = require('./findUsedIcons');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

async function buildIconFont() {
  const codePoints = findUsedIcons();
  const fullFont = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const font = await subsetFont(fullFont, String.fromCodePoint(...Object.values(codePoints)));
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'icon-code-points.json'),
    `${JSON.stringify(codePoints, null, 2)}\n`,
  );
}

buildIconFont();
