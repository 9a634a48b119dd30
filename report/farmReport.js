import { joinDetails } from '../i18n/formatters';
import { renderOpenActions } from './farm/openActions';
import { describeTotalArea, renderFieldTable, renderVerdictCounts } from './farm/overview';
import { renderDocument } from './html/document';
import { renderScaleKey } from './scaleKey';

/**
 * Returns the HTML of the farm report.
 *
 * @param {object} content
 * @param {object[]} content.histories Each field's `{ field, sessions, actionItems }`, worst first.
 * @param {string | null} content.farmName Null for a report of all fields.
 * @param {object} context See `renderDocument`.
 */
export function renderFarmReport({ histories, farmName }, context) {
  const { translator } = context;
  const { t } = translator;
  const content = {
    kind: t('reports.farmReport'),
    name: farmName ?? t('reports.allFields'),
    details: joinDetails(
      t('reports.fieldCount', { count: histories.length }),
      describeTotalArea(histories, translator),
    ),
    blocks: [
      renderVerdictCounts(histories, translator),
      renderFieldTable({ histories, farmName }, translator),
      renderOpenActions(histories, translator),
      renderScaleKey(translator),
    ],
  };
  return renderDocument(content, context);
}
