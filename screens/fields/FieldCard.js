import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { SummaryCard } from '../../components/results/SummaryCard';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

export const FieldCard = memo(function FieldCard({ field }) {
  const navigation = useNavigation();
  const { formatArea, formatDate } = useTranslator();
  const { areaHa, lastTestDate } = field;
  return (
    <SummaryCard
      title={field.name}
      detail={joinDetails(areaHa && formatArea(areaHa), lastTestDate && formatDate(lastTestDate))}
      photoFileName={field.photoFileName}
      layerScores={field.layerScores}
      general={field.general}
      isTested={lastTestDate !== null}
      onPress={() => navigation.navigate('FieldDetail', { fieldId: field.id })}
    />
  );
});
