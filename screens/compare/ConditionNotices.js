import { Notice } from '../../components/ui/Notice';
import { useTranslator } from '../../providers/translator';

const CONDITION_ICONS = {
  site: 'map-marker-outline',
  soilMoisture: 'water-percent',
  season: 'calendar',
};
const VALUE_SCOPES = { soilMoisture: 'sessions.soilMoistures', season: 'common.seasons' };

export function ConditionNotices({ differences }) {
  const { t } = useTranslator();
  return differences.map(({ condition, earlier, later }) => {
    const translateValue = (value) =>
      value && t(`${VALUE_SCOPES[condition]}.${value}`).toLowerCase();
    const message = t(`compare.differences.${condition}`, {
      earlier: translateValue(earlier),
      later: translateValue(later),
    });
    return <Notice key={condition} icon={CONDITION_ICONS[condition]} message={message} />;
  });
}
