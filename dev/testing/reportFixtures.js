import { listFieldHistories } from '../../db/fieldHistories';
import { listFields } from '../../db/fields';
import { createTranslator } from '../../i18n/translator';
import { createTestServices } from './testServices';

/** Stores `fields` (see `seedField`) and reads them back as `{ field, sessions, actionItems }`. */
export async function buildHistories(fields) {
  const { database } = await createTestServices({ fields });
  const fieldIds = (await database.read(listFields)).map((field) => field.id);
  return database.read((sql) => listFieldHistories(sql, fieldIds));
}

/** Returns the `context` of `renderDocument`. */
export function buildReportContext({ language = 'en', ...overrides } = {}) {
  const translator = createTranslator(language);
  return { translator, date: '2027-05-15', fonts: [], needsCssMargins: true, ...overrides };
}

/** Returns the body's text, with one space for each run of tags. Only the slash is unescaped. */
export function extractText(html) {
  return html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .replaceAll('&#x2F;', '/');
}
