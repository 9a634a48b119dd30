import { View } from 'react-native';
import { VerdictBadge } from '../../../components/results/VerdictBadge';
import { AppText } from '../../../components/ui/AppText';
import { InlineGroup } from '../../../components/ui/InlineGroup';
import { calculateGeneralResult } from '../../../domain/verdict';
import { formatTotalScore, joinDetails } from '../../../i18n/formatters';
import { useTranslator } from '../../../providers/translator';

export function LiveTotal({ answers, isComplete }) {
  const { t } = useTranslator();
  const { totalScore, maxScore, verdict, unknownCount } = calculateGeneralResult(answers);
  return (
    <View accessible>
      <AppText variant="caption" color="onSurfaceVariant">
        {joinDetails(
          t(isComplete ? 'subtests.total' : 'subtests.provisional'),
          unknownCount > 0 && t('results.unknownCount', { count: unknownCount }),
        )}
      </AppText>
      <InlineGroup>
        <AppText variant="value" color="secondary">
          {formatTotalScore({ totalScore, maxScore })}
        </AppText>
        {Object.keys(answers).length > 0 && <VerdictBadge general={{ verdict }} />}
      </InlineGroup>
    </View>
  );
}
