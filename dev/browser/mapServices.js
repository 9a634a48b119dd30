import { createFakeLocation } from '../fakes/location';

export function createPreviewMapServices(options) {
  return { location: createFakeLocation({ mode: options.location }) };
}
