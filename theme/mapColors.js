/** By tone. Android keeps only the hue of a pin and turns grey into red, so neutral is blue. */
export const PIN_COLORS = {
  good: { fill: '#2E7D3A', content: '#FFFFFF' },
  watch: { fill: '#E9AE1F', content: '#22160F' },
  problem: { fill: '#B3261E', content: '#FFFFFF' },
  neutral: { fill: '#3F6FA8', content: '#FFFFFF' },
  new: { fill: '#4A2B1A', content: '#FFFFFF' },
};

export const MARKER_COLORS = {
  outline: '#FFFFFF',
  user: '#0E4C7A',
  userAccuracy: 'rgba(63, 131, 190, 0.25)',
};

const LIGHT_GROUND = { fill: '#E2E1DE', gridLine: '#D0CEC9' };
const DARK_GROUND = { fill: '#302E2C', gridLine: '#42403D' };

/** Returns the colours of the grey map for a Paper theme. */
export function getGroundColors({ dark }) {
  return dark ? DARK_GROUND : LIGHT_GROUND;
}
