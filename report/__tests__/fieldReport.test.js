import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildHistories, buildReportContext, extractText } from '../../dev/testing/reportFixtures';
import { renderFieldReport } from '../fieldReport';

const FIELD = { name: 'Norrgärdet', areaHa: 24.5, crop: 'Höstvete', soilType: 'clay' };
const EARLIER_SESSION = {
  date: '2025-10-03',
  siteName: 'Eken',
  general: '22102211?1',
  levels: [[0, 71]],
};
const LATEST_SESSION = {
  date: '2026-10-09',
  siteName: 'Eken',
  lat: 58.4372,
  lng: -3.5,
  soilMoisture: 'moist',
  earthwormCount: 0,
  general: '1100211100',
  depthsCm: [25, 40],
  layers: ['10100', '22210', '11110'],
  levels: [
    [0, 40],
    [25, 120, 17],
  ],
};

async function renderHtml({
  field = FIELD,
  sessions = [LATEST_SESSION],
  actions,
  base64 = '/9j/4A==',
  ...context
} = {}) {
  const [history] = await buildHistories([{ field, sessions, actions }]);
  const photosById = new Map(
    history.sessions.map(({ structure }) => [structure?.photo.id, base64]),
  );
  return renderFieldReport(
    { ...history, newerSessionCount: 0, photosById },
    buildReportContext(context),
  );
}

async function renderText(options) {
  return extractText(await renderHtml(options));
}

test('orders the summary, the sessions, the action list and the key', async () => {
  const text = await renderText({
    sessions: [EARLIER_SESSION, LATEST_SESSION],
    actions: [{ customText: 'Dika' }],
  });

  expect(text).toMatch(
    /Latest results.*Change since last time.*What could help.*9 Oct 2026 Norr.*3 Oct 2025 Norr.*Action list.*Key to/,
  );
});

test.each([
  ['the field', 'Norrgärdet 24.5 ha · Höstvete · Clay'],
  ['the worst layer', 'Worst layer 4/5 Poor 25–40 cm · 9 Oct 2026'],
  ['the finding behind a recommendation', 'Plates or solid soil at 25–40 cm'],
  ['the coordinates', 'Coordinates · ±4 m 58.43720, -3.50000'],
  ['the conditions, also a count of zero', 'Soil moisture Moist Earthworms in a spadeful 0'],
  ['the general answers', 'Traffic damage Across the field'],
  ['the layer answers', '25–40 cm Plates or solid Roots blocked Hardly any pores'],
  ['the raw readings', '25 cm 15 cm 450 ml 7200 s (2:00:00) 17 mm 4.2 Low'],
  ['the verdict scale', '0–4 Good 5–10 Watch 11–20 Problem'],
])('shows %s', async (_, expectedText) => {
  expect(await renderText()).toContain(expectedText);
});

test('writes Swedish words and decimal commas', async () => {
  expect(await renderText({ language: 'sv' })).toContain(
    'Markytan 15 cm 450 ml 2400 s (40:00) – 38,2 Måttlig',
  );
});

test('counts unknown answers beside every verdict', async () => {
  const sessions = [2024, 2025, 2026].map((year) => ({
    date: `${year}-10-09`,
    general: '??????????',
  }));

  const verdicts = (await renderText({ sessions })).match(/0\/20 Good \w+ \w+/g);

  expect(verdicts).toEqual(Array(9).fill('0/20 Good 10 unknown'));
});

test('flags an unknown answer', async () => {
  expect(await renderText({ sessions: [EARLIER_SESSION] })).toContain('Earthworms Don&#39;t know');
});

test('judges the change on the questions known both times', async () => {
  const sessions = [
    { date: '2025-10-09', general: '2222200000' },
    { date: '2026-10-09', general: '?????10000' },
  ];

  expect(await renderText({ sessions })).toContain(
    '5 unknown Worse Based on questions answered both times (5 of 10): 0 → 1',
  );
});

test('says when the compared sessions differ in soil moisture', async () => {
  const sessions = [{ ...EARLIER_SESSION, soilMoisture: 'dry' }, LATEST_SESSION];

  expect(await renderText({ sessions })).toContain('The soil moisture differed (dry, then moist)');
});

describe('sessions without a shared subtest', () => {
  const sessions = [
    { date: '2025-10-03', general: '0000000000' },
    { date: '2026-10-09', levels: [[0, 40]] },
  ];

  test('each give their own dated latest result', async () => {
    expect(await renderText({ sessions })).toMatch(
      /Good 3 Oct 2025 Worst layer – .* 38.2 Moderate Surface · 9 Oct 2026/,
    );
  });

  test('are not compared', async () => {
    expect(await renderText({ sessions })).toContain(
      'The test of 3 Oct 2025 has no subtest in common',
    );
  });
});

test('gives the mean of replicates', async () => {
  const sessions = [
    {
      date: '2026-10-09',
      levels: [
        [0, 95],
        [0, 130],
      ],
    },
  ];

  expect(await renderText({ sessions })).toContain('Surface: the mean of 2 rings is 14.0');
});

test('lists open items by season and done items with their date', async () => {
  const actions = [
    { customText: 'Kalka', targetSeason: '2027-autumn' },
    { customText: 'Dika', targetSeason: '2027-spring', note: 'Vid ån' },
    { measureKey: 'coverCrop', doneDate: '2026-08-12' },
  ];

  expect(await renderText({ sessions: [], actions })).toContain(
    'To do · 2 Dika Vid ån Spring 2027 Kalka Autumn 2027 Done · 1 Sow a cover crop 12 Aug 2026',
  );
});

test('keeps the lines, labels and answers of a missing photo', async () => {
  const html = await renderHtml({ base64: null });

  expect(html).not.toContain('<img');
  expect(html).toContain('<polyline points="0.0,202.1 86.3,195.6');
  expect(extractText(html)).toContain('25 cm 40 cm 2 4 3 The photo is missing 0–25 cm Blocks');
});

test('escapes every text that the user typed', async () => {
  const text = '<u>{{styles}}%{date}';
  const session = { ...LATEST_SESSION, siteName: text, crop: text, notes: text };

  const html = await renderHtml({
    field: { name: text, crop: text, farmName: text, notes: text },
    sessions: ['2024-10-09', '2025-10-09', '2026-10-09'].map((date) => ({ ...session, date })),
    actions: [{ customText: text, note: text, doneDate: '2026-08-12' }],
  });

  expect(html).not.toContain('<u>');
  expect(html).toContain('<h1>&lt;u&gt;{{styles}}%{date}</h1>');
});

test('refers only to embedded fonts and photos', async () => {
  const html = await renderHtml({ fonts: [{ family: 'Manrope_500Medium', base64: 'AA/=' }] });

  expect(html.match(/(?<=src="|href="|url\()[^#")]+/g)).toEqual([
    'data:font/ttf;base64,AA/=',
    'data:image/jpeg;base64,/9j/4A==',
  ]);
});

test.each([true, false])(
  'sets page margins only if needsCssMargins (%s)',
  async (needsCssMargins) => {
    expect((await renderHtml({ needsCssMargins })).includes('margin: 36pt')).toBe(needsCssMargins);
  },
);

test('draws the same logo as the app', async () => {
  const logo = readFileSync(path.join(__dirname, '../../assets/illustrations/logo.svg'), 'utf8');

  expect(await renderHtml()).toContain(logo.trim());
});
