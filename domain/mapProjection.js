// Web Mercator, as Google's map uses it, so that both maps show the same area for one camera.
//
// A camera is `{ lat, lng, zoom }` at the centre of a frame of `{ width, height }` points.
// A viewport is `{ left, top, worldSize }`: the frame's offset on a world that is worldSize wide.
import { clampValue } from './math';

const TILE_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_017;
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getLatitudeRadians({ lat }) {
  return clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
}

export function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

export function getZoom(worldSize) {
  return Math.log2(worldSize / TILE_SIZE);
}

/** Returns `{ x, y }`, each 0–1, from the north-west corner of the world. */
export function projectPosition(position) {
  return {
    x: position.lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(getLatitudeRadians(position))) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }) {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return {
    lat: clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lng: (clampValue(x, 0, 1) - 0.5) * 360,
  };
}

export function convertToViewport(camera, frame) {
  const worldSize = getWorldSize(camera.zoom);
  const { x, y } = projectPosition(camera);
  return {
    left: x * worldSize - frame.width / 2,
    top: y * worldSize - frame.height / 2,
    worldSize,
  };
}

export function convertToFramePoint(position, { left, top, worldSize }) {
  const { x, y } = projectPosition(position);
  return { x: x * worldSize - left, y: y * worldSize - top };
}

export function convertToPosition({ x, y }, { left, top, worldSize }) {
  return unprojectPoint({ x: (x + left) / worldSize, y: (y + top) / worldSize });
}

export function convertToCamera(viewport, frame) {
  const center = convertToPosition({ x: frame.width / 2, y: frame.height / 2 }, viewport);
  return { ...center, zoom: getZoom(viewport.worldSize) };
}

export function getMetersPerPoint(camera) {
  return (EQUATOR_LENGTH_M * Math.cos(getLatitudeRadians(camera))) / getWorldSize(camera.zoom);
}
