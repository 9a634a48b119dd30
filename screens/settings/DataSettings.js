import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/ui/LinkRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useUnexportedSessionCount } from '../../hooks/useUnexportedSessionCount';
import { useSettings } from '../../providers/settings';
import { useTranslator } from '../../providers/translator';

function describeLastExport({ lastExportedAt, sessionCount }, { t, formatDate }) {
  if (lastExportedAt === null) return t('transfer.neverExported', { count: sessionCount });
  return t('transfer.lastExport', { count: sessionCount, date: formatDate(lastExportedAt) });
}

export function DataSettings() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const { lastExportedAt } = useSettings();
  const sessionCount = useUnexportedSessionCount() ?? 0;

  return (
    <Section title={t('transfer.heading')}>
      <RowGroup>
        <LinkRow
          icon="tray-arrow-up"
          title={t('transfer.export')}
          description={t('transfer.exportSummary')}
          onPress={() => navigation.navigate('Export')}
        />
        <LinkRow
          icon="tray-arrow-down"
          title={t('transfer.importFile')}
          description={t('transfer.importSummary')}
          onPress={() => navigation.navigate('Import', {})}
        />
      </RowGroup>
      <Notice
        icon="history"
        message={describeLastExport({ lastExportedAt, sessionCount }, translator)}
      />
    </Section>
  );
}
