import { StyleSheet, View } from 'react-native';
import { LayerScoreBadge } from '../../components/results/LayerScoreBadge';
import { RateBadge } from '../../components/results/RateBadge';
import { VerdictBadge } from '../../components/results/VerdictBadge';
import { findSlowestDepth } from '../../domain/infiltration';
import { findWorstLayer } from '../../domain/layers';
import { MAX_LAYER_SCORE } from '../../domain/layerScore';
import { hasAnyResult } from '../../domain/subtests';
import { formatTotalScore } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { spacing } from '../../theme/metrics';
import { FigureCard } from './FigureCard';

/** One figure for each subtest that has a result. */
export function KeyFigures({ session }) {
  const { t, formatRate } = useTranslator();
  if (!hasAnyResult(session)) return null;

  const { general, structure, infiltration } = session;
  const worstScore = structure && findWorstLayer(structure.layers).score;
  const slowestRate = infiltration && findSlowestDepth(infiltration.levels).rateMmPerH;

  return (
    <View style={styles.row}>
      {general && (
        <FigureCard label={t('results.problemSigns')} value={formatTotalScore(general)}>
          <VerdictBadge general={general} />
        </FigureCard>
      )}
      {structure && (
        <FigureCard label={t('results.worstLayer')} value={`${worstScore}/${MAX_LAYER_SCORE}`}>
          <LayerScoreBadge score={worstScore} />
        </FigureCard>
      )}
      {infiltration && (
        <FigureCard label={t('results.slowestRate')} value={formatRate(slowestRate)}>
          <RateBadge rateMmPerH={slowestRate} />
        </FigureCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
