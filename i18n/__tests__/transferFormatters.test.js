import { formatFileSize } from '../transferFormatters';
import { createTranslator } from '../translator';

test.each([
  [300, '0,3 kB'],
  [37_286, '37 kB'],
  [999_000, '1 MB'],
  [467_900_000, '470 MB'],
  [4_680_000_000, '4,7 GB'],
])('formats %d bytes as %s in Swedish', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount, createTranslator('sv'))).toBe(expectedText);
});
