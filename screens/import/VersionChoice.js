import { RadioRow } from '../../components/ui/RadioRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useTranslator } from '../../providers/translator';

const CHOICES = { keepMine: false, useNewer: true };

/** Asks whether the file's newer records replace the stored ones. */
export function VersionChoice({ value, onChange }) {
  const { t } = useTranslator();
  return (
    <Section title={t('transfer.versionQuestion')}>
      <RowGroup role="radiogroup" aria-label={t('transfer.versionQuestion')}>
        {Object.entries(CHOICES).map(([name, choiceValue]) => (
          <RadioRow
            key={name}
            isChecked={choiceValue === value}
            title={t(`transfer.${name}`)}
            description={t(`transfer.${name}Hint`)}

            onPress={() => onChange(choiceValue)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
