// Metro imports an SVG file as a component, so the report has its own markup.

/** The same drawing as assets/illustrations/logo.svg. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">
  <path fill="#b57f4a" d="M6 16h20v4q0 9-10 12Q6 29 6 20z"/>
  <path fill="#ddb27a" d="M6 15h20v5q0 2.7-.9 4.86Q20 25.3 16 24q-4.2-1.3-9.4 0Q6 22.2 6 20z"/>
  <path fill="#fbefd9" d="M6 12h20v5.15Q20 16.7 16 18q-4.1 1.37-10 .42z"/>
  <path stroke="#7fb54b" stroke-linecap="round" stroke-width=".96" d="M16 12.4V6"/>
  <path fill="#7fb54b" d="M16 7.6c-.8-4-4-5.2-6.8-4.8C9.6 6 12.4 8 16 7.6"/>
  <path fill="#a3cf62" d="M16 6.4c.8-4.8 4.4-6.4 7.6-6-.4 4-3.6 6.4-7.6 6"/>
</svg>`;

export const SOIL_LAYERS_SVG = `<svg viewBox="0 18 358 48" preserveAspectRatio="none">
  <path fill="#8a5a36" d="M0 24q80-10 170 2t188 0v40H0Z"/>
  <path fill="#b57f4a" d="M0 40q90 8 180-1t178 3v24H0Z"/>
  <path fill="#ddb27a" d="M0 56q100-8 200 0t158-3v13H0Z"/>
</svg>`;

const DISC = 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20z';
const RING = `${DISC}M12 4a8 8 0 1 0 0 16a8 8 0 1 0 0-16z`;

/** Even-odd paths in a 24 × 24 box. Their outlines differ, so they need no colour. */
export const ICON_PATHS = {
  good: `${DISC}M10 17l9-9-2-2-7 7-3-3-2 2z`,
  watch:
    'M0 12q12-16 24 0q-12 16-24 0zM12 7a5 5 0 1 0 0 10a5 5 0 1 0 0-10zM12 9a3 3 0 1 0 0 6a3 3 0 1 0 0-6z',
  problem: 'M12 1l12 21H0zM10.7 8v7h2.6V8zM10.7 17v2.6h2.6V17z',
  neutral: `${RING}M7 11h10v2H7z`,
  unknown:
    'M6 8a6 6 0 0 1 12 0c0 5-4.5 4.5-4.5 8h-3c0-5 4.5-5 4.5-8a3 3 0 0 0-6 0zM10.5 19h3v3h-3z',
  up: 'M12 3l8 9h-6v9h-4v-9H4z',
  down: 'M12 21l8-9h-6V3h-4v9H4z',
  none: 'M4 7h16v3H4zM4 14h16v3H4z',
  open: 'M3 3h18v18H3zM5 5v14h14V5z',
  done: 'M3 3h18v18H3zM10 17l9-9-2-2-7 7-3-3-2 2z',
};
