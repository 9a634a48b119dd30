import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';
import { FarmReportForm } from './FarmReportForm';
import { useFieldSummaries } from './useFarmReport';

export function FarmReportScreen({ route }) {
  const { t } = useTranslator();
  const query = useFieldSummaries();
  if (!query.data) return <QueryFallback query={query} title={t('reports.farmReport')} />;

  return (
    <Screen title={t('reports.farmReport')}>
      <FarmReportForm allFields={query.data} initialFarmName={route.params.farmName} />
    </Screen>
  );
}
