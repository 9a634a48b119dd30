import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { SummaryCard } from '../../components/results/SummaryCard';
import { usePrefetchFieldHistory } from '../../hooks/useFieldHistory';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

export const FieldCard = memo(function FieldCard({ field, isFarmShown }) {
  const navigation = useNavigation();
  const { formatArea, formatDate } = useTranslator();
  const prefetchFieldHistory = usePrefetchFieldHistory();
  const { areaHa, lastTestDate } = field;

  async function openField() {
    await prefetchFieldHistory(field.id);
    navigation.navigate('FieldDetail', { fieldId: field.id });
  }

  return (
    <SummaryCard
      title={field.name}
      description={isFarmShown && field.farmName}
      detail={joinDetails(areaHa && formatArea(areaHa), lastTestDate && formatDate(lastTestDate))}
      photoFileName={field.photoFileName}
      layerScores={field.layerScores}
      general={field.general}
      isTested={lastTestDate !== null}
      onPress={openField}
    />
  );
});
