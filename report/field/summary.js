import { findMeasure } from '../../content/measures';
import { listOpenMeasureKeys } from '../../domain/actionItems';
import { describeFinding } from '../../domain/descriptions';
import { recommendMeasures } from '../../domain/recommendations';
import { collectLatestResults } from '../../domain/subtests';
import { renderCards, renderChapter, renderSection, renderTable } from '../html/blocks';
import { listKeyFigureCells, listKeyFigureColumns, listLatestFigureCells } from '../keyFigures';

export function renderLatestResults({ sessions, newerSessionCount }, translator) {
  const { t } = translator;
  const cells = listLatestFigureCells(sessions, translator);
  const columns = listKeyFigureColumns(translator);
  return renderSection({
    heading: t('reports.latestResults'),
    html: renderCards(columns.map(({ label }, index) => ({ label, ...cells[index] }))),
    notes: [newerSessionCount > 0 && t('reports.newerSessions', { count: newerSessionCount })],
  });
}

export function renderRecommendations({ field, sessions, actionItems }, translator) {
  const session = collectLatestResults(sessions);
  const { t, localizeText } = translator;
  const recommendations = recommendMeasures({ session, soilType: field.soilType });
  if (recommendations.length === 0) return null;

  const plannedKeys = listOpenMeasureKeys(actionItems);
  const plannedBadge = { tone: 'neutral', icon: 'open', label: t('reports.planned') };
  // Without a table of changes, the first page has room for each measure's full text.
  const textKey = sessions.length === 1 ? 'body' : 'summary';
  const rows = recommendations.map(({ measureKey, finding }) => {
    const measure = findMeasure(measureKey);
    const badge = plannedKeys.includes(measureKey) && plannedBadge;
    return [
      { title: localizeText(measure.title), badge, description: localizeText(measure[textKey]) },
      { text: describeFinding(finding, translator) },
    ];
  });
  const columns = [{ label: t('reports.measure') }, { label: t('reports.finding'), widthPx: 254 }];

  return renderSection({
    heading: t(
      recommendations[0].isMaintenance ? 'actions.maintenance' : 'actions.recommendations',
    ),
    html: renderTable(columns, rows),
  });
}

/** One row for each session, to read the development over the years. */
export function renderSessionOverview({ field, sessions }, translator) {
  const { t, formatDate } = translator;
  const rows = sessions.map((session) => [
    { title: formatDate(session.date), description: session.siteName },
    ...listKeyFigureCells(session, translator),
  ]);
  const columns = [{ label: t('sessions.date') }, ...listKeyFigureColumns(translator)];
  return renderChapter({
    heading: t('reports.sessionOverview'),
    remark: field.name,
    blocks: [renderTable(columns, rows)],
  });
}
