// A position is `{ lat, lng, accuracyM? }`. A location is the four columns that store one on a session.
import { getDistance, getGreatCircleBearing } from 'geolib';

/** Six decimals are about 0.1 m. */
const COORDINATE_DIGIT_COUNT = 6;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
/** Closer than this, GPS noise decides the direction. */
const ARRIVAL_RADIUS_M = 4;

export const NO_LOCATION = {
  lat: null,
  lng: null,
  locationAccuracyM: null,
  locationSource: 'none',
};

export function createGpsLocation({ lat, lng, accuracyM }) {
  return { lat, lng, locationAccuracyM: accuracyM, locationSource: 'gps' };
}

export function createManualLocation(position) {
  const [lat, lng] = [position.lat, position.lng].map((degrees) =>
    Number(degrees.toFixed(COORDINATE_DIGIT_COUNT)),
  );
  return { lat, lng, locationAccuracyM: null, locationSource: 'manual' };
}

export function getLocation({ lat, lng, locationAccuracyM, locationSource }) {
  return { lat, lng, locationAccuracyM, locationSource };
}

/** Returns the straight line between two positions. `bearingDegrees` is clockwise from north. */
export function calculateCourse(origin, destination) {
  const distanceM = getDistance(origin, destination);
  const bearingDegrees = getGreatCircleBearing(origin, destination);
  const index = Math.round((bearingDegrees / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return {
    distanceM,
    bearingDegrees,
    compassPoint: COMPASS_POINTS[index],
    hasArrived: distanceM <= ARRIVAL_RADIUS_M,
  };
}
