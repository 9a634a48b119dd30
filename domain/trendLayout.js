import { MODERATE_RATE_MM_PER_H } from './infiltration';
import { MAX_LAYER_SCORE } from './layerScore';
import { MAX_GENERAL_SCORE } from './verdict';

const LOWEST_PLOTTED_RATE = 0.05;

/** Rates span orders of magnitude, so their axis is logarithmic: one decade per class. */
function createRateAxis(values) {
  const { min, max } = MODERATE_RATE_MM_PER_H;
  return {
    edges: [Math.min(min / 10, ...values), min, max, Math.max(max * 10, ...values)],
    tones: ['problem', 'watch', 'good'],
    ticks: [min, max],
    transformValue: (rate) => Math.log10(Math.max(rate, LOWEST_PLOTTED_RATE)),
  };
}

const SCORE_AXIS = { tones: ['good', 'watch', 'problem'], transformValue: (score) => score };

/** `edges` are the values that bound the coloured bands, from the bottom of the chart. */
const AXIS_FACTORIES = {
  problemSigns: () => ({
    ...SCORE_AXIS,
    edges: [0, 4.5, 10.5, MAX_GENERAL_SCORE],
    ticks: [0, 10, MAX_GENERAL_SCORE],
  }),
  topsoilScore: () => ({
    ...SCORE_AXIS,
    edges: [1, 2.5, 3.5, MAX_LAYER_SCORE],
    ticks: [1, 3, MAX_LAYER_SCORE],
  }),
  infiltration: createRateAxis,
};

function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  if (domainStart === domainEnd) return () => (rangeStart + rangeEnd) / 2;
  const slope = (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return (value) => rangeStart + (value - domainStart) * slope;
}

/** Keeps items (ascending `x`) that are at least `spacing` apart, preferring the last and first. */
function selectSpacedItems(items, spacing) {
  const selected = [];
  for (const item of [items.at(-1), ...items]) {
    if (selected.every((other) => Math.abs(other.x - item.x) >= spacing)) selected.push(item);
  }
  return selected.sort((first, second) => first.x - second.x);
}

/**
 * Positions a series from `buildSiteTrends` on a time axis.
 *
 * @param {{ left, right, top, bottom }} options.plot The area for the points.
 * @param {string[]} options.markerDates Dates to mark on the time axis.
 * @param {{ value, date }} options.labelSpacing The least distance between two labels of a kind.
 */
export function layOutTrend({ series, plot, markerDates, labelSpacing }) {
  const values = series.points.map((point) => point.value);
  const { edges, tones, ticks, transformValue } = AXIS_FACTORIES[series.metric](values);
  const valueScale = createScale([edges[0], edges.at(-1)].map(transformValue), [
    plot.bottom,
    plot.top,
  ]);
  const getY = (value) => valueScale(transformValue(value));

  const times = series.points.map((point) => Date.parse(point.date));
  const timeScale = createScale([times[0], times.at(-1)], [plot.left, plot.right]);
  const getX = (date) => timeScale(Date.parse(date));

  const points = series.points.map((point) => ({
    ...point,
    x: getX(point.date),
    y: getY(point.value),
  }));
  return {
    points,
    valueLabels: selectSpacedItems(points, labelSpacing.value),
    dateLabels: selectSpacedItems(points, labelSpacing.date),
    markerXs: markerDates.map(getX),
    ticks: ticks.map((value) => ({ value, y: getY(value) })),
    bands: tones.map((tone, index) => ({
      tone,
      top: getY(edges[index + 1]),
      bottom: getY(edges[index]),
    })),
  };
}
