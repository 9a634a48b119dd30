import Papa from 'papaparse';
import { buildHistories } from '../../dev/testing/reportFixtures';
import { createTranslator } from '../../i18n/translator';
import { formatCsvHeader, formatCsvRows } from '../resultsCsv';

const FIELD = { name: 'Norrgärdet', areaHa: 24.5, farmName: 'Ekbacken', soilType: 'clay' };
const SESSION = {
  date: '2026-10-09',
  lat: -33.865143,
  lng: -3.5,
  earthwormCount: 0,
  general: '11002111?0',
  depthsCm: [25],
  layers: ['10100', '22210'],
  levels: [
    [0, 40],
    [25, 120, 17],
  ],
};

async function formatCsv({ field = FIELD, sessions = [SESSION], language = 'en' } = {}) {
  const translator = createTranslator(language);
  const histories = await buildHistories([{ field, sessions }]);
  return formatCsvHeader(translator) + formatCsvRows(histories, translator);
}

async function parseRows(options) {
  return Papa.parse(await formatCsv(options), { header: true, skipEmptyLines: true }).data;
}

test.each([
  ['en', /^\uFEFFFarm,Field,Area \(ha\),/],
  ['sv', /^\uFEFFGård;Skifte;Areal \(ha\);/],
])('starts with a byte-order mark and the %s header', async (language, expectedStart) => {
  expect(await formatCsv({ language })).toMatch(expectedStart);
});

test('separates English cells with commas and writes decimal points', async () => {
  const [, line] = (await formatCsv()).split('\r\n');

  expect(line).toBe(
    'Ekbacken,Norrgärdet,24.5,Clay,2026-10-09,,-33.865143,-3.5,,,' +
      "7,Watch,1,1,1,0,0,2,1,1,1,Don't know,0,2,4,0–25 cm: 2 · 25+ cm: 4," +
      '38.2,4.2,25,Low,Surface: 38.2 · 25 cm: 4.2,0,,',
  );
});

test('separates Swedish cells with semicolons and writes decimal commas', async () => {
  const [, line] = (await formatCsv({ language: 'sv' })).split('\r\n');

  expect(line).toBe(
    'Ekbacken;Norrgärdet;24,5;Lera;2026-10-09;;-33,865143;-3,5;;;' +
      '7;Bevaka;1;1;1;0;0;2;1;1;1;Vet inte;0;2;4;0–25 cm: 2 · 25+ cm: 4;' +
      '38,2;4,2;25;Låg;Markytan: 38,2 · 25 cm: 4,2;0;;',
  );
});

test.each(['=1+1', '+46 70', '-5', '@SUM(A1)', '- blött\n- tätt', '=A1\n=A2'])(
  'marks the note %j as text',
  async (notes) => {
    const [row] = await parseRows({ sessions: [{ ...SESSION, notes }] });

    expect(row.Notes).toBe(`'${notes}`);
  },
);

test.each([
  ['3-1', "'3-1"],
  ['1:4', "'1:4"],
  ['007', "'007"],
  ['12', '12'],
  ['3A', '3A'],
])('writes the field name %s as %s', async (name, expectedCell) => {
  const [row] = await parseRows({ field: { name } });

  expect(row.Field).toBe(expectedCell);
});

test.each([
  ['en', 'Notes'],
  ['sv', 'Anteckningar'],
])('keeps delimiters, quotes and line breaks inside one %s cell', async (language, header) => {
  const notes = 'Blött; "tätt", grått\n=rad två';

  const rows = await parseRows({ sessions: [{ ...SESSION, notes }], language });

  expect(rows.map((row) => row[header])).toEqual([notes]);
});

test('leaves the cells of a missing subtest empty', async () => {
  const [row] = await parseRows({ sessions: [{ date: '2026-10-09', levels: [[25, 40]] }] });

  expect(row).toMatchObject({
    'Problem signs': '',
    'Topsoil score': '',
    'Surface infiltration (mm/h)': '',
    'Slowest infiltration (mm/h)': '38.2',
  });
});

test('gives a field without results one row without a date', async () => {
  expect(await parseRows({ sessions: [{ date: '2026-10-09' }] })).toMatchObject([
    { Field: 'Norrgärdet', Date: '' },
  ]);
});
