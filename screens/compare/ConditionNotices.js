import { Notice } from '../../components/ui/Notice';
import { describeDifference } from '../../domain/comparisonDescriptions';
import { useTranslator } from '../../providers/translator';

const CONDITION_ICONS = {
  site: 'map-marker-outline',
  soilMoisture: 'water-percent',
  season: 'calendar',
};

export function ConditionNotices({ differences }) {
  const translator = useTranslator();
  return differences.map((difference) => (
    <Notice
      key={difference.condition}
      icon={CONDITION_ICONS[difference.condition]}
      message={describeDifference(difference, translator)}
    />
  ));
}
