import { useNavigation } from '@react-navigation/native';
import { RecommendationList } from '../../components/measures/RecommendationList';
import { listOpenMeasureKeys } from '../../domain/actionItems';
import { recommendMeasures } from '../../domain/recommendations';
import { useAddMeasures } from '../../hooks/useAddMeasures';
import { useTranslator } from '../../providers/translator';

/** Measures that are already planned stay in the list, marked, so that adding one moves no row. */
export function SessionRecommendations({ session, field, actionItems }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const addMeasures = useAddMeasures();
  return (
    <RecommendationList
      title={t('actions.recommendations')}
      recommendations={recommendMeasures({ session, soilType: field.soilType })}
      listedKeys={listOpenMeasureKeys(actionItems)}
      onOpen={(measureKey) => navigation.navigate('MeasureDetail', { measureKey, field })}
      onAdd={(measureKey) => addMeasures(field, [measureKey])}
    />
  );
}
