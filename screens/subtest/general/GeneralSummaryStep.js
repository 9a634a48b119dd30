import { StyleSheet } from 'react-native';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { GeneralAnswerList } from '../../../components/results/GeneralAnswerList';
import { VerdictBadge } from '../../../components/results/VerdictBadge';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { calculateGeneralResult } from '../../../domain/verdict';
import { formatTotalScore } from '../../../i18n/formatters';
import { useTranslator } from '../../../providers/translator';
import { spacing } from '../../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { useSubtest } from '../subtestContext';
import { useSubtestActions } from '../useSubtestActions';

export function GeneralSummaryStep({ onQuestionPress }) {
  const { t } = useTranslator();
  const { answers } = useSubtest().values;
  const { saveResult } = useSubtestActions();
  const general = calculateGeneralResult(answers);
  const total = formatTotalScore(general);
  const summary = t(`results.verdictSummaries.${general.verdict}`);
  useAnnouncement(`${t('results.problemSigns')} ${total}. ${summary}`);

  return (
    <ScrollContent
      footer={
        <Button label={t('common.save')} onPress={() => saveResult({ result: { answers } })} />
      }
    >
      <Card style={styles.verdict}>
        <AppText variant="label" color="onSurfaceVariant">
          {t('results.problemSigns')}
        </AppText>
        <AppText variant="valueHuge" color="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {total}
        </AppText>
        <VerdictBadge general={general} />
        <AppText style={styles.summary}>{summary}</AppText>
      </Card>
      {general.unknownCount > 0 && <Notice message={t('results.unknownNote')} />}
      <Section title={t('subtests.answers')}>
        <GeneralAnswerList answers={answers} onQuestionPress={onQuestionPress} />
      </Section>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: spacing.xs },
  summary: { textAlign: 'center', paddingTop: spacing.xs },
});
