import { useTranslator } from '../../providers/translator';
import { AppText } from '../ui/AppText';
import { InlineGroup } from '../ui/InlineGroup';
import { ListRow } from '../ui/ListRow';
import { LayerScoreBadge } from './LayerScoreBadge';

export function TopsoilRow({ score }) {
  const { t, formatFixed } = useTranslator();
  const value = (
    <InlineGroup>
      <AppText variant="value" color="secondary">
        {formatFixed(score, 1)}
      </AppText>
      <LayerScoreBadge score={score} />
    </InlineGroup>
  );
  return (
    <ListRow
      title={t('results.topsoilScore')}
      description={t('results.topsoilNote')}
      value={value}
    />
  );
}
