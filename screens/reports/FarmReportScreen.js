import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';

export function FarmReportScreen() {
  const { t } = useTranslator();
  return <Screen title={t('reports.farmReport')} />;
}
