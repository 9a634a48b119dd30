import { readFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_TEXT = readFileSync(path.join(__dirname, 'export-v1.json'), 'utf8');

/** Returns an id of the kind that the sample uses. Its own numbers are below 100. */
export function buildSampleId(number) {
  return `5fad7a90-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/**
 * Returns the text of the sample export after `editFile(file)` has changed its parsed form. It has
 * the field Norrgärdet, two actions, and two sessions, of which the second has a structure test.
 */
export function buildSampleText(editFile) {
  const file = JSON.parse(SAMPLE_TEXT);
  editFile?.(file);
  return JSON.stringify(file);
}
