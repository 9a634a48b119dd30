import { findMinimum, groupItems } from './collections';
import { calculateMean, roundToOneDecimal } from './math';

const SECONDS_PER_HOUR = 3600;
const MM_PER_CM = 10;

/** The inclusive bounds of the moderate class. */
export const MODERATE_RATE_MM_PER_H = { min: 5, max: 50 };

/** The colour group of each class. */
export const RATE_CLASS_TONES = { low: 'problem', moderate: 'watch', high: 'good' };

/** Returns the height of the water column that `volumeMl` makes in the ring. */
export function calculatePouredDepthMm({ ringDiameterCm, volumeMl }) {
  const areaCm2 = Math.PI * (ringDiameterCm / 2) ** 2;
  return (volumeMl / areaCm2) * MM_PER_CM;
}

/** Returns the rate in mm/h, rounded to one decimal. */
export function calculateInfiltrationRate({ ringDiameterCm, volumeMl, seconds, remainingWaterMm }) {
  const pouredDepthMm = calculatePouredDepthMm({ ringDiameterCm, volumeMl });
  const infiltratedDepthMm = pouredDepthMm - (remainingWaterMm ?? 0);
  return roundToOneDecimal(infiltratedDepthMm / (seconds / SECONDS_PER_HOUR));
}

/** @returns {'low' | 'moderate' | 'high'} The class of the rate as it is displayed. */
export function classifyInfiltrationRate(rateMmPerH) {
  const roundedRate = roundToOneDecimal(rateMmPerH);
  if (roundedRate < MODERATE_RATE_MM_PER_H.min) return 'low';
  return roundedRate > MODERATE_RATE_MM_PER_H.max ? 'high' : 'moderate';
}

/** Merges replicates (levels at one depth) into their mean rate, shallowest first. */
export function averageLevelsByDepth(levels) {
  return [...groupItems(levels, (level) => level.depthCm)]
    .map(([depthCm, replicates]) => ({
      depthCm,
      rateMmPerH: roundToOneDecimal(calculateMean(replicates.map((level) => level.rateMmPerH))),
      replicateCount: replicates.length,
    }))
    .sort((first, second) => first.depthCm - second.depthCm);
}

/** Returns the depth with the lowest mean rate, which limits drainage through the profile. */
export function findSlowestDepth(levels) {
  return findMinimum(averageLevelsByDepth(levels), (level) => level.rateMmPerH);
}
