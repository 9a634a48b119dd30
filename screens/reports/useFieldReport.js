import { useState } from 'react';
import { toggleItem } from '../../domain/collections';
import { formatReportTitle, MAX_REPORT_SESSION_COUNT } from '../../domain/reportFormat';
import { listNewestSessionIds, preselectSessionIds } from '../../domain/reportSessions';
import { useTranslator } from '../../providers/translator';
import { createFieldPdf } from './files/fieldPdf';
import { useReportJob } from './useReportJob';

/** Holds the choice among `sessions`, which all have a result, and the job that reports it. */
export function useFieldReport({ field, sessions, actionItems, sessionId }) {
  const { t } = useTranslator();
  const [selectedIds, setSelectedIds] = useState(() => preselectSessionIds(sessions, sessionId));
  const [includesActions, setIncludesActions] = useState(true);

  const isSelected = (session) => selectedIds.includes(session.id);
  const content = {
    field,
    sessions: sessions.filter(isSelected),
    newerSessionCount: sessions.findIndex(isSelected),
    actionItems: includesActions ? actionItems : [],
  };
  const job = useReportJob({
    title: formatReportTitle(t('reports.soilReport'), field.name),
    content,
    createFile: createFieldPdf,
  });

  const selection = {
    sessionCount: content.sessions.length,
    isEmpty: content.sessions.length === 0 && content.actionItems.length === 0,
    isFull: content.sessions.length >= MAX_REPORT_SESSION_COUNT,
    isSelected,
    includesActions,
    toggleSession: (session) => setSelectedIds(toggleItem(selectedIds, session.id)),
    selectNewestSessions: () => setSelectedIds(listNewestSessionIds(sessions)),
    clearSessions: () => setSelectedIds([]),
    toggleActions: () => setIncludesActions(!includesActions),
  };
  return { selection, job };
}
