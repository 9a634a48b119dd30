import { NUMBER_LIMITS } from './limits';

const AXES = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' };
const IGNORED_TEXT = /WGS ?84|[()[\]:=\u200B-\u200F\u202A-\u202E]/g;
const LATITUDE_LABEL = /LAT(ITUDE?)?\.?/;
const LONGITUDE_LABEL = /(LONGITUDE?|LONG?|LNG)\.?/;

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const HEMISPHERE = '([NSEW])?';
/** One coordinate: degrees with optional minutes and seconds, and a letter before or after. */
const COORDINATE = new RegExp(
  `^${HEMISPHERE} ?([+-])?${NUMBER}(?:°|(?:° ?| )${NUMBER}(?:'|(?:' ?| )${NUMBER}"?)?)? ?${HEMISPHERE}$`,
);
const SEPARATOR = / ?[,;/] ?| /g;
/** A northing in SWEREF 99, RT 90 or UTM has seven digits. */
const GRID_NUMBER = /(^|[^\d.,])\d( ?\d{3}){2}/;

const LINK = /https?:\/\/|geo:/i;
const LINK_NUMBER = String.raw`(-?\d+\.\d+)`;
const LINK_PAIR = String.raw`${LINK_NUMBER}(?:,|%2C)(?:\+|%20)?${LINK_NUMBER}`;
/** A link's marked place comes before its "@", which is only the centre of the view. */
const LINK_PATTERNS = [
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `(?:[?&](?:q|query|ll|coordinate|daddr|destination)=|/place/|/search/)${LINK_PAIR}`,
  `(?:geo:|@)${LINK_PAIR}`,
].map((source) => new RegExp(source, 'i'));

/** Turns "lat" and "long" into hemisphere letters, unless `text` has such letters already. */
function replaceAxisLabels(text) {
  const unlabelledText = text.replace(LATITUDE_LABEL, '').replace(LONGITUDE_LABEL, '');
  if (/[A-ZÖ]/.test(unlabelledText)) return unlabelledText;
  return text.replace(LATITUDE_LABEL, 'N').replace(LONGITUDE_LABEL, 'E');
}

/** Reduces the many spellings of symbols and hemispheres to one each. O, Ö and V are Swedish. */
function normalizeText(text) {
  return replaceAxisLabels(text.normalize('NFC').toUpperCase().replace(IGNORED_TEXT, ' '))
    .replace(/[OÖ]/g, 'E')
    .replace(/V/g, 'W')
    .replace(/[NSEW]/g, ' $& ')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?[°º˚]/g, '°')
    .replace(/ ?['′’‘´`]/g, "'")
    .replace(/ ?(''|["″”“])/g, '"')
    .replace(/[.,;] ?$/, '')
    .trim();
}

/** Returns `{ degrees, axis }`, or null. `axis` is undefined without a hemisphere letter. */
function parseCoordinate(text) {
  const match = COORDINATE.exec(text);
  if (!match) return null;
  const [, prefix, sign, degreeText, minuteText, secondText, suffix] = match;
  const partTexts = [degreeText, minuteText, secondText].filter(Boolean);
  const [degrees, minutes = 0, seconds = 0] = partTexts.map((part) =>
    Number(part.replace(',', '.')),
  );

  const hasEarlyFraction = partTexts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasEarlyFraction || minutes >= 60 || seconds > 60 || (prefix && suffix)) return null;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || /[SW]/.test(text);
  return { degrees: isNegative ? -magnitude : magnitude, axis: AXES[prefix ?? suffix] };
}

/** Latitude comes first unless the hemisphere letters say otherwise. */
function combineCoordinates(first, second) {
  if (!first || !second || (first.axis && first.axis === second.axis)) return null;
  const isLongitudeFirst = first.axis === 'lng' || second.axis === 'lat';
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  return { lat: latitude.degrees, lng: longitude.degrees };
}

/** A comma is a decimal sign or a separator, so every way to split `text` in two is tried. */
function listInterpretations(text) {
  return [...text.matchAll(SEPARATOR)]
    .map(({ 0: separator, index }) =>
      combineCoordinates(
        parseCoordinate(text.slice(0, index)),
        parseCoordinate(text.slice(index + separator.length)),
      ),
    )
    .filter(Boolean);
}

function checkRange({ lat, lng }) {
  const isInRange =
    Math.abs(lat) <= NUMBER_LIMITS.lat.max && Math.abs(lng) <= NUMBER_LIMITS.lng.max;
  return isInRange ? { value: { lat, lng } } : { errorCode: 'outOfRange' };
}

function parseLink(text) {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return { errorCode: 'linkWithoutCoordinates' };
  return checkRange({ lat: Number(match[1]), lng: Number(match[2]) });
}

/**
 * Parses a typed or pasted WGS 84 latitude and longitude, or a map link that contains them.
 * @returns {{ value: { lat: number, lng: number } } | { errorCode: string }}
 */
export function parseCoordinates(typedText) {
  if (LINK.test(typedText)) return parseLink(typedText);
  const text = normalizeText(typedText);
  if (text === '' || parseCoordinate(text)) return { errorCode: 'incomplete' };

  const positions = listInterpretations(text);
  if (positions.length === 1) return checkRange(positions[0]);
  if (positions.length > 1) return { errorCode: 'ambiguous' };
  return { errorCode: GRID_NUMBER.test(text) ? 'gridCoordinates' : 'unreadable' };
}
