import { calculateMeanY } from './layers';
import { clampValue } from './math';

/** Moves `positions` (ascending) at least `gap` apart, keeping them `gap / 2` inside 0..`extent`. */
function spreadPositions(positions, { gap, extent }) {
  const step = Math.min(gap, extent / positions.length);
  const spread = [];
  positions.forEach((position, index) => {
    const min = index === 0 ? step / 2 : spread[index - 1] + step;
    const max = extent - step * (positions.length - index - 0.5);
    spread.push(clampValue(position, min, max));
  });
  return spread;
}

/** Scales normalised `points` to a photo of the given size, as an SVG `points` attribute. */
export function formatPolylinePoints(points, { width, height }) {
  return points.map(({ x, y }) => `${(x * width).toFixed(1)},${(y * height).toFixed(1)}`).join(' ');
}

/** Returns the middle of a layer in the photo, as a fraction of the photo's height. */
function calculateLayerCenterY(layer, lines) {
  const topLine = lines.find((line) => line.depthCm === layer.topCm);
  const bottomLine = lines.find((line) => line.depthCm === layer.bottomCm);
  const top = topLine ? calculateMeanY(topLine.points) : 0;
  const bottom = bottomLine ? calculateMeanY(bottomLine.points) : 1;
  return (top + bottom) / 2;
}

/**
 * Lays out a profile on its photo, for the screen and the PDF. All lengths are in the unit of
 * `size`. Each line gains `polylinePoints` and the centre `labelY` of its depth label, and each
 * layer the centre `labelY` of its score. Labels are `labelSpacing` apart where there is room.
 */
export function layOutProfile({ lines, layers = [], size, labelSpacing }) {
  const bounds = { gap: labelSpacing, extent: size.height };
  const lineLabelYs = spreadPositions(
    lines.map((line) => line.points[0].y * size.height),
    bounds,
  );
  const layerLabelYs = spreadPositions(
    layers.map((layer) => calculateLayerCenterY(layer, lines) * size.height),
    bounds,
  );

  return {
    lines: lines.map((line, index) => ({
      ...line,
      polylinePoints: formatPolylinePoints(line.points, size),
      labelY: lineLabelYs[index],
    })),
    layers: layers.map((layer, index) => ({ ...layer, labelY: layerLabelYs[index] })),
  };
}

/** Returns the `size` at which `photo` fills the width of `bounds`, and the `offsetY` that centres `layer`. */
export function cropToLayer({ photo, lines, layer, bounds }) {
  const size = { width: bounds.width, height: (bounds.width * photo.height) / photo.width };
  const centeredOffset = calculateLayerCenterY(layer, lines) * size.height - bounds.height / 2;
  return { size, offsetY: clampValue(centeredOffset, 0, Math.max(size.height - bounds.height, 0)) };
}
