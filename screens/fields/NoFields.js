import PitScene from '../../assets/illustrations/pit.svg';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useTranslator } from '../../providers/translator';

export function NoFields({ onAdd, onImport }) {
  const { t } = useTranslator();
  return (
    <ScrollContent>
      <EmptyState
        illustration={PitScene}
        title={t('fields.emptyTitle')}
        message={t('fields.emptyMessage')}
      >
        <Button icon="plus" label={t('fields.add')} onPress={onAdd} />
        <Button
          variant="outlined"
          icon="tray-arrow-down"
          label={t('transfer.importFile')}
          onPress={onImport}
        />
      </EmptyState>
    </ScrollContent>
  );
}
