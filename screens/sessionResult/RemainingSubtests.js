import { SUBTEST_ICONS } from '../../components/subtestIcons';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SUBTESTS } from '../../domain/subtests';
import { useTranslator } from '../../providers/translator';

/** The subtests without a result, except the one that "Continue test" opens. */
export function RemainingSubtests({ session, resumedSubtest, onOpen, onAdd }) {
  const { t } = useTranslator();
  const subtests = SUBTESTS.filter((subtest) => !session[subtest] && subtest !== resumedSubtest);
  if (subtests.length === 0) return null;

  function renderRow(subtest) {
    const isSelected = session.selectedSubtests.includes(subtest);
    return (
      <LinkRow
        key={subtest}
        icon={SUBTEST_ICONS[subtest]}
        title={t(`subtests.names.${subtest}`)}
        description={t(isSelected ? 'sessions.notFinished' : 'sessions.addSubtest')}
        onPress={() => (isSelected ? onOpen(subtest) : onAdd(subtest))}
      />
    );
  }

  return (
    <Section title={t('sessions.otherSubtests')}>
      <RowGroup>{subtests.map(renderRow)}</RowGroup>
    </Section>
  );
}
