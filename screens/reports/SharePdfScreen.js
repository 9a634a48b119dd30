import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';

export function SharePdfScreen() {
  const { t } = useTranslator();
  return <Screen title={t('reports.sharePdf')} />;
}
