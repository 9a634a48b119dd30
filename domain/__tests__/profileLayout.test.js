import { fitPhotoSize } from '../photos';
import { cropToLayer, layOutProfile } from '../profileLayout';

const size = { width: 300, height: 400 };
const buildLine = (depthCm, y) => ({
  depthCm,
  points: [
    { x: 0, y },
    { x: 1, y },
  ],
});

function listLabelYs(lineHeights) {
  const lines = lineHeights.map((y, index) => buildLine(index, y));
  return layOutProfile({ lines, size, labelSpacing: 30 }).lines.map((line) => line.labelY);
}

test.each([
  [
    { width: 2000, height: 1000 },
    { width: 300, height: 150 },
  ],
  [
    { width: 500, height: 2000 },
    { width: 100, height: 400 },
  ],
])('a %j photo is shown whole at %j', (photo, expectedSize) => {
  expect(fitPhotoSize(photo, size)).toEqual(expectedSize);
});

test('a line is scaled to the displayed photo', () => {
  const { lines } = layOutProfile({ lines: [buildLine(25, 0.25)], size, labelSpacing: 30 });

  expect(lines[0]).toMatchObject({ polylinePoints: '0.0,100.0 300.0,100.0', labelY: 100 });
});

test('the labels of close lines do not overlap', () => {
  expect(listLabelYs([0.5, 0.51])).toEqual([200, 230]);
});

test('labels stay inside the photo', () => {
  expect(listLabelYs([0, 0.99, 1])).toEqual([15, 355, 385]);
});

test('a crop centres its layer', () => {
  const crop = cropToLayer({
    photo: size,
    lines: [buildLine(25, 0.5), buildLine(40, 0.75)],
    layer: { topCm: 25, bottomCm: 40 },
    bounds: { width: 300, height: 100 },
  });

  expect(crop.offsetY).toBe(200);
});
