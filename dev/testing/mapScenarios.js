// The set-up that the tests of the map, the pin picker and the session editor share.
import { listSessions } from '../../db/sessions';
import { createTestMapServices } from './mapServices';
import { renderApp, waitUntilSettled } from './renderApp';

const FIELD = { id: 'north', name: 'North field' };

/** About 140 m north-east of the fake GPS's default position. */
export const OAK = { siteName: 'By the oak', lat: 58.4372, lng: 15.5214 };
export const OAK_SESSION = { ...OAK, date: '2026-10-09', general: '1100211100' };

/** Starts the app with `sessions` on "North field". See `createTestMapServices` for the options. */
async function renderFarm({
  sessions = [OAK_SESSION],
  gps,
  tileMode,
  isOffline,
  ...overrides
} = {}) {
  const app = await renderApp({
    fields: [{ field: FIELD, sessions }],
    ...createTestMapServices({ gps, tileMode, isOffline }),
    ...overrides,
  });
  async function readNewestSession() {
    const [session] = await app.services.database.read((sql) => listSessions(sql, FIELD.id));
    return session;
  }
  return { ...app, readNewestSession };
}

export async function openMap(options) {
  const app = await renderFarm(options);
  await app.user.pressTab('Map');
  // The map mounts once its area has been measured.
  await waitUntilSettled();
  return app;
}

export async function openNewSession(options) {
  const app = await renderFarm(options);
  await app.user.pressButton(/North field/);
  await app.user.pressButton(/New test session/);
  return app;
}

export async function openOakResult(options) {
  const app = await renderFarm(options);
  await app.user.pressButton(/North field/);
  await app.user.pressButton('9 Oct 2026');
  return app;
}
