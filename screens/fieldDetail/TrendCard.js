import { StyleSheet } from 'react-native';
import { ChangeBadge } from '../../components/results/ChangeBadge';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { InlineGroup } from '../../components/ui/InlineGroup';
import { MeasuredView } from '../../components/ui/MeasuredView';
import { listItemsDoneBetween } from '../../domain/actionItems';
import { getLocalDate } from '../../domain/dates';
import { describeActionItem } from '../../domain/descriptions';
import { useTranslator } from '../../providers/translator';
import { sizes, spacing } from '../../theme/metrics';
import { TrendChart } from './TrendChart';

const CHART_HEIGHT = 164;

export function TrendCard({ title, series, actionItems }) {
  const translator = useTranslator();
  const { t, formatDate, formatFixed, formatMonth, formatRate } = translator;
  const { points, change } = series;
  const doneItems = listItemsDoneBetween(actionItems, points[0].date, points.at(-1).date);
  const hasUnknowns = points.some((point) => point.unknownCount > 0);

  const formatValue = {
    problemSigns: String,
    topsoilScore: (score) => formatFixed(score, 1),
    infiltration: formatRate,
  }[series.metric];
  const titleWithUnit = series.metric === 'infiltration' ? `${title}, mm/h` : title;

  function describePoint({ date, value, unknownCount }) {
    const text = `${formatDate(date)}: ${formatValue(value)}`;
    return unknownCount > 0
      ? `${text}, ${t('results.unknownCount', { count: unknownCount })}`
      : text;
  }
  const describeDoneItem = (item) =>
    `${t('trends.measureDone')} ${formatDate(item.doneAt)}: ${describeActionItem(item, translator)}`;
  const textAlternative = [
    titleWithUnit,
    ...points.map(describePoint),
    ...doneItems.map(describeDoneItem),
  ];

  return (
    <Card style={styles.card}>
      <InlineGroup style={styles.spread}>
        <AppText variant="label">{titleWithUnit}</AppText>
        {change && (
          <ChangeBadge
            change={change}
            label={t(`trends.changes.${change.judgement}`, { month: formatMonth(points[0].date) })}
          />
        )}
      </InlineGroup>
      {series.metric === 'topsoilScore' && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('trends.latestTopsoil', {
            word: translator.formatScoreWord(points.at(-1).value).toLowerCase(),
          })}
        </AppText>
      )}
      <MeasuredView
        accessible
        role="img"
        aria-label={textAlternative.join('. ')}
        style={styles.chart}
      >
        {(size) => (
          <TrendChart
            series={series}
            size={size}
            markerDates={doneItems.map((item) => getLocalDate(item.doneAt))}
            formatValue={formatValue}
          />
        )}
      </MeasuredView>
      {(doneItems.length > 0 || hasUnknowns) && (
        <InlineGroup aria-hidden style={styles.spread}>
          {doneItems.length > 0 && (
            <InlineGroup>
              <Icon name="rhombus" color="primary" size={sizes.iconSmall} />
              <AppText variant="caption" color="onSurfaceVariant">
                {t('trends.measureDone')}
              </AppText>
            </InlineGroup>
          )}
          {hasUnknowns && (
            <AppText variant="caption" color="onSurfaceVariant">
              * {t('trends.includesUnknown')}
            </AppText>
          )}
        </InlineGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  spread: { justifyContent: 'space-between' },
  chart: { height: CHART_HEIGHT },
});
