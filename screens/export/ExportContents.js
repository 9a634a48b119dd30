import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { ReadErrorNotice } from '../../components/ui/ReadErrorNotice';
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

  if (status === 'error') return <ReadErrorNotice onRetry={refetch} />;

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
