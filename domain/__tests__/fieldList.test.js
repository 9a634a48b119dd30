import { sortFields } from '../fieldList';

test('worst first ranks a field without a verdict by its worst layer, and untested fields last', () => {
  const fields = [
    { name: 'a, untested', lastTestDate: null },
    { name: 'b, infiltration only' },
    { name: 'c, good', general: { totalScore: 0 }, layerScores: [2] },
    { name: 'd, problem', general: { totalScore: 12 } },
    { name: 'e, very poor layer', layerScores: [1, 5] },
  ].map((field) => ({ general: null, layerScores: [], lastTestDate: '2026-10-09', ...field }));

  expect(sortFields(fields, 'worstFirst').map(({ name }) => name[0])).toEqual([
    'e',
    'd',
    'c',
    'b',
    'a',
  ]);
});
