import { Mutex } from 'async-mutex';
import { getLocalDate } from '../../../domain/dates';
import { FONT_ASSETS } from '../../../theme/fonts';
import { generateReportPath } from './reportFile';

const PRINT_TIMEOUT_MS = 90_000;

/** The part of the progress bar that is filled when the content is complete. */
export const CONTENT_PROGRESS_FRACTION = 0.8;

// A cancelled job keeps printing, and two web views full of photos could exhaust the memory.
const printMutex = new Mutex();

export class PrintTimeoutError extends Error {
  name = 'PrintTimeoutError';
}

function readFonts({ assets }) {
  return Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, assetModule]) => ({
      family,
      base64: await assets.readBase64(assetModule),
    })),
  );
}

/** A PDF that arrives after the timeout is still moved to `path`, so the next start deletes it. */
function printWithTimeout({ printer, files }, html, path) {
  let timeoutId;
  const timeoutPromise = new Promise((_, reject) => {
    const message = `printToPdf did not settle within PRINT_TIMEOUT_MS=${PRINT_TIMEOUT_MS}`;
    timeoutId = setTimeout(() => reject(new PrintTimeoutError(message)), PRINT_TIMEOUT_MS);
  });
  const printPromise = printer.printToPdf(html).then((uri) => files.moveFromUri(uri, path));
  return Promise.race([printPromise, timeoutPromise]).finally(() => clearTimeout(timeoutId));
}

/** Prints the HTML from `renderReport(content, context)`, and returns `{ path, mimeType }`. */
export async function printReport(job, renderReport, content) {
  const { services, translator, enterStep } = job;
  enterStep({ name: 'printing', fraction: CONTENT_PROGRESS_FRACTION });
  const html = renderReport(content, {
    translator,
    date: getLocalDate(),
    fonts: await readFonts(services),
    needsCssMargins: services.printer.needsCssMargins,
  });
  const path = generateReportPath(job, 'pdf');
  await printMutex.runExclusive(() => printWithTimeout(services, html, path));
  return { path, mimeType: 'application/pdf' };
}
