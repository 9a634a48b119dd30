import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/ui/LinkRow';
import { useTranslator } from '../../providers/translator';
import { MeasureCatalog } from './MeasureCatalog';

export function MeasuresScreen({ navigation }) {
  const { t } = useTranslator();
  return (
    <Screen title={t('measures.title')}>
      <MeasureCatalog
        renderMeasure={({ key }, textProps) => (
          <LinkRow
            key={key}
            {...textProps}
            onPress={() => navigation.navigate('MeasureDetail', { measureKey: key })}
          />
        )}
      />
    </Screen>
  );
}
