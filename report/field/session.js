import Mustache from 'mustache';
import { GENERAL_QUESTIONS } from '../../content/generalQuestions';
import { listSessionFacts } from '../../domain/descriptions';
import { averageLevelsByDepth } from '../../domain/infiltration';
import { describeAccuracy, describeCoordinates } from '../../domain/locationDescriptions';
import { hasLocation } from '../../domain/sites';
import { formatDuration, joinDetails } from '../../i18n/formatters';
import { renderChapter, renderColumns, renderSection, renderTable } from '../html/blocks';
import { buildAnswerBadge, buildRateCell, buildVerdictCell, EMPTY_CELL } from '../resultCells';
import { renderProfile } from './profile';

const ANSWER_COLUMNS = [{ widthPx: 150 }, {}];

const FACTS_TEMPLATE = `<dl class="facts">
{{#facts}}<div><dt class="description">{{label}}</dt> <dd><strong>{{value}}</strong></dd></div>{{/facts}}
</dl>`;

function buildLocationFact(session, translator) {
  const { t } = translator;
  const source =
    session.locationSource === 'manual'
      ? t('reports.placedByHand')
      : describeAccuracy(session.locationAccuracyM, translator);
  return {
    label: joinDetails(t('reports.coordinates'), source),
    value: describeCoordinates(session),
  };
}

function renderFacts(session, translator) {
  const facts = listSessionFacts(session, translator);
  if (hasLocation(session)) facts.unshift(buildLocationFact(session, translator));
  return Mustache.render(FACTS_TEMPLATE, { facts });
}

function renderAnswers(general, translator) {
  const { t, localizeText } = translator;
  const rows = GENERAL_QUESTIONS.map((question) => [
    { text: localizeText(question.label) },
    { badge: buildAnswerBadge(question, general.answers[question.key], translator) },
  ]);
  const halves = [rows.slice(0, rows.length / 2), rows.slice(rows.length / 2)];

  return renderSection({
    heading: t('subtests.names.general'),
    result: buildVerdictCell(general, translator),
    html: renderColumns(halves.map((half) => renderTable(ANSWER_COLUMNS, half))),
    notes: [general.unknownCount > 0 && t('results.unknownNote')],
  });
}

function renderReadings({ levels }, translator) {
  const { t, formatLevelDepth, formatNumber, formatRate } = translator;
  const buildReadingCell = (value, unit) =>
    value === null ? EMPTY_CELL : { detail: `${formatNumber(value)} ${unit}` };

  const columns = [
    { label: t('infiltration.inputs.depthCm'), widthPx: 84 },
    { label: t('infiltration.inputs.ringDiameterCm') },
    { label: t('infiltration.inputs.volumeMl'), widthPx: 100 },
    { label: t('infiltration.inputs.seconds') },
    { label: t('infiltration.inputs.remainingWaterMm') },
    { label: t('reports.rate'), widthPx: 132 },
  ];
  const rows = levels.map((level) => [
    { title: formatLevelDepth(level.depthCm) },
    buildReadingCell(level.ringDiameterCm, 'cm'),
    buildReadingCell(level.volumeMl, 'ml'),
    { ...buildReadingCell(level.seconds, 's'), remark: `(${formatDuration(level.seconds)})` },
    buildReadingCell(level.remainingWaterMm, 'mm'),
    buildRateCell(level, translator),
  ]);
  const notes = averageLevelsByDepth(levels)
    .filter(({ replicateCount }) => replicateCount > 1)
    .map(({ depthCm, rateMmPerH, replicateCount }) =>
      t('reports.meanRate', {
        depth: formatLevelDepth(depthCm),
        rate: formatRate(rateMmPerH),
        replicateCount,
      }),
    );

  const html = renderTable(columns, rows);
  return renderSection({ heading: t('subtests.names.infiltration'), html, notes });
}

export function renderSession({ field, session, photosById }, translator) {
  const { general, structure, infiltration } = session;
  const base64 = structure && photosById.get(structure.photo.id);
  return renderChapter({
    heading: translator.formatDate(session.date),
    remark: joinDetails(field.name, session.siteName),
    blocks: [
      renderFacts(session, translator),
      general && renderAnswers(general, translator),
      structure && renderProfile({ structure, base64 }, translator),
      infiltration && renderReadings(infiltration, translator),
    ],
  });
}
