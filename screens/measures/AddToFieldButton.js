import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { ReadErrorNotice } from '../../components/ui/ReadErrorNotice';
import { useSheet } from '../../components/ui/useSheet';
import { useFieldsByName } from '../../hooks/useFieldsByName';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

export function AddToFieldButton({ onChoose }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { openSheet, sheetProps } = useSheet();
  const { data: fields = [], status, refetch } = useFieldsByName();

  if (status === 'error') return <ReadErrorNotice onRetry={refetch} />;
  if (status === 'success' && fields.length === 0) {
    return (
      <>
        <Notice message={t('measures.noFields')} />
        <Button
          icon="plus"
          label={t('fields.add')}
          onPress={() => navigation.navigate('FieldEditor', { fieldId: null })}
        />
      </>
    );
  }

  const options = fields.map((field) => ({
    icon: 'playlist-plus',
    label: field.name,
    description: joinDetails(field.farmName, field.crop),
    onPress: () => onChoose(field),
  }));
  return (
    <>
      <Button icon="plus" label={t('measures.addToField')} onPress={openSheet} />
      <OptionSheet title={t('measures.chooseField')} options={options} {...sheetProps} />
    </>
  );
}
