import { getLayerScoreTone } from '../../domain/layerScore';
import { useTranslator } from '../../providers/translator';
import { Badge } from '../ui/Badge';
import { TONE_ICONS } from './toneIcons';

/** The word for a layer score, or for the whole score nearest to a topsoil score. */
export function LayerScoreBadge({ score }) {
  const { formatScoreWord } = useTranslator();
  const tone = getLayerScoreTone(score);
  return <Badge tone={tone} icon={TONE_ICONS[tone]} label={formatScoreWord(score)} />;
}
