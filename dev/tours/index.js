import { FAULT_TOURS } from './faults';
import { FIELD_TOURS } from './fields';
import { MAP_TOURS } from './map';
import { MEASURE_TOURS } from './measures';
import { REPORT_TOURS } from './reports';
import { SUBTEST_TOURS } from './subtests';
import { TRANSFER_TOURS } from './transfer';

/**
 * Routes through the preview that together reach every screen and state, for the screenshots and
 * the accessibility test. Each is `{ name, query?, visitStates }`; see `runTour`.
 */
export const TOURS = [
  FAULT_TOURS,
  FIELD_TOURS,
  MAP_TOURS,
  MEASURE_TOURS,
  REPORT_TOURS,
  SUBTEST_TOURS,
  TRANSFER_TOURS,
].flat();
