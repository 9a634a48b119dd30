// A whole number whose digits are grouped in threes by one kind of separator: 1,000 or 12 500.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([ .,])\d{3}(\1\d{3})*$/;
// One comma or point before three digits is either a digit group or a fraction.
const AMBIGUOUS_DECIMAL = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const WHOLE_AND_FRACTION = /^([\d .,]*)([.,])(\d*)$/;
const PLAIN_DIGITS = /^\d*$/;

function normalizeInput(text) {
  return text.trim().replace(/\s+/g, ' ').replace('−', '-');
}

function removeSeparators(text) {
  return text.replace(/\D/g, '');
}

function isWholeNumber(text) {
  return PLAIN_DIGITS.test(text) || GROUPED_DIGITS.test(text);
}

/** Returns the value of unsigned `text`, or NaN. */
function parseMagnitude(text) {
  if (!/\d/.test(text)) return NaN;
  if (isWholeNumber(text)) return Number(removeSeparators(text));

  const match = WHOLE_AND_FRACTION.exec(text);
  if (!match) return NaN;
  const [, whole, separator, fraction] = match;
  if (!isWholeNumber(whole) || whole.includes(separator)) return NaN;
  return Number(`${removeSeparators(whole)}.${fraction}`);
}

function parseNumber(text) {
  const input = normalizeInput(text);
  if (input === '') return { errorCode: 'required' };

  const isNegative = input.startsWith('-');
  const magnitude = parseMagnitude(isNegative ? input.slice(1) : input);
  if (!Number.isFinite(magnitude)) return { errorCode: 'notANumber' };
  return { value: isNegative && magnitude > 0 ? -magnitude : magnitude };
}

/**
 * Parses a typed decimal number. Comma and point are both decimal separators, and spaces group
 * digits.
 *
 * @returns {{ value: number } | { errorCode: 'required' | 'notANumber' | 'ambiguous' }}
 */
export function parseDecimal(text) {
  if (AMBIGUOUS_DECIMAL.test(normalizeInput(text))) return { errorCode: 'ambiguous' };
  return parseNumber(text);
}

/**
 * Parses a typed whole number. Comma, point and space all group digits.
 *
 * @returns {{ value: number } | { errorCode: 'required' | 'notANumber' | 'notAnInteger' }}
 */
export function parseInteger(text) {
  const result = parseNumber(text);
  if (result.errorCode || Number.isInteger(result.value)) return result;
  return { errorCode: 'notAnInteger' };
}

/** Returns input text that `parseDecimal` reads back as `value`, or '' for null. */
export function formatNumberInput(value, decimalSeparator) {
  if (value === null) return '';
  const text = String(value).replace('.', decimalSeparator);
  return AMBIGUOUS_DECIMAL.test(text) ? `${text}0` : text;
}

/** Returns an unambiguous spelling of each meaning of ambiguous `text`. */
export function getUnambiguousSpellings(text, decimalSeparator) {
  const input = normalizeInput(text);
  return {
    whole: input.replace(/[.,]/, ''),
    decimal: formatNumberInput(Number(input.replace(',', '.')), decimalSeparator),
  };
}
