import { describeLayerAnswers } from '../../domain/descriptions';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';
import { ListRow } from '../ui/ListRow';
import { ScoreTile } from './ScoreTile';

/** A scored layer with its answers. */
export function LayerRow({ layer, ...rowProps }) {
  const translator = useTranslator();
  const { formatLayerRange, formatScoreWord } = translator;
  return (
    <ListRow
      leading={<ScoreTile score={layer.score} />}
      title={joinDetails(formatLayerRange(layer), formatScoreWord(layer.score))}
      description={describeLayerAnswers(layer.answers, translator)}
      {...rowProps}
    />
  );
}
