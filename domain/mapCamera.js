import { getDistance } from 'geolib';
import {
  getMetersPerPoint,
  getWorldSize,
  getZoom,
  projectPosition,
  unprojectPoint,
} from './mapProjection';
import { clampValue } from './math';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
/** Shows about 250 m across a phone in Sweden. */
export const FIELD_ZOOM = 17;
const MAX_WALK_ZOOM = 18;
const MAX_WALK_DISTANCE_M = 3000;

/** Keeps fitted pins, which stand above their positions, clear of the map's buttons. */
const FIT_PADDING = { horizontal: 76, top: 116, bottom: 56 };
const MIN_FIT_SIZE = 48;

export function changeZoom(camera, zoomChange) {
  return { ...camera, zoom: clampValue(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM) };
}

export function centerCamera({ lat, lng }, zoom) {
  return { lat, lng, zoom };
}

function projectBounds(positions) {
  const northWest = { lat: -Infinity, lng: Infinity };
  const southEast = { lat: Infinity, lng: -Infinity };
  for (const { lat, lng } of positions) {
    northWest.lat = Math.max(northWest.lat, lat);
    northWest.lng = Math.min(northWest.lng, lng);
    southEast.lat = Math.min(southEast.lat, lat);
    southEast.lng = Math.max(southEast.lng, lng);
  }
  return { min: projectPosition(northWest), max: projectPosition(southEast) };
}

/** Returns the closest camera, up to `maxZoom`, that shows all of `positions` in `frame`. */
export function fitCamera(positions, frame, maxZoom = FIELD_ZOOM) {
  const { horizontal, top, bottom } = FIT_PADDING;
  const { min, max } = projectBounds(positions);
  const width = Math.max(frame.width - 2 * horizontal, MIN_FIT_SIZE);
  const height = Math.max(frame.height - top - bottom, MIN_FIT_SIZE);
  const fittingWorldSize = Math.min(width / (max.x - min.x), height / (max.y - min.y));
  const zoom = clampValue(getZoom(fittingWorldSize), MIN_ZOOM, maxZoom);
  const center = unprojectPoint({
    x: (min.x + max.x) / 2,
    y: (min.y + max.y - (top - bottom) / getWorldSize(zoom)) / 2,
  });
  return centerCamera(center, zoom);
}

/** Shows both `site` and the user if it is within walking distance, and otherwise `site` at `zoom`. */
export function fitWalkCamera({ site, userPosition, frame, zoom }) {
  const isUserNear = userPosition && getDistance(userPosition, site) <= MAX_WALK_DISTANCE_M;
  return isUserNear
    ? fitCamera([site, userPosition], frame, MAX_WALK_ZOOM)
    : fitCamera([site], frame, zoom);
}

/** Returns the longest round `distanceM` whose `width` in points is at most `maxWidth`. */
export function chooseScale(camera, maxWidth) {
  const metersPerPoint = getMetersPerPoint(camera);
  const maxDistanceM = maxWidth * metersPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * [5, 2, 1].find((factor) => factor * magnitude <= maxDistanceM);
  return { distanceM, width: distanceM / metersPerPoint };
}
