const MAX_LEVEL_DISTANCE_CM = 5;

/** The lowest layer has no lower boundary; it counts as reaching this far below the deepest line. */
const OPEN_LAYER_THICKNESS_CM = 20;

/**
 * Pairs items one to one, highest `getAffinity` first; null means that two items cannot pair.
 * Returns `{ earlier, later }` for each pair, and for each unpaired item with null opposite it.
 */
function pairItems(earlierItems, laterItems, getAffinity) {
  const candidates = earlierItems
    .flatMap((earlier) => laterItems.map((later) => ({ earlier, later })))
    .filter((candidate) => getAffinity(candidate) !== null)
    .sort((first, second) => getAffinity(second) - getAffinity(first));

  const unpairedEarlier = new Set(earlierItems);
  const unpairedLater = new Set(laterItems);
  const pairs = [];
  for (const { earlier, later } of candidates) {
    if (!unpairedEarlier.has(earlier) || !unpairedLater.has(later)) continue;
    pairs.push({ earlier, later });
    unpairedEarlier.delete(earlier);
    unpairedLater.delete(later);
  }
  return [
    ...pairs,
    ...[...unpairedEarlier].map((earlier) => ({ earlier, later: null })),
    ...[...unpairedLater].map((later) => ({ earlier: null, later })),
  ];
}

function sortPairs(pairs, getDepthCm) {
  const getPairDepthCm = ({ earlier, later }) => getDepthCm(later ?? earlier);
  return pairs.sort((first, second) => getPairDepthCm(first) - getPairDepthCm(second));
}

/** Returns the depth at which two profiles end when they share one scale. */
export function calculateSharedDepthCm(earlierLayers, laterLayers) {
  const getEndCm = ({ topCm, bottomCm }) => bottomCm ?? topCm + OPEN_LAYER_THICKNESS_CM;
  return Math.max(getEndCm(earlierLayers.at(-1)), getEndCm(laterLayers.at(-1)));
}

/** Pairs layers by greatest depth overlap, top first. */
export function pairLayers(earlierLayers, laterLayers) {
  const sharedDepthCm = calculateSharedDepthCm(earlierLayers, laterLayers);
  const pairs = pairItems(earlierLayers, laterLayers, ({ earlier, later }) => {
    const bottomCm = Math.min(earlier.bottomCm ?? sharedDepthCm, later.bottomCm ?? sharedDepthCm);
    const overlapCm = bottomCm - Math.max(earlier.topCm, later.topCm);
    return overlapCm > 0 ? overlapCm : null;
  });
  return sortPairs(pairs, (layer) => layer.topCm);
}

/** Depths are comparable within 5 cm, and the surface only with the surface. */
function areDepthsComparable(firstCm, secondCm) {
  if (firstCm === 0 || secondCm === 0) return firstCm === secondCm;
  // Rounding removes the binary error in a difference such as 20.1 - 15.1.
  return Number(Math.abs(firstCm - secondCm).toFixed(6)) <= MAX_LEVEL_DISTANCE_CM;
}

/** Pairs levels at comparable depths, nearest first, and returns them shallowest first. */
export function pairLevels(earlierLevels, laterLevels) {
  const pairs = pairItems(earlierLevels, laterLevels, ({ earlier, later }) =>
    areDepthsComparable(earlier.depthCm, later.depthCm)
      ? -Math.abs(earlier.depthCm - later.depthCm)
      : null,
  );
  return sortPairs(pairs, (level) => level.depthCm);
}
