/** The inclusive range of every number that a user can enter, for forms and imports alike. */
export const NUMBER_LIMITS = {
  areaHa: { min: 0.01, max: 10_000, unit: 'ha' },
  depthCm: { min: 0, max: 200, unit: 'cm' },
  ringDiameterCm: { min: 5, max: 50, unit: 'cm' },
  volumeMl: { min: 50, max: 5000, unit: 'ml' },
  seconds: { min: 1, max: 86_400, unit: 's' },
  earthwormCount: { min: 0, max: 999 },
  spadeTreadCount: { min: 0, max: 99 },
  lat: { min: -90, max: 90 },
  lng: { min: -180, max: 180 },
};

export const MAX_NAME_LENGTH = 60;
export const MAX_CUSTOM_ACTION_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_LINE_COUNT = 20;
export const MAX_LINE_POINT_COUNT = 2000;
export const MAX_LEVEL_COUNT = 50;
