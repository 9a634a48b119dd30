import { useState } from 'react';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { IconButton } from '../../components/ui/IconButton';
import { SplitRow } from '../../components/ui/SplitRow';
import { listOpenMeasureKeys } from '../../domain/actionItems';
import { toggleItem } from '../../domain/collections';
import { useAddMeasures } from '../../hooks/useAddMeasures';
import { useFieldHistory } from '../../hooks/useFieldHistory';
import { useTranslator } from '../../providers/translator';
import { MeasureCatalog } from './MeasureCatalog';

/** The catalogue as it opens from an action list, with a checkbox on each measure. */
export function MeasurePickerScreen({ navigation, route }) {
  const { t } = useTranslator();
  const query = useFieldHistory(route.params.fieldId);
  const addMeasures = useAddMeasures();
  const [checkedKeys, setCheckedKeys] = useState([]);
  if (!query.data) return <QueryFallback query={query} title={t('measures.title')} />;

  const { field, actionItems } = query.data;
  const listedKeys = listOpenMeasureKeys(actionItems);
  const newKeys = checkedKeys.filter((key) => !listedKeys.includes(key));

  function renderMeasure({ key }, { title, description }) {
    const isListed = listedKeys.includes(key);
    const infoButton = (
      <IconButton
        icon="information-outline"
        color="onSurfaceVariant"
        label={t('measures.readAbout', { measure: title })}
        onPress={() => navigation.navigate('MeasureDetail', { measureKey: key, field })}
      />
    );
    return (
      <SplitRow key={key} before={infoButton}>
        <CheckboxRow
          title={title}
          description={isListed ? t('actions.alreadyOpen') : description}
          isChecked={isListed || newKeys.includes(key)}
          disabled={isListed}
          onPress={() => setCheckedKeys(toggleItem(checkedKeys, key))}
        />
      </SplitRow>
    );
  }

  return (
    <Screen title={t('measures.title')} subtitle={field.name}>
      <MeasureCatalog
        renderMeasure={renderMeasure}
        footer={
          <Button
            label={t('measures.addSelected', { count: newKeys.length })}
            disabled={newKeys.length === 0}
            onPress={() => addMeasures(field, newKeys, navigation.goBack)}
          />
        }
      />
    </Screen>
  );
}
