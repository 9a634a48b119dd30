import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { formatFileSize, formatRecordCounts } from '../../i18n/transferFormatters';
import { useTranslator } from '../../providers/translator';
import { UnfinishedSubtests } from './UnfinishedSubtests';
import { useExportQuery } from './useExportQuery';

/** What an export would hold, its approximate size, and what it would leave out. */
export function ExportContents({ fieldId }) {
  const translator = useTranslator();
  const { t } = translator;
  const { data, status, refetch } = useExportQuery(fieldId);

  if (status === 'error') {
    return (
      <Notice isError message={t('errors.readMessage')}>
        <Button variant="outlined" label={t('common.tryAgain')} onPress={refetch} />
      </Notice>
    );
  }

  const size = data && formatFileSize(data.byteCount, translator);
  return (
    <>
      <Section title={t('transfer.inFile')}>
        <RowGroup accessible>
          <ListRow
            leading={
              <IconTile icon="file-outline" color="secondary" containerColor="secondaryContainer" />
            }
            title={data ? t('transfer.approximateSize', { size }) : t('common.loading')}
            titleVariant="value"
            titleColor="secondary"
            description={data && formatRecordCounts(data.counts, translator)}
          />
        </RowGroup>
      </Section>
      {data?.unfinishedSessions.length > 0 && (
        <UnfinishedSubtests sessions={data.unfinishedSessions} />
      )}
    </>
  );
}
