import { parseGeneralAnswers } from '../../dev/demo/resultFactories';
import { calculateMeanY, listLayerRanges } from '../layers';
import { calculateLayerScore, calculateTopsoilScore, getLayerScoreTone } from '../layerScore';
import { calculateGeneralResult, calculateVerdict } from '../verdict';

test.each([
  [0, 'good'],
  [4, 'good'],
  [5, 'watch'],
  [10, 'watch'],
  [11, 'problem'],
  [20, 'problem'],
])('a total of %i out of 20 is %s', (totalScore, expectedVerdict) => {
  expect(calculateVerdict(totalScore, 20)).toBe(expectedVerdict);
});

test('an unknown answer adds nothing to the total and is counted', () => {
  expect(calculateGeneralResult(parseGeneralAnswers('21???00000'))).toEqual({
    totalScore: 3,
    maxScore: 20,
    verdict: 'good',
    unknownCount: 3,
  });
});

test.each([
  ['00000', 1],
  ['10000', 1],
  ['20000', 2],
  ['21000', 2],
  ['22000', 3],
  ['22200', 3],
  ['22210', 4],
  ['22220', 4],
  ['22221', 5],
  ['22222', 5],
])('the layer answers %s score %i', (answers, expectedScore) => {
  expect(calculateLayerScore([...answers].map(Number))).toBe(expectedScore);
});

test.each([
  [2.4, 'good'],
  [2.5, 'watch'],
  [3.4, 'watch'],
  [3.5, 'problem'],
])('the score %d has the tone %s', (score, expectedTone) => {
  expect(getLayerScoreTone(score)).toBe(expectedTone);
});

describe('the topsoil score', () => {
  test('is 2.2 for the published 10 cm of score 1 over 15 cm of score 3', () => {
    const layers = [
      { topCm: 0, bottomCm: 10, score: 1 },
      { topCm: 10, bottomCm: null, score: 3 },
    ];

    expect(calculateTopsoilScore(layers)).toBe(2.2);
  });

  test('ignores soil below 25 cm', () => {
    const layers = [
      { topCm: 0, bottomCm: 20, score: 1 },
      { topCm: 20, bottomCm: 40, score: 2 },
      { topCm: 40, bottomCm: null, score: 5 },
    ];

    expect(calculateTopsoilScore(layers)).toBe(1.2);
  });
});

test.each([
  [[], [[0, null]]],
  [
    [25, 40],
    [
      [0, 25],
      [25, 40],
      [40, null],
    ],
  ],
  [
    [0, 25],
    [
      [0, 25],
      [25, null],
    ],
  ],
  [
    [25, 200],
    [
      [0, 25],
      [25, 200],
    ],
  ],
])('lines at %j cm give the layers %j', (depthsCm, expectedRanges) => {
  expect(listLayerRanges(depthsCm).map(({ topCm, bottomCm }) => [topCm, bottomCm])).toEqual(
    expectedRanges,
  );
});

test('the mean height of a line does not depend on where its points cluster', () => {
  const points = [0, 0.01, 0.02, 0.03, 1].map((x) => ({ x, y: x }));

  expect(calculateMeanY(points)).toBeCloseTo(0.5);
});
