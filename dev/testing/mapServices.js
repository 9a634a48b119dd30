import { createFakeLocation } from '../fakes/location';

export function createTestMapServices() {
  return { location: createFakeLocation() };
}
