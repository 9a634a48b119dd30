import { useNavigation } from '@react-navigation/native';
import { TransferMessage } from '../../components/transfer/TransferMessage';
import { TransferProgress } from '../../components/transfer/TransferProgress';
import { Button } from '../../components/ui/Button';
import { useTranslator } from '../../providers/translator';
import { describeImportError, describeImportResult } from './importDescriptions';
import { ImportPreview } from './ImportPreview';
import { useImportFlow } from './useImportFlow';

export function ImportFlow({ initialSource }) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const flow = useImportFlow(initialSource);
  const { percent, preview, error } = flow;

  if (percent !== null) {
    const title = t(preview ? 'transfer.importing' : 'transfer.reading');
    return <TransferProgress title={title} percent={percent} onCancel={flow.cancelTask} />;
  }
  if (flow.isImported) {
    return (
      <TransferMessage
        title={t('transfer.importedTitle')}
        message={describeImportResult(flow, translator)}
      >
        <Button
          label={t('transfer.showFields')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Fields' })}
        />
      </TransferMessage>
    );
  }
  if (preview) return <ImportPreview flow={flow} />;

  return (
    <TransferMessage
      isError={Boolean(error)}
      title={t(error ? 'transfer.importErrorTitle' : 'transfer.chooseTitle')}
      message={error ? describeImportError(error, translator) : t('transfer.chooseMessage')}
    >
      <Button icon="folder-open-outline" label={t('transfer.chooseFile')} onPress={flow.pickFile} />
    </TransferMessage>
  );
}
