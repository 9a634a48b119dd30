import { classifyInfiltrationRate, RATE_CLASS_TONES } from '../../domain/infiltration';
import { useTranslator } from '../../providers/translator';
import { Badge } from '../ui/Badge';

export function RateBadge({ rateMmPerH }) {
  const { t } = useTranslator();
  const rateClass = classifyInfiltrationRate(rateMmPerH);
  const label = t(`results.rateClasses.${rateClass}`);
  return <Badge tone={RATE_CLASS_TONES[rateClass]} icon="water" label={label} />;
}
