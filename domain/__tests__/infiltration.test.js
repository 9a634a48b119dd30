import {
  averageLevelsByDepth,
  calculateInfiltrationRate,
  calculatePouredDepthMm,
  classifyInfiltrationRate,
  findSlowestDepth,
} from '../infiltration';

test.each([
  [20, 55, 360, 17.5],
  [20, 289, 3600, 9.2],
  [30, 1000, 600, 84.9],
  [30, 1000, 6000, 8.5],
])(
  'a %i cm ring with %i ml in %i s gives %d mm/h',
  (ringDiameterCm, volumeMl, seconds, expectedRate) => {
    expect(calculateInfiltrationRate({ ringDiameterCm, volumeMl, seconds })).toBe(expectedRate);
  },
);

test.each([
  [10, 100, 12.73],
  [15, 450, 25.46],
  [10, 800, 101.86],
])('a %i cm ring with %i ml holds %d mm', (ringDiameterCm, volumeMl, expectedDepthMm) => {
  expect(calculatePouredDepthMm({ ringDiameterCm, volumeMl })).toBeCloseTo(expectedDepthMm, 2);
});

test('water left in the ring has not infiltrated', () => {
  expect(
    calculateInfiltrationRate({
      ringDiameterCm: 15,
      volumeMl: 450,
      seconds: 7200,
      remainingWaterMm: 17,
    }),
  ).toBe(4.2);
});

test.each([
  [0, 'low'],
  [4.94, 'low'],
  [4.95, 'moderate'],
  [5, 'moderate'],
  [50, 'moderate'],
  [50.04, 'moderate'],
  [50.05, 'high'],
])('%d mm/h is %s', (rate, expectedClass) => {
  expect(classifyInfiltrationRate(rate)).toBe(expectedClass);
});

describe('with replicates', () => {
  const levels = [
    { depthCm: 25, rateMmPerH: 8 },
    { depthCm: 0, rateMmPerH: 4 },
    { depthCm: 0, rateMmPerH: 21 },
  ];

  test('each depth has the mean rate of its replicates', () => {
    expect(averageLevelsByDepth(levels)).toEqual([
      { depthCm: 0, rateMmPerH: 12.5, replicateCount: 2 },
      { depthCm: 25, rateMmPerH: 8, replicateCount: 1 },
    ]);
  });

  test('the slowest depth is judged by the mean', () => {
    expect(findSlowestDepth(levels).depthCm).toBe(25);
  });
});
