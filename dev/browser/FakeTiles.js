import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

const CELL_COUNT = 8;
const CELL_SIZE = 64;
/** The picture is about 2.5 km wide in Sweden. */
const PICTURES_PER_WORLD = 2 ** 13;
const MIN_PICTURE_SIZE = 256;

const PALETTES = {
  satellite: {
    fields: ['#8FA663', '#C9BB82', '#7A9859', '#A9B574', '#B39C72', '#D3C795', '#64844F'],
    boundary: '#5C7448',
    road: '#EDE6D3',
    water: '#6B98AE',
  },
  standard: {
    fields: ['#EEF1E2', '#F5F2E6', '#E3EDD5', '#EEF1E2', '#F5F2E6', '#E9EFDB', '#CDE4C2'],
    boundary: '#D9DFC9',
    road: '#FFFFFF',
    water: '#A9D3EC',
  },
};

/** Returns a grid corner with an irregular offset that repeats at the picture's edges. */
function getCorner(column, row) {
  const seed = ((column + CELL_COUNT) % CELL_COUNT) * 7 + ((row + CELL_COUNT) % CELL_COUNT) * 17;
  return [
    column * CELL_SIZE + 14 * Math.sin(seed * 2.3),
    row * CELL_SIZE + 14 * Math.cos(seed * 3.7),
  ];
}

function drawField(column, row, { fields }) {
  const corners = [
    getCorner(column, row),
    getCorner(column + 1, row),
    getCorner(column + 1, row + 1),
    getCorner(column, row + 1),
  ];
  const index = ((column + CELL_COUNT) % CELL_COUNT) ** 2 + ((row + CELL_COUNT) % CELL_COUNT) * 3;
  return `<polygon points="${corners.join(' ')}" fill="${fields[index % fields.length]}"/>`;
}

function drawFarmland(palette) {
  const indexes = Array.from({ length: CELL_COUNT + 2 }, (_, index) => index - 1);
  const fields = indexes.flatMap((row) => indexes.map((column) => drawField(column, row, palette)));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512" fill="none">
    <g stroke="${palette.boundary}" stroke-width="0.6">${fields.join('')}</g>
    <path d="M120 0C120 70 190 90 170 170S70 270 95 360 120 450 120 512" stroke="${palette.water}" stroke-width="4"/>
    <path d="M0 300C120 300 200 230 300 250S440 300 512 300M380 0C380 120 330 170 345 262S380 420 380 512" stroke="${palette.road}" stroke-width="2"/>
  </svg>`;
}

/** Invented farmland that repeats across the world, in place of Google's tiles. */
export function FakeTiles({ mapType, viewport }) {
  const [element, setElement] = useState(null);
  const [picture] = useState(() => encodeURIComponent(drawFarmland(PALETTES[mapType])));

  useAnimatedReaction(
    () => viewport.get(),
    ({ left, top, worldSize }) => {
      const size = Math.max(worldSize / PICTURES_PER_WORLD, MIN_PICTURE_SIZE);
      element?.style.setProperty('background-size', `${size}px ${size}px`);
      element?.style.setProperty('background-position', `${-left % size}px ${-top % size}px`);
    },
  );

  const backgroundImage = `url("data:image/svg+xml,${picture}")`;
  return <div ref={setElement} style={{ position: 'absolute', inset: 0, backgroundImage }} />;
}
