import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useTranslator } from '../../providers/translator';

/** A saved subtest under its name and its Edit button. */
export function SubtestSection({ session, subtest, onEdit, children }) {
  const { t } = useTranslator();
  const name = t(`subtests.names.${subtest}`);
  const editButton = (
    <Button
      variant="text"
      icon="pencil-outline"
      label={t('common.edit')}
      aria-label={t('sessions.editSubtest', { subtest: name })}
      onPress={() => onEdit(subtest)}
    />
  );
  return (
    <Section title={name} action={editButton}>
      {session.draftSubtests.includes(subtest) && <Notice message={t('sessions.unsavedChanges')} />}
      {children}
    </Section>
  );
}
