import { buildHistories, buildReportContext, extractText } from '../../dev/testing/reportFixtures';
import { renderFarmReport } from '../farmReport';

const FIELDS = [
  {
    field: { name: 'Åkanten', areaHa: 8.2, farmName: 'Ekbacken' },
    sessions: [
      { date: '2024-10-12', general: '0000000000' },
      { date: '2025-10-12', general: '2211222211' },
      { date: '2026-10-12', levels: [[0, 40]] },
    ],
    actions: [
      { customText: 'Täckdika' },
      { customText: 'Kalka', targetSeason: '2027-autumn' },
      { customText: 'Plöj', doneDate: '2026-08-12' },
    ],
  },
  {
    field: { name: 'Mossen', areaHa: 9.3 },
    sessions: [{ date: '2026-06-03', general: '1?0?1??1?0' }],
    actions: [{ customText: 'Rensa diket', targetSeason: '2027-spring' }],
  },
  { field: { name: 'Kvarnängen' } },
];

async function renderHtml({ fields = FIELDS, farmName = null } = {}) {
  const histories = await buildHistories(fields);
  return renderFarmReport({ histories, farmName }, buildReportContext());
}

test.each([
  ['a lower bound for an incomplete total area', 'All fields 3 fields · over 17.5 ha'],
  ['the fields per verdict', '1 Problem 8.2 ha 0 Watch 1 Good 9.3 ha 1 with unknowns 1 No verdict'],
  [
    'each latest result with its date',
    'Ekbacken 16/20 Problem 12 Oct 2025 – 38.2 Moderate Surface · 12 Oct 2026',
  ],
  ['unknown answers beside a verdict', 'Mossen 9.3 ha 3/20 Good 5 unknown'],
  ['a field without tests', 'Kvarnängen Not tested'],
  [
    'the open actions by season',
    'Spring 2027 · 1 Mossen Rensa diket Autumn 2027 · 1 Åkanten Kalka Not decided · 1 Åkanten Täckdika',
  ],
])('shows %s', async (_, expectedText) => {
  expect(extractText(await renderHtml())).toContain(expectedText);
});

test('leaves out done actions', async () => {
  expect(await renderHtml()).not.toContain('Plöj');
});

test('escapes every text that the user typed', async () => {
  const text = '<u>';
  const field = { name: text, crop: text, farmName: text };

  const html = await renderHtml({
    fields: [{ field, actions: [{ customText: text, note: text }] }],
    farmName: text,
  });

  expect(html).not.toContain('<u>');
  expect(html).toContain('<h1>&lt;u&gt;</h1>');
});
