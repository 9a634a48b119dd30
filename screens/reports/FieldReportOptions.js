import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { IconTile } from '../../components/ui/IconTile';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { MAX_REPORT_SESSION_COUNT } from '../../domain/reportFormat';
import { useTranslator } from '../../providers/translator';

/** Everything above the list of the field's `sessionCount` sessions. */
export function FieldReportOptions({ selection, sessionCount, actionItems, hasOpenSubtests }) {
  const { t, formatActionCounts } = useTranslator();
  const max = MAX_REPORT_SESSION_COUNT;

  const canSelectMore = !selection.isFull && selection.sessionCount < sessionCount;
  const selectLabel = t(sessionCount > max ? 'reports.selectNewest' : 'reports.selectAll', { max });
  const selectionButton = (
    <Button
      variant="text"
      label={canSelectMore ? selectLabel : t('reports.selectNone')}
      onPress={canSelectMore ? selection.selectNewestSessions : selection.clearSessions}
    />
  );

  return (
    <>
      {sessionCount > 0 && <Notice icon="file-document-outline" message={t('reports.contents')} />}
      {hasOpenSubtests && <Notice message={t('reports.unfinished')} />}
      {actionItems.length > 0 && (
        <RowGroup>
          <CheckboxRow
            title={t('reports.includeActions')}
            description={formatActionCounts(actionItems)}
            leading={<IconTile icon="format-list-checks" />}
            isChecked={selection.includesActions}
            onPress={selection.toggleActions}
          />
        </RowGroup>
      )}
      {sessionCount > 0 && (
        <Section title={t('fields.tests')} action={selectionButton}>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('reports.sessionLimit', {
              selected: selection.sessionCount,
              total: sessionCount,
              max,
            })}
          </AppText>
        </Section>
      )}
    </>
  );
}
