import { useNavigation } from '@react-navigation/native';
import { ListContent } from '../../components/layout/ListContent';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useTranslator } from '../../providers/translator';
import { listPreviewRows } from './previewRows';
import { PreviewSummary } from './PreviewSummary';
import { VersionChoice } from './VersionChoice';

function renderRow({ heading, count, icon, title, description }) {
  if (heading) return <Section title={heading} suffix={count} />;
  return (
    <Card hasRows accessible>
      <ListRow leading={<IconTile icon={icon} />} title={title} description={description} />
    </Card>
  );
}

/** What the import of `flow` (from `useImportFlow`) would do, above the button that starts it. */
export function ImportPreview({ flow }) {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const { preview, prepared } = flow;

  return (
    <ListContent
      tabIndex={0}
      header={
        <>
          <PreviewSummary preview={preview} exportedAt={prepared.exportedAt} />
          {preview.newerRecords.length > 0 && (
            <VersionChoice value={flow.shouldUseNewer} onChange={flow.setShouldUseNewer} />
          )}
        </>
      }
      data={listPreviewRows(preview, translator)}
      getItemType={(row) => (row.heading ? 'heading' : 'record')}
      renderRow={renderRow}
      footerHint={!preview.hasChanges && t('transfer.nothingToImport')}
      footer={
        preview.hasChanges ? (
          <Button
            icon="tray-arrow-down"
            label={t('transfer.import')}
            onPress={flow.confirmImport}
          />
        ) : (
          <Button label={t('common.close')} onPress={navigation.goBack} />
        )
      }
    />
  );
}
