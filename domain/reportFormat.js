import { convertToFileNamePart } from './fileNames';

/** A4 paper, in points. */
export const REPORT_PAGE = { widthPt: 595, heightPt: 842, marginPt: 36 };

/** About 220 dpi at the size at which a photo is printed. */
export const REPORT_PHOTO_FORMAT = { maxSidePx: 1000, quality: 0.7 };

/** The phone's web view holds every photo of a report in memory while it prints. */
export const MAX_REPORT_SESSION_COUNT = 30;

/** Returns the title of a report, which is also its mail subject: "Soil report – Norrgärdet". */
export function formatReportTitle(kind, name) {
  return `${kind} – ${name}`;
}

/** Returns a name such as Soil-report-Norrgärdet-2027-05-15.pdf. */
export function buildReportFileName({ title, date, extension }) {
  return `${convertToFileNamePart(title)}-${date}.${extension}`;
}
