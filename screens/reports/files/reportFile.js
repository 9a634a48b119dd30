// Every function that creates a file takes a `job`: `{ services, translator, title, enterStep }`.
// `enterStep({ name, fraction, ... })` shows progress, and throws once the job has been cancelled.
import { getLocalDate } from '../../../domain/dates';
import { buildReportFileName } from '../../../domain/reportFormat';
import { TEMPORARY_DIRECTORY } from '../../../domain/storagePaths';

/** Each report has its own directory: another app may still be reading one with the same name. */
export function generateReportPath({ services, title }, extension) {
  const fileName = buildReportFileName({ title, date: getLocalDate(), extension });
  return `${TEMPORARY_DIRECTORY}/${services.generateUuid()}/${fileName}`;
}
