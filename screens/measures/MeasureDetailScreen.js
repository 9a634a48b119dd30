import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MeasureDrawing } from '../../components/measures/MeasureDrawing';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { TopicRow } from '../../components/ui/TopicRow';
import { findMeasure, MEASURE_GROUPS } from '../../content/measures';
import { useAddMeasures } from '../../hooks/useAddMeasures';
import { useTranslator } from '../../providers/translator';
import { AddToFieldButton } from './AddToFieldButton';

const TOPIC_ICONS = {
  body: 'tractor-variant',
  why: 'lightbulb-on-outline',
  when: 'calendar',
  effectTime: 'timer-sand',
  caution: 'hand-back-left-outline',
};

/** With a `field` parameter the measure is added to that field; `isReadOnly` removes the button. */
export function MeasureDetailScreen({ navigation, route }) {
  const { t, localizeText } = useTranslator();
  const addMeasures = useAddMeasures();
  const { measureKey, field, isReadOnly } = route.params;
  const measure = findMeasure(measureKey);
  const group = MEASURE_GROUPS.find(({ key }) => key === measure.group);

  const addButton = field ? (
    <Button
      icon="plus"
      label={t('measures.addToList')}
      onPress={() => addMeasures(field, [measureKey], navigation.goBack)}
    />
  ) : (
    <AddToFieldButton onChoose={(chosenField) => addMeasures(chosenField, [measureKey])} />
  );

  return (
    <Screen title={localizeText(group.title)} subtitle={field?.name}>
      <ScrollContent footer={!isReadOnly && addButton}>
        <ListRow
          leading={<MeasureDrawing group={group.key} />}
          title={localizeText(measure.title)}
          titleVariant="headline"
          description={localizeText(measure.summary)}
        />
        <RowGroup>
          {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
            <TopicRow
              key={topic}
              icon={icon}
              title={t(`measures.topics.${topic}`)}
              body={localizeText(measure[topic])}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
