import { MAX_LEVEL_COUNT, MAX_LINE_COUNT } from '../../domain/limits';
import { joinDetails } from '../../i18n/formatters';
import { formatRecordCounts } from '../../i18n/transferFormatters';

/** The label of each property that a user knows. Ids and other internal values have none. */
const PROPERTY_LABEL_KEYS = {
  name: 'fields.name',
  areaHa: 'fields.area',
  crop: 'fields.crop',
  farmName: 'fields.farm',
  soilType: 'fields.soilType',
  notes: 'common.notes',
  note: 'common.notes',
  date: 'sessions.date',
  siteName: 'sessions.siteName',
  soilMoisture: 'sessions.soilMoisture',
  selectedSubtests: 'sessions.subtests',
  depthCm: 'infiltration.inputs.depthCm',
  ringDiameterCm: 'infiltration.inputs.ringDiameterCm',
  volumeMl: 'infiltration.inputs.volumeMl',
  seconds: 'infiltration.inputs.seconds',
  remainingWaterMm: 'infiltration.inputs.remainingWaterMm',
  targetSeason: 'actions.targetSeason',
  lat: 'transfer.properties.location',
  lng: 'transfer.properties.location',
  locationSource: 'transfer.properties.location',
  locationAccuracyM: 'transfer.properties.location',
  earthwormCount: 'transfer.properties.earthwormCount',
  spadeTreadCount: 'transfer.properties.spadeTreadCount',
  questionKey: 'transfer.properties.question',
  value: 'transfer.properties.answer',
  isUnknown: 'transfer.properties.answer',
  points: 'transfer.properties.points',
  customText: 'transfer.properties.text',
  width: 'transfer.properties.size',
  height: 'transfer.properties.size',
  createdAt: 'transfer.properties.timestamp',
  updatedAt: 'transfer.properties.timestamp',
  doneAt: 'transfer.properties.timestamp',
};

const joinLines = (...lines) => lines.filter(Boolean).join('\n');

function describeInvalidRecord({ rule, section, property, location = {} }, { t, formatDate }) {
  const labelKey = PROPERTY_LABEL_KEYS[property];
  const cause = labelKey
    ? t('transfer.invalidProperty', { label: t(labelKey) })
    : t(`transfer.rules.${rule}`, { lineCount: MAX_LINE_COUNT, levelCount: MAX_LEVEL_COUNT });
  const path = joinDetails(
    location.fieldName,
    location.date && formatDate(location.date),
    t(`transfer.sections.${section}`),
  );
  return joinLines(cause, t('transfer.errorLocation', { path }));
}

/** Names the cause of a `TransferError` and, for an invalid record, where it is. */
export function describeImportError(error, translator) {
  const { t } = translator;
  const cause =
    error.code === 'invalid'
      ? describeInvalidRecord(error, translator)
      : t(`transfer.importErrors.${error.code}`);
  return joinLines(cause, t('transfer.nothingChanged'));
}

export function describeImportResult({ preview, shouldUseNewer }, translator) {
  const { t } = translator;
  const added = formatRecordCounts(preview.counts.new, translator);
  const updated = shouldUseNewer && formatRecordCounts(preview.counts.newer, translator);
  return joinLines(
    added && t('transfer.added', { records: added }),
    updated && t('transfer.updated', { records: updated }),
  );
}
