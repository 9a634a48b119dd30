import { listLayerRanges } from '../layers';
import { pairLayers, pairLevels } from '../pairing';

describe('layers, given by their lines and shown by their top depths,', () => {
  test.each([
    [
      'pair with the same layer when the lines move a little',
      [23, 40],
      [25, 42],
      ['0 0', '23 25', '40 42'],
    ],
    ['pair by greatest overlap and not by order', [25], [5, 25], ['- 0', '0 5', '25 25']],
    ['leave an earlier layer unpaired when it has gone', [22, 30], [25], ['0 0', '22 -', '30 25']],
    ['pair a profile without lines with the thickest layer', [], [25, 40], ['0 0', '- 25', '- 40']],
  ])('%s', (_, earlierDepths, laterDepths, expectedPairs) => {
    const pairs = pairLayers(listLayerRanges(earlierDepths), listLayerRanges(laterDepths));

    expect(
      pairs.map(({ earlier, later }) => `${earlier?.topCm ?? '-'} ${later?.topCm ?? '-'}`),
    ).toEqual(expectedPairs);
  });
});

describe('levels', () => {
  const buildLevels = (depths) => depths.map((depthCm) => ({ depthCm }));

  test.each([
    ['pair 5 cm apart', [15.1], [20.1], ['15.1 20.1']],
    ['do not pair more than 5 cm apart', [20], [25.1], ['20 -', '- 25.1']],
    ['pair the surface with the surface', [0], [0], ['0 0']],
    ['do not pair the surface with 2 cm', [0], [2], ['0 -', '- 2']],
    ['pair with the nearest depth, and only once', [21, 26], [25], ['21 -', '26 25']],
  ])('%s', (_, earlierDepths, laterDepths, expectedPairs) => {
    const pairs = pairLevels(buildLevels(earlierDepths), buildLevels(laterDepths));

    expect(
      pairs.map(({ earlier, later }) => `${earlier?.depthCm ?? '-'} ${later?.depthCm ?? '-'}`),
    ).toEqual(expectedPairs);
  });
});
