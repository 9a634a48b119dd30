import dayjs from 'dayjs';
import { joinDetails } from './formatters';

const SIZE_UNITS = [
  { symbol: 'GB', byteCount: 1e9 },
  { symbol: 'MB', byteCount: 1e6 },
  { symbol: 'kB', byteCount: 1e3 },
];

/** Formats a size with two significant digits: 470 MB. */
export function formatFileSize(byteCount, { formatNumber }) {
  const roundedCount = Number(byteCount.toPrecision(2));
  const unit = SIZE_UNITS.find((other) => roundedCount >= other.byteCount) ?? SIZE_UNITS.at(-1);
  return `${formatNumber(roundedCount / unit.byteCount, 1)} ${unit.symbol}`;
}

/** Formats `{ fields: 1, sessions: 2, photos: 0 }` as "1 field · 2 tests". */
export function formatRecordCounts(counts, { t }) {
  return joinDetails(
    ...Object.entries(counts).map(
      ([kind, count]) => count > 0 && t(`transfer.counts.${kind}`, { count }),
    ),
  );
}

/** Formats an instant in local time: 9 Oct 2026 13:00. */
export function formatTimestamp(timestamp, { formatDate }) {
  return `${formatDate(timestamp)} ${dayjs(timestamp).format('HH:mm')}`;
}
