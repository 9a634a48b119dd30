import * as fc from 'fast-check';
import { calculateCourse } from '../locations';
import { chooseScale, fitCamera, fitWalkCamera } from '../mapCamera';
import { clusterSites } from '../mapClusters';
import { convertToCamera, convertToFramePoint, convertToViewport } from '../mapProjection';

const FRAME = { width: 390, height: 640 };
const CAMERA = { lat: 60, lng: 15, zoom: 16 };

test('draws 100 m north and 100 m east at the same distance from the centre', () => {
  const point = convertToFramePoint(
    { lat: 60.000898, lng: 15.001797 },
    convertToViewport(CAMERA, FRAME),
  );

  expect(point).toEqual({ x: expect.closeTo(278.7, 0), y: expect.closeTo(236.3, 0) });
});

test('converts a viewport back to its camera', () => {
  expect(convertToCamera(convertToViewport(CAMERA, FRAME), FRAME)).toEqual({
    lat: expect.closeTo(60, 8),
    lng: expect.closeTo(15, 8),
    zoom: 16,
  });
});

test('chooses a round distance for the scale bar', () => {
  expect(chooseScale(CAMERA, 96)).toEqual({ distanceM: 100, width: expect.closeTo(83.7, 1) });
});

test('fits a single position at the zoom of a field', () => {
  expect(fitCamera([{ lat: 60, lng: 15 }], FRAME).zoom).toBe(17);
});

test('stays on the site when the user is too far away to walk', () => {
  const walk = {
    site: { lat: 60, lng: 15 },
    userPosition: { lat: 59, lng: 15 },
    frame: FRAME,
    zoom: 16,
  };

  expect(fitWalkCamera(walk)).toEqual({
    lat: expect.closeTo(60, 2),
    lng: expect.closeTo(15, 2),
    zoom: 16,
  });
});

test('puts every site in exactly one cluster of a fitted map', () => {
  const siteArbitrary = fc.record({
    lat: fc.double({ min: 35, max: 70, noNaN: true }),
    lng: fc.double({ min: -10, max: 30, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(siteArbitrary, { minLength: 1 }), (sites) => {
      const clusters = clusterSites(sites, fitCamera(sites, FRAME), FRAME);
      expect(clusters.flatMap((cluster) => cluster.sites)).toHaveLength(sites.length);
    }),
    { seed: 1 },
  );
});

test('bounds the number of clusters for 3,600 sites on a tablet', () => {
  const frame = { width: 1000, height: 1200 };
  const sites = Array.from({ length: 3600 }, (_, index) => ({
    lat: 58 + Math.floor(index / 60) / 100,
    lng: 15 + (index % 60) / 50,
  }));

  expect(clusterSites(sites, fitCamera(sites, frame), frame).length).toBeLessThanOrEqual(24);
});

test('leaves out sites that are not in view', () => {
  expect(clusterSites([{ lat: 60.1, lng: 15 }], CAMERA, FRAME)).toEqual([]);
});

test('gives a cluster the worst verdict of its sites', () => {
  const sites = [null, 'good', 'watch'].map((verdict) => ({ lat: 60, lng: 15, verdict }));

  expect(clusterSites(sites, CAMERA, FRAME)).toMatchObject([{ verdict: 'watch' }]);
});

test.each([
  [{ lat: 60.001, lng: 14.9999 }, 'n'],
  [{ lat: 60.001, lng: 15.002 }, 'ne'],
  [{ lat: 59.999, lng: 15 }, 's'],
  [{ lat: 60, lng: 14.998 }, 'w'],
])('gives the compass point towards %j', (destination, expectedPoint) => {
  expect(calculateCourse({ lat: 60, lng: 15 }, destination).compassPoint).toBe(expectedPoint);
});
