import { Screen } from '../../components/layout/Screen';
import { useTranslator } from '../../providers/translator';
import { ImportFlow } from './ImportFlow';

/** Without a `source` parameter the picker opens. A new `requestId` starts the flow again. */
export function ImportScreen({ route }) {
  const { t } = useTranslator();
  const { source, requestId } = route.params;
  return (
    <Screen title={t('transfer.importFile')}>
      <ImportFlow key={requestId} initialSource={source} />
    </Screen>
  );
}
