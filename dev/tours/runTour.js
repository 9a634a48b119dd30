import { createTranslator } from '../../i18n/translator';
import { createDriver } from '../createDriver';
import { createFlows } from '../createFlows';

const ANIMATION_DURATION_MS = 400;

/**
 * Walks through one of `TOURS` and awaits `onState(name)` at each state that it records. `demo`
 * and `fontScale` are passed to the preview.
 */
export async function runTour(tour, { page, locale, onState, demo = '', fontScale }) {
  const language = locale.slice(0, 2);
  const driver = createDriver(page);
  const query = new URLSearchParams(tour.query);
  if (query.has('demo')) query.set('demo', demo);
  if (fontScale) query.set('fontScale', fontScale);

  let stateCount = 0;
  async function recordState(name) {
    stateCount += 1;
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await onState(`${String(stateCount).padStart(2, '0')}-${name}`);
  }

  await driver.openApp(query.toString());
  await tour.visitStates({
    ...driver,
    ...createTranslator(language),
    flows: createFlows(driver, language),
    recordState,
    setDatabaseFault: (mode) => page.evaluate((value) => (window.databaseFault.mode = value), mode),
  });
}
