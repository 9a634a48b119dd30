// Texts about positions and sites. Those that depend on the language take the translator.

const METERS_PER_KILOMETER = 1000;

/** Uses decimal points in every language, so that the text can be pasted into any maps app. */
export function describeCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function describeDistance(distanceM, { formatNumber }) {
  if (distanceM < METERS_PER_KILOMETER) return `${formatNumber(distanceM, 0)} m`;
  const distanceKm = distanceM / METERS_PER_KILOMETER;
  return `${formatNumber(distanceKm, distanceKm < 100 ? 1 : 0)} km`;
}

/** Returns null if the phone did not report an accuracy. */
export function describeAccuracy(accuracyM, translator) {
  return accuracyM ? `±${describeDistance(Math.ceil(accuracyM), translator)}` : null;
}

export function describeCluster({ sites, verdict }, { t, formatVerdict }) {
  if (sites.length > 1) {
    return t('map.cluster', { siteCount: sites.length, verdict: formatVerdict({ verdict }) });
  }
  const [site] = sites;
  return [site.fieldName, site.siteName, formatVerdict(site)].filter(Boolean).join(', ');
}
