import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { TransferMessage } from '../../components/transfer/TransferMessage';
import { Button } from '../../components/ui/Button';
import { useFieldsByName } from '../../hooks/useFieldsByName';
import { useTranslator } from '../../providers/translator';
import { ExportFlow } from './ExportFlow';

export function ExportScreen({ navigation }) {
  const { t } = useTranslator();
  const query = useFieldsByName();
  if (!query.data) return <QueryFallback query={query} title={t('transfer.export')} />;

  return (
    <Screen title={t('transfer.export')}>
      {query.data.length > 0 ? (
        <ExportFlow fields={query.data} />
      ) : (
        <TransferMessage title={t('transfer.noDataTitle')} message={t('transfer.noDataMessage')}>
          <Button
            label={t('transfer.showFields')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Fields' })}
          />
        </TransferMessage>
      )}
    </Screen>
  );
}
