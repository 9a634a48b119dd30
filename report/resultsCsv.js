import Papa from 'papaparse';
import { hasAnyResult } from '../domain/subtests';
import { listCsvColumns } from './csvColumns';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const MAX_FRACTION_DIGIT_COUNT = 6;

const FORMULA_START = /^\s*[=+\-@]/;

/** Field names such as 3-1, 1:4 and 007, which Excel would turn into a date, a time or 7. */
const NUMBER_LIKE_TEXT = /^(0\d+|\d+([-/:.,e]\d+)+)$/i;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

/** papaparse's `escapeFormulae` cannot tell a text from a negative number with a decimal comma. */
function formatCell(value, { formatNumber }) {
  if (typeof value === 'number') return formatNumber(value, MAX_FRACTION_DIGIT_COUNT);
  const text = value ?? '';
  const isNumberLike = NUMBER_LIKE_TEXT.test(text) && !ISO_DATE.test(text);
  return FORMULA_START.test(text) || isNumberLike ? `'${text}` : text;
}

function formatLines(rows, translator) {
  const delimiter = translator.decimalSeparator === ',' ? ';' : ',';
  const cells = rows.map((row) => row.map((value) => formatCell(value, translator)));
  return Papa.unparse(cells, { delimiter, newline: LINE_END }) + LINE_END;
}

/** Returns the start of the file: the byte-order mark and the header line. */
export function formatCsvHeader(translator) {
  const headers = listCsvColumns(translator).map((column) => column.header);
  return BYTE_ORDER_MARK + formatLines([headers], translator);
}

/** Returns a line for each session that has a result, and one for each field that has none. */
export function formatCsvRows(histories, translator) {
  const columns = listCsvColumns(translator);
  const rows = histories.flatMap(({ field, sessions }) => {
    const buildRow = (session) => columns.map((column) => column.getValue({ field, session }));
    const testedSessions = sessions.filter(hasAnyResult);
    return testedSessions.length > 0 ? testedSessions.map(buildRow) : [buildRow(null)];
  });
  return formatLines(rows, translator);
}
