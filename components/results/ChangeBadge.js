import { JUDGEMENT_TONES } from '../../domain/change';
import { useTranslator } from '../../providers/translator';
import { Badge } from '../ui/Badge';

const DIRECTION_ICONS = { up: 'arrow-up', down: 'arrow-down', none: 'equal' };

/** A `change` from domain/change.js: the arrow follows the number, and the word judges it. */
export function ChangeBadge({ change: { direction, judgement }, label }) {
  const { t } = useTranslator();
  return (
    <Badge
      tone={JUDGEMENT_TONES[judgement]}
      icon={DIRECTION_ICONS[direction]}
      label={label ?? t(`results.changes.${judgement}`)}
    />
  );
}
