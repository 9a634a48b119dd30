import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { joinTransition } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { ChangeRow } from './ChangeRow';
import { ProfileColumns } from './ProfileColumns';

export function LayerComparison({ earlier, later, layerPairs, topsoilChange }) {
  const { t, formatFixed, formatLayerRange, formatScoreWord } = useTranslator();

  function renderPair(pair, index) {
    const layers = [pair.earlier, pair.later].filter(Boolean);
    return (
      <ChangeRow
        key={index}
        title={joinTransition(layers.map(formatLayerRange))}
        description={joinTransition(layers.map((layer) => formatScoreWord(layer.score)))}
        earlier={pair.earlier?.score}
        later={pair.later?.score}
        change={pair.change}
      />
    );
  }

  return (
    <Section title={t('compare.layers')}>
      <RowGroup>
        <ProfileColumns earlierLayers={earlier.layers} laterLayers={later.layers} />
        {layerPairs.map(renderPair)}
        <ChangeRow
          title={t('results.topsoilScore')}
          description={joinTransition(
            [earlier.topsoilScore, later.topsoilScore].map(formatScoreWord),
          )}
          earlier={formatFixed(earlier.topsoilScore, 1)}
          later={formatFixed(later.topsoilScore, 1)}
          change={topsoilChange}
        />
      </RowGroup>
    </Section>
  );
}
