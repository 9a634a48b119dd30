import { joinDetails } from '../i18n/formatters';
import { renderActionList } from './field/actionList';
import { renderChanges } from './field/changes';
import { renderSession } from './field/session';
import { renderLatestResults, renderRecommendations, renderSessionOverview } from './field/summary';
import { renderSection } from './html/blocks';
import { renderDocument } from './html/document';
import { renderScaleKey } from './scaleKey';

// Two sessions are already side by side in the table of changes.
const MIN_OVERVIEW_SESSION_COUNT = 3;

function renderNotes(paragraph, suffix, { t }) {
  const heading = t('common.notes');
  return paragraph && renderSection({ heading, suffix, paragraph, isBreakable: true });
}

/**
 * Returns the HTML of one field's report. It shows nothing but what `content` holds.
 *
 * @param {object} content
 * @param {object} content.field
 * @param {object[]} content.sessions The details of sessions that have a result, newest first.
 * @param {number} content.newerSessionCount How many newer sessions the user left out.
 * @param {object[]} content.actionItems
 * @param {Map<string, string | null>} content.photosById Each JPEG as base64, or null if missing.
 * @param {object} context See `renderDocument`.
 */
export function renderFieldReport(content, context) {
  const { field, sessions, actionItems, photosById } = content;
  const { translator } = context;
  const hasSessions = sessions.length > 0;

  const blocks = [
    hasSessions && renderLatestResults(content, translator),
    hasSessions && renderChanges(content, translator),
    hasSessions && renderRecommendations(content, translator),
    renderNotes(field.notes, field.name, translator),
    ...sessions.flatMap((session) => [
      renderSession({ field, session, photosById }, translator),
      renderNotes(session.notes, translator.formatDate(session.date), translator),
    ]),
    sessions.length >= MIN_OVERVIEW_SESSION_COUNT && renderSessionOverview(content, translator),
    actionItems.length > 0 && renderActionList(content, translator),
    hasSessions && renderScaleKey(translator),
  ];
  const kind = translator.t('reports.soilReport');
  const details = joinDetails(translator.formatFieldDetails(field), field.farmName);
  return renderDocument({ kind, name: field.name, details, blocks }, context);
}
