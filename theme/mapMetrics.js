export const CAMERA_ANIMATION_MS = 220;

export const mapSizes = {
  pin: 32,
  selectedPin: 42,
  markerOutline: 2,
  userDot: 18,
  legendIcon: 12,
  // A power of two, so that the lines keep their positions on the ground between zoom levels.
  gridCell: 64,
  maxScaleBar: 96,
  staticMap: 128,
};

export const MARKER_SHADOW = '0px 2px 5px rgba(21, 13, 8, 0.3)';
