import dayjs from 'dayjs';

const SEASONS = ['spring', 'summer', 'autumn', 'winter'];
const MONTHS_PER_SEASON = 3;
const FIRST_SPRING_MONTH_INDEX = 2;

export const TARGET_SEASON_PATTERN = new RegExp(`^\\d{4}-(${SEASONS.join('|')})$`);

export function getCurrentTimestamp() {
  return new Date().toISOString();
}

/** Returns the local calendar date of `instant`, or today's, as YYYY-MM-DD. */
export function getLocalDate(instant = new Date()) {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns local noon on `date`, which stays on that date in neighbouring time zones. */
export function getNoonTimestamp(date) {
  return dayjs(date).hour(12).toISOString();
}

/** Returns whether `date` (YYYY-MM-DD) exists in the calendar. */
export function isCalendarDate(date) {
  return getLocalDate(date) === date;
}

/** Counts seasons from year 0. A winter belongs to the year in which it begins. */
function getSeasonOrdinal(date) {
  const day = dayjs(date);
  const monthCount = day.year() * 12 + day.month() - FIRST_SPRING_MONTH_INDEX;
  return Math.floor(monthCount / MONTHS_PER_SEASON);
}

/** Returns the season of `date`. Spring is March to May. */
export function getSeason(date) {
  return SEASONS[getSeasonOrdinal(date) % SEASONS.length];
}

/** Returns `count` target seasons, such as '2027-spring', starting with the one `date` is in. */
export function listTargetSeasons(date, count) {
  return Array.from({ length: count }, (_, offset) => {
    const ordinal = getSeasonOrdinal(date) + offset;
    return `${Math.floor(ordinal / SEASONS.length)}-${SEASONS[ordinal % SEASONS.length]}`;
  });
}

function getTargetSeasonOrdinal(targetSeason) {
  if (targetSeason === null) return Number.MAX_SAFE_INTEGER;
  const [year, season] = targetSeason.split('-');
  return Number(year) * SEASONS.length + SEASONS.indexOf(season);
}

/** Orders target seasons by time, with null last. */
export function compareTargetSeasons(first, second) {
  return getTargetSeasonOrdinal(first) - getTargetSeasonOrdinal(second);
}
