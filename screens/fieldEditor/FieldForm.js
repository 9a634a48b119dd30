import { FormChips } from '../../components/forms/FormChips';
import { FormTextInput } from '../../components/forms/FormTextInput';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { NUMBER_LIMITS } from '../../domain/limits';
import { listDistinctNames } from '../../domain/names';
import { SOIL_TYPES } from '../../domain/schemas/records';
import { useTranslator } from '../../providers/translator';
import { useFieldEditor } from './useFieldEditor';

export function FieldForm({ field, otherFields }) {
  const { t } = useTranslator();
  const { form, handleSave, handleDelete } = useFieldEditor({ field, otherFields });
  const { control } = form;
  const { isValid, isSubmitting, errors, dirtyFields } = form.formState;

  // A new form is invalid before any input has an error to show.
  const isNameUntouched = !field && !dirtyFields.name && !errors.name;
  const listSuggestions = (name) => listDistinctNames(otherFields.map((other) => other[name]));
  const soilOptions = SOIL_TYPES.map((value) => ({ value, label: t(`fields.soilTypes.${value}`) }));

  return (
    <ScrollContent
      hasInputs
      footerHint={Object.keys(errors).length > 0 && t('validation.correctInputs')}
      footer={
        <Button
          label={t('common.save')}
          disabled={!isValid}
          isLoading={isSubmitting}
          onPress={handleSave}
        />
      }
    >
      <Card>
        <FormTextInput
          control={control}
          name="name"
          label={t('fields.name')}
          hint={isNameUntouched && t('validation.nameRequired')}
          autoCorrect={false}
          autoFocus={!field}
        />
      </Card>
      <Section title={t('common.optional')}>
        <Card>
          <FormTextInput
            control={control}
            name="areaHa"
            label={t('fields.area')}
            limits={NUMBER_LIMITS.areaHa}
            inputMode="decimal"
          />
          <FormChips
            control={control}
            name="soilType"
            label={t('fields.soilType')}
            hint={t('fields.soilTypeHint')}
            options={soilOptions}
          />
          <FormTextInput
            control={control}
            name="crop"
            label={t('fields.crop')}
            suggestions={listSuggestions('crop')}
          />
          <FormTextInput
            control={control}
            name="farmName"
            label={t('fields.farm')}
            suggestions={listSuggestions('farmName')}
            autoCorrect={false}
          />
          <FormTextInput control={control} name="notes" label={t('common.notes')} multiline />
        </Card>
      </Section>
      {field && (
        <Button
          variant="destructiveOutlined"
          icon="trash-can-outline"
          label={t('fields.delete')}
          onPress={handleDelete}
        />
      )}
    </ScrollContent>
  );
}
