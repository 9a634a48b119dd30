import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';

export function PinPickerScreen() {
  const { t } = useTranslator();
  return <Screen title={t('location.title')} />;
}
