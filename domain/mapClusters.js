import { convertToFramePoint, convertToViewport } from './mapProjection';

const MAX_CLUSTER_COUNT = 24;
/** One touch target, so that no pin covers another. */
const MIN_SPACING = 48;
const SPACING_GROWTH = 1.5;
const VERDICTS_WORST_FIRST = ['problem', 'watch', 'good'];

function isInFrame({ x, y }, { width, height }) {
  const margin = MIN_SPACING;
  return x > -margin && x < width + margin && y > -margin && y < height + margin;
}

function groupNearbyPoints(points, spacing) {
  const groups = [];
  for (const { x, y, site } of points) {
    const group = groups.find(
      (other) => Math.abs(other.x - x) < spacing && Math.abs(other.y - y) < spacing,
    );
    if (group) group.sites.push(site);
    else groups.push({ x, y, sites: [site] });
    if (groups.length > MAX_CLUSTER_COUNT) {
      return groupNearbyPoints(points, spacing * SPACING_GROWTH);
    }
  }
  return groups;
}

function findWorstVerdict(sites) {
  return VERDICTS_WORST_FIRST.find((verdict) => sites.some((site) => site.verdict === verdict));
}

/**
 * Groups the `sites` in view into a bounded number of `{ id, lat, lng, verdict, sites }`. A cluster
 * has the id and position of its first site, and the worst verdict among its sites or null.
 */
export function clusterSites(sites, camera, frame) {
  const viewport = convertToViewport(camera, frame);
  const visiblePoints = sites
    .map((site) => {
      const { x, y } = convertToFramePoint(site, viewport);
      return { x, y, site };
    })
    .filter((point) => isInFrame(point, frame));

  return groupNearbyPoints(visiblePoints, MIN_SPACING).map((group) => {
    const { id, lat, lng } = group.sites[0];
    return { id, lat, lng, verdict: findWorstVerdict(group.sites) ?? null, sites: group.sites };
  });
}
