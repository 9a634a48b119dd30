import { COMPACTION_MEASURES } from './compaction';
import { CROP_ROTATION_MEASURES } from './cropRotation';
import { DRAINAGE_MEASURES } from './drainage';
import { ORGANIC_MATTER_MEASURES } from './organicMatter';
import { TILLAGE_MEASURES } from './tillage';

export const MEASURE_GROUPS = [
  {
    key: 'compaction',
    title: { sv: 'Markpackning', en: 'Compaction' },
    description: {
      sv: 'Undvik nya körskador och laga de gamla.',
      en: 'Prevent new traffic damage and repair the old.',
    },
  },
  {
    key: 'drainage',
    title: { sv: 'Dränering', en: 'Drainage' },
    description: {
      sv: 'Få undan vattnet först. Allt annat bygger på det.',
      en: 'Get the water away first. Everything else depends on it.',
    },
  },
  {
    key: 'organicMatter',
    title: { sv: 'Mull och markliv', en: 'Organic matter' },
    description: {
      sv: 'Mata jorden, så håller aggregaten ihop.',
      en: 'Feed the soil so that its crumbs hold together.',
    },
  },
  {
    key: 'tillage',
    title: { sv: 'Jordbearbetning', en: 'Tillage' },
    description: {
      sv: 'Bruka lagom mycket vid rätt tid, och gör leran lättare att bruka.',
      en: 'Till just enough at the right time, and make clay easier to work.',
    },
  },
  {
    key: 'cropRotation',
    title: { sv: 'Växtföljd', en: 'Crop rotation' },
    description: {
      sv: 'Låt rötterna bygga strukturen åt dig.',
      en: 'Let roots build the structure for you.',
    },
  },
];

/** The catalogue in display order. Action items and export files store `key`: never rename one. */
export const MEASURES = [
  ...COMPACTION_MEASURES,
  ...DRAINAGE_MEASURES,
  ...ORGANIC_MATTER_MEASURES,
  ...TILLAGE_MEASURES,
  ...CROP_ROTATION_MEASURES,
];

const MEASURES_BY_KEY = new Map(MEASURES.map((measure) => [measure.key, measure]));

/** Returns undefined for an unknown key, which an imported action item may hold. */
export function findMeasure(key) {
  return MEASURES_BY_KEY.get(key);
}
