import { listFieldHistories } from '../../../db/fieldHistories';
import { sortFields } from '../../../domain/fieldList';
import { renderFarmReport } from '../../../report/farmReport';
import { formatCsvHeader, formatCsvRows } from '../../../report/resultsCsv';
import { CONTENT_PROGRESS_FRACTION, printReport } from './printReport';
import { generateReportPath } from './reportFile';

// Small enough for the screen to respond between two batches.
const FIELDS_PER_BATCH = 10;

/** Reads the histories of `fields` in order, and awaits `handleBatch(histories)` for each batch. */
async function readHistoryBatches({ services, enterStep }, fields, handleBatch) {
  for (let offset = 0; offset < fields.length; offset += FIELDS_PER_BATCH) {
    const fraction = (CONTENT_PROGRESS_FRACTION * offset) / fields.length;
    enterStep({ name: 'fields', fraction, number: offset + 1, total: fields.length });
    const fieldIds = fields.slice(offset, offset + FIELDS_PER_BATCH).map((field) => field.id);
    await handleBatch(await services.database.read((sql) => listFieldHistories(sql, fieldIds)));
  }
}

/** `fields` are field summaries. `farmName` is null for a report of all fields. */
export async function createFarmPdf(job, { fields, farmName }) {
  const histories = [];
  const sortedFields = sortFields(fields, 'worstFirst');
  await readHistoryBatches(job, sortedFields, (batch) => histories.push(...batch));
  return printReport(job, renderFarmReport, { histories, farmName });
}

export async function createResultsCsv(job, { fields }) {
  const { services, translator } = job;
  const path = generateReportPath(job, 'csv');
  const writer = await services.files.openWriter(path);
  const writeText = (text) => writer.writeBytes(new TextEncoder().encode(text));
  try {
    await writeText(formatCsvHeader(translator));
    await readHistoryBatches(job, sortFields(fields, 'name'), (batch) =>
      writeText(formatCsvRows(batch, translator)),
    );
  } finally {
    await writer.close();
  }
  return { path, mimeType: 'text/csv' };
}
