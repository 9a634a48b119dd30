import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { calculateSum } from '../../domain/math';
import { formatRecordCounts } from '../../i18n/transferFormatters';
import { useTranslator } from '../../providers/translator';

const STATUS_ICONS = { new: 'plus', skipped: 'check-all', newer: 'update' };

const sumCounts = (counts) => calculateSum(Object.values(counts));

function getNoticeKey({ hasChanges, newerRecords, counts }) {
  if (hasChanges || newerRecords.length > 0) return 'transfer.previewNotice';
  return sumCounts(counts.skipped) > 0 ? 'transfer.allSkipped' : 'transfer.emptyFile';
}

/** The numbers of new, skipped and newer records in a file. */
export function PreviewSummary({ preview, exportedAt }) {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const notice = t(getNoticeKey(preview));
  useAnnouncement(notice);

  return (
    <>
      <Notice message={notice} />
      <Section
        title={t('transfer.inFile')}
        suffix={exportedAt ? formatDate(exportedAt) : undefined}
      >
        <RowGroup>
          {Object.entries(preview.counts).map(([status, counts]) => (
            <ListRow
              key={status}
              accessible
              testID={`${status}Count`}
              leading={<IconTile icon={STATUS_ICONS[status]} />}
              title={t(`transfer.statuses.${status}`)}
              description={formatRecordCounts(counts, translator)}
              trailing={
                <AppText variant="value" color="secondary">
                  {sumCounts(counts)}
                </AppText>
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
