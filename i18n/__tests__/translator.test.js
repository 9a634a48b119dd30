import { formatDuration } from '../formatters';
import { STRINGS } from '../strings';
import { createTranslator, resolveLanguage } from '../translator';

/** Replaces each text in `node` with its sorted placeholders, and an empty text with null. */
function describeShape(node) {
  if (typeof node === 'string') {
    return node.trim() === '' ? null : [...new Set(node.match(/%\{\w+\}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, describeShape(child)]),
  );
}

test.each(Object.keys(STRINGS))(
  '%s has the same texts and variables in both languages',
  (scope) => {
    expect(describeShape(STRINGS[scope].sv)).toEqual(describeShape(STRINGS[scope].en));
  },
);

test.each([
  ['sv', 'sv'],
  ['en', 'en'],
  ['fi', 'en'],
  [null, 'en'],
])('the device language %s gives %s', (languageCode, expectedLanguage) => {
  expect(resolveLanguage(languageCode)).toBe(expectedLanguage);
});

test('a name that looks like a placeholder stays as typed', () => {
  const { t } = createTranslator('en');

  expect(t('actions.added', { count: 2, field: '%{count} $& _#$#_' })).toBe(
    '2 measures added to %{count} $& _#$#_',
  );
});

test.each([
  ['formatRate', 8.5, '8.5', '8,5'],
  ['formatRate', 50, '50.0', '50,0'],
  ['formatRate', 0, '<0.1', '<0,1'],
  ['formatArea', 1250.5, '1250.5 ha', '1250,5 ha'],
  ['formatDate', '2026-10-09', '9 Oct 2026', '9 okt 2026'],
  [
    'formatVerdict',
    { verdict: 'good', unknownCount: 10 },
    'Good (10 unknown)',
    'Bra (10 ”vet inte”)',
  ],
  ['formatLevelDepth', 0, 'Surface', 'Markytan'],
  ['formatLayerRange', { topCm: 22.5, bottomCm: 40 }, '22.5–40 cm', '22,5–40 cm'],
  ['formatLayerRange', { topCm: 40, bottomCm: null }, '40+ cm', '40+ cm'],
  ['formatTargetSeason', '2027-spring', 'Spring 2027', 'Vår 2027'],
  ['formatTargetSeason', '2026-winter', 'Winter 2026/27', 'Vinter 2026/27'],
])('%s(%j) is "%s" in English and "%s" in Swedish', (formatterName, value, english, swedish) => {
  expect(['en', 'sv'].map((language) => createTranslator(language)[formatterName](value))).toEqual([
    english,
    swedish,
  ]);
});

test.each([
  [5, '00:05'],
  [768, '12:48'],
  [3723, '1:02:03'],
])('%i seconds read as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});
