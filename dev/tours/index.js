import { FAULT_TOURS } from './faults';
import { FIELD_TOURS } from './fields';
import { MEASURE_TOURS } from './measures';
import { SUBTEST_TOURS } from './subtests';

/**
 * Routes through the preview that together reach every screen and state, for the screenshots and
 * the accessibility test. Each is `{ name, query?, visitStates }`; see `runTour`.
 */
export const TOURS = [FAULT_TOURS, FIELD_TOURS, MEASURE_TOURS, SUBTEST_TOURS].flat();
