import { createFakeLocation } from '../fakes/location';
import { createFakeMaps } from '../fakes/maps';
import { createFakeNetwork } from '../fakes/network';

/** `gps` holds the options of `createFakeLocation`. */
export function createTestMapServices({ gps, tileMode, isOffline } = {}) {
  return {
    location: createFakeLocation(gps),
    maps: createFakeMaps({ tileMode, openMapsApp: jest.fn(async () => {}) }),
    network: createFakeNetwork({ isOffline }),
  };
}
