export const GPS_TIMEOUT_MS = 20_000;

/** Resolves to `{ status: 'found', position }`, or to a `status` that says why there is none. */
export async function requestGpsFix({ location, logError }) {
  let timeoutId;
  try {
    const access = await location.requestAccess();
    if (access !== 'granted') return { status: access };
    const timeout = new Promise((resolve) => {
      timeoutId = setTimeout(() => resolve(null), GPS_TIMEOUT_MS);
    });
    const position = await Promise.race([location.getCurrentPosition(), timeout]);
    return position ? { status: 'found', position } : { status: 'timeout' };
  } catch (error) {
    logError(error);
    return { status: 'failed' };
  } finally {
    clearTimeout(timeoutId);
  }
}
