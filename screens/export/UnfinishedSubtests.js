import { useNavigation } from '@react-navigation/native';
import { SUBTEST_ICONS } from '../../components/subtestIcons';
import { AppText } from '../../components/ui/AppText';
import { LinkRow } from '../../components/ui/LinkRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useSheet } from '../../components/ui/useSheet';
import { joinDetails } from '../../i18n/formatters';
import { useTranslator } from '../../providers/translator';

const MAX_ROW_COUNT = 3;

/** The open subtests of `sessions`, which an export leaves out. Each row continues its session. */
export function UnfinishedSubtests({ sessions }) {
  const navigation = useNavigation();
  const { t, formatDate } = useTranslator();
  const { openSheet, sheetProps } = useSheet();

  const options = sessions.map(({ id, fieldName, date, openSubtests }) => ({
    id,
    label: joinDetails(fieldName, formatDate(date)),
    icon: SUBTEST_ICONS[openSubtests[0]],
    description: joinDetails(...openSubtests.map((subtest) => t(`subtests.names.${subtest}`))),
    onPress: () => navigation.navigate('Subtest', { sessionId: id, subtest: openSubtests[0] }),
  }));
  const otherOptions = options.slice(MAX_ROW_COUNT);

  return (
    <Section title={t('sessions.unfinished')} suffix={sessions.length}>
      <AppText variant="caption">{t('transfer.unfinishedHint')}</AppText>
      <RowGroup>
        {options.slice(0, MAX_ROW_COUNT).map(({ id, label, ...rowProps }) => (
          <LinkRow key={id} title={label} {...rowProps} />
        ))}
        {otherOptions.length > 0 && (
          <LinkRow
            title={t('sessions.otherUnfinished', { count: otherOptions.length })}
            onPress={openSheet}
          />
        )}
      </RowGroup>
      <OptionSheet title={t('sessions.unfinished')} options={otherOptions} {...sheetProps} />
    </Section>
  );
}
