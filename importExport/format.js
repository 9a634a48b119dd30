// The constants of the export format, which docs/export-format.md describes.

export const FORMAT_VERSION = 1;

/** The path of each array of records in the file. */
export const SECTIONS = [
  'fields',
  'sessions',
  'answers.general',
  'answers.layer',
  'layers',
  'infiltration',
  'actionItems',
  'photos',
];

export const MAX_FILE_BYTES = 8_000_000_000;
export const MAX_VALUE_BYTES = 20_000_000;
export const MAX_RECORD_COUNT = 1_000_000;
export const MAX_NESTING_DEPTH = 16;
