import NoActionsScene from '../../assets/illustrations/states/no-actions.svg';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { RecommendationList } from '../../components/measures/RecommendationList';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { listDoneItems, listOpenItems, listOpenMeasureKeys } from '../../domain/actionItems';
import { recommendNextMeasures } from '../../domain/nextMeasures';
import { useAddMeasures } from '../../hooks/useAddMeasures';
import { useFieldHistory } from '../../hooks/useFieldHistory';
import { useTranslator } from '../../providers/translator';
import { ActionSection } from './ActionSection';

export function ActionListScreen({ navigation, route }) {
  const { t } = useTranslator();
  const { fieldId } = route.params;
  const query = useFieldHistory(fieldId);
  const addMeasures = useAddMeasures();
  if (!query.data) return <QueryFallback query={query} title={t('actions.title')} />;

  const { field, actionItems } = query.data;
  const footer = (
    <ButtonRow>
      <Button
        variant="outlined"
        icon="plus"
        label={t('actions.addCustom')}
        onPress={() => navigation.navigate('ActionEditor', { field, item: null })}
      />
      <Button
        label={t('actions.addFromExamples')}
        onPress={() => navigation.navigate('MeasurePicker', { fieldId })}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('actions.title')} subtitle={field.name}>
      <ScrollContent footer={footer}>
        {actionItems.length === 0 && (
          <EmptyState
            illustration={NoActionsScene}
            title={t('actions.emptyTitle')}
            message={t('actions.emptyMessage')}
          />
        )}
        <ActionSection title={t('actions.open')} field={field} items={listOpenItems(actionItems)} />
        <RecommendationList
          title={t('actions.latestRecommendations')}
          recommendations={recommendNextMeasures(query.data)}
          listedKeys={listOpenMeasureKeys(actionItems)}
          onOpen={(measureKey) => navigation.navigate('MeasureDetail', { measureKey, field })}
          onAdd={(measureKey) => addMeasures(field, [measureKey])}
        />
        <ActionSection title={t('actions.done')} field={field} items={listDoneItems(actionItems)} />
      </ScrollContent>
    </Screen>
  );
}
