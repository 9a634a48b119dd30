// Each column is `[header, getValue]`. `getValue` receives the record of its group and returns a
// number, a text or nothing.
import { GENERAL_QUESTIONS } from '../content/generalQuestions';
import {
  averageLevelsByDepth,
  classifyInfiltrationRate,
  findSlowestDepth,
} from '../domain/infiltration';
import { findWorstLayer } from '../domain/layers';
import { joinDetails } from '../i18n/formatters';

function listFieldColumns({ t }) {
  return [
    [t('fields.farm'), (field) => field.farmName],
    [t('reports.field'), (field) => field.name],
    [t('reports.csv.area'), (field) => field.areaHa],
    [t('fields.soilType'), ({ soilType }) => soilType && t(`fields.soilTypes.${soilType}`)],
  ];
}

function listSessionColumns({ t }) {
  const describeMoisture = ({ soilMoisture }) =>
    soilMoisture && t(`sessions.soilMoistures.${soilMoisture}`);
  return [
    [t('sessions.date'), (session) => session.date],
    [t('sessions.siteName'), (session) => session.siteName],
    [t('reports.csv.latitude'), (session) => session.lat],
    [t('reports.csv.longitude'), (session) => session.lng],
    [t('fields.crop'), (session) => session.crop],
    [t('sessions.soilMoisture'), describeMoisture],
  ];
}

function listGeneralColumns({ t, localizeText }) {
  const unknownText = t('results.dontKnow');
  return [
    [t('results.problemSigns'), (general) => general.totalScore],
    [t('reports.csv.verdict'), (general) => t(`results.verdicts.${general.verdict}`)],
    [t('reports.csv.unknownCount'), (general) => general.unknownCount],
    ...GENERAL_QUESTIONS.map(({ key, label }) => [
      localizeText(label),
      ({ answers }) => (answers[key].isUnknown ? unknownText : answers[key].value),
    ]),
  ];
}

function listStructureColumns({ t, formatLayerRange }) {
  const describeLayer = (layer) => `${formatLayerRange(layer)}: ${layer.score}`;
  return [
    [t('results.topsoilScore'), (structure) => structure.topsoilScore],
    [t('results.worstLayer'), ({ layers }) => findWorstLayer(layers).score],
    [t('reports.csv.layers'), ({ layers }) => joinDetails(...layers.map(describeLayer))],
  ];
}

function listInfiltrationColumns({ t, formatLevelDepth, formatRate }) {
  const getSurfaceRate = ({ levels }) =>
    averageLevelsByDepth(levels).find((level) => level.depthCm === 0)?.rateMmPerH;
  const getSlowestRate = ({ levels }) => findSlowestDepth(levels).rateMmPerH;
  const describeClass = (infiltration) =>
    t(`results.rateClasses.${classifyInfiltrationRate(getSlowestRate(infiltration))}`);
  const describeLevel = (level) =>
    `${formatLevelDepth(level.depthCm)}: ${formatRate(level.rateMmPerH)}`;
  return [
    [t('reports.csv.surfaceRate'), getSurfaceRate],
    [t('reports.csv.slowestRate'), getSlowestRate],
    [t('reports.csv.slowestDepth'), ({ levels }) => findSlowestDepth(levels).depthCm],
    [t('reports.csv.slowestClass'), describeClass],
    [t('reports.csv.levels'), ({ levels }) => joinDetails(...levels.map(describeLevel))],
  ];
}

function listObservationColumns({ t }) {
  return [
    [t('structure.earthwormCount'), (session) => session.earthwormCount],
    [t('structure.spadeTreadCount'), (session) => session.spadeTreadCount],
    [t('common.notes'), (session) => session.notes],
  ];
}

const COLUMN_GROUPS = [
  [listFieldColumns, ({ field }) => field],
  [listSessionColumns, ({ session }) => session],
  [listGeneralColumns, ({ session }) => session?.general],
  [listStructureColumns, ({ session }) => session?.structure],
  [listInfiltrationColumns, ({ session }) => session?.infiltration],
  [listObservationColumns, ({ session }) => session],
];

/** Returns each column as `{ header, getValue({ field, session }) }`. `session` may be null. */
export function listCsvColumns(translator) {
  return COLUMN_GROUPS.flatMap(([listColumns, getRecord]) =>
    listColumns(translator).map(([header, getValue]) => ({
      header,
      getValue: (row) => getRecord(row) && getValue(getRecord(row)),
    })),
  );
}
