import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';

export function ImportScreen() {
  const { t } = useTranslator();
  return <Screen title={t('transfer.importFile')} />;
}
