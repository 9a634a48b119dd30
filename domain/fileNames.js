// File systems allow 255 bytes in a name, and a letter takes up to four.
const MAX_PART_LENGTH = 40;

/** Turns a user's text into letters, digits and hyphens. The result is empty if it has none. */
export function convertToFileNamePart(text) {
  const terms = text.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  return [...terms.join('-')].slice(0, MAX_PART_LENGTH).join('').replace(/-$/, '');
}
