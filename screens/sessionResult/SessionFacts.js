import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { listSessionFacts } from '../../domain/descriptions';
import { useTranslator } from '../../providers/translator';

export function SessionFacts({ session }) {
  const translator = useTranslator();
  const { t } = translator;
  const facts = listSessionFacts(session, translator);
  if (facts.length === 0 && session.notes === null) return null;

  return (
    <Section title={t('sessions.about')}>
      <RowGroup>
        {facts.map(({ label, value }) => (
          <ListRow key={label} title={label} value={<AppText>{value}</AppText>} />
        ))}
        {session.notes !== null && (
          <ListRow title={t('common.notes')} description={session.notes} />
        )}
      </RowGroup>
    </Section>
  );
}
