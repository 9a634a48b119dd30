import { useState } from 'react';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TransferProgress } from '../../components/transfer/TransferProgress';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useTranslator } from '../../providers/translator';
import { ExportContents } from './ExportContents';
import { ExportedFile } from './ExportedFile';
import { ExportScope } from './ExportScope';
import { useExportFlow } from './useExportFlow';

export function ExportFlow({ fields }) {
  const { t } = useTranslator();
  const [fieldId, setFieldId] = useState(null);
  const field = fields.find(({ id }) => id === fieldId) ?? null;
  const { percent, file, error, isSharing, startExport, cancelTask, shareFile, confirmSaved } =
    useExportFlow(field);

  if (percent !== null) {
    const title = t('transfer.exporting');
    return <TransferProgress title={title} percent={percent} onCancel={cancelTask} />;
  }
  if (file) {
    return (
      <ExportedFile file={file} isSharing={isSharing} onShare={shareFile} onSaved={confirmSaved} />
    );
  }

  return (
    <ScrollContent
      footer={<Button icon="tray-arrow-up" label={t('transfer.export')} onPress={startExport} />}
    >
      {error && <Notice isError message={t(`transfer.exportErrors.${error.code}`)} />}
      <ExportScope fields={fields} field={field} onChange={setFieldId} />
      <ExportContents fieldId={field?.id ?? null} />
      <Notice icon="map-marker-outline" message={t('transfer.exportNotice')} />
    </ScrollContent>
  );
}
