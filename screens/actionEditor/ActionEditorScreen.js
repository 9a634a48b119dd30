import { FormDateRow } from '../../components/forms/FormDateRow';
import { FormTextInput } from '../../components/forms/FormTextInput';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MeasureDrawing } from '../../components/measures/MeasureDrawing';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { findMeasure } from '../../content/measures';
import { MAX_CUSTOM_ACTION_LENGTH } from '../../domain/limits';
import { useTranslator } from '../../providers/translator';
import { sizes } from '../../theme/metrics';
import { TargetSeasonRow } from './TargetSeasonRow';
import { useActionEditor } from './useActionEditor';

export function ActionEditorScreen({ navigation, route }) {
  const { t, localizeText } = useTranslator();
  const { field, item } = route.params;
  const { form, handleSave, handleRepeat, handleRemove } = useActionEditor({ field, item });
  const { control } = form;
  const { isValid, isSubmitting, errors, dirtyFields } = form.formState;
  const measure = findMeasure(item?.measureKey);
  const isTextUntouched = !item && !dirtyFields.customText && !errors.customText;

  return (
    <Screen title={t(item ? 'actions.editTitle' : 'actions.newTitle')} subtitle={field.name}>
      <ScrollContent
        hasInputs
        footerHint={isTextUntouched && t('validation.textRequired')}
        footer={
          <Button
            label={t('common.save')}
            disabled={!isValid}
            isLoading={isSubmitting}
            onPress={handleSave}
          />
        }
      >
        {measure && (
          <Card
            hasRows
            onPress={() =>
              navigation.navigate('MeasureDetail', { measureKey: measure.key, isReadOnly: true })
            }
          >
            <LinkRow
              leading={<MeasureDrawing group={measure.group} size={sizes.tile} />}
              title={localizeText(measure.title)}
              description={t('actions.readMore')}
            />
          </Card>
        )}
        <Card>
          {item?.customText !== null && (
            <FormTextInput
              control={control}
              name="customText"
              label={t('actions.customText')}
              maxLength={MAX_CUSTOM_ACTION_LENGTH}
              autoFocus={!item}
            />
          )}
          <FormTextInput control={control} name="note" label={t('actions.note')} multiline />
        </Card>
        <RowGroup>
          <TargetSeasonRow control={control} />
          {item?.done && item.doneAt !== null && (
            <FormDateRow control={control} name="doneDate" label={t('actions.doneDate')} />
          )}
        </RowGroup>
        {item?.done && (
          <Button
            variant="outlined"
            icon="repeat"
            label={t('actions.repeat')}
            onPress={handleRepeat}
          />
        )}
        {item && (
          <Button
            variant="destructiveOutlined"
            icon="trash-can-outline"
            label={t('actions.remove')}
            onPress={handleRemove}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
