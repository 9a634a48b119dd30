import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';

export function ExportScreen() {
  const { t } = useTranslator();
  return <Screen title={t('transfer.export')} />;
}
