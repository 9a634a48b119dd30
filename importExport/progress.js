import { TransferError } from './errors';

const YIELD_INTERVAL_MS = 50;

/**
 * Returns `reportProgress(fraction)`, which a long task awaits between its steps. It rejects once
 * `signal` is aborted. At most once per `YIELD_INTERVAL_MS` it calls `onProgress` and yields to the
 * event loop, so that the screen renders and receives taps.
 */
export function createProgressReporter({ signal, onProgress } = {}) {
  let lastYieldTimeMs = performance.now();

  return async function reportProgress(fraction) {
    if (performance.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve));
      lastYieldTimeMs = performance.now();
    }
    if (signal?.aborted) throw new TransferError('cancelled', `fraction=${fraction}`);
  };
}

/** Returns a reporter for the part of a task that spans the fractions `start` to `end`. */
export function scaleProgress(reportProgress, start, end) {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Awaits `processBatch` for each `batchSize` of `items`, and reports the progress after each. */
export async function processInBatches(items, { batchSize, reportProgress }, processBatch) {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    const batch = items.slice(offset, offset + batchSize);
    await processBatch(batch);
    await reportProgress((offset + batch.length) / items.length);
  }
}
