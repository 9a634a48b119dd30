import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';

export function MapScreen() {
  const { t } = useTranslator();
  return <Screen title={t('map.title')} />;
}
