import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SelectionMark } from '../../components/ui/SelectionMark';
import { useTranslator } from '../../providers/translator';

const CHOICES = { keepMine: false, useNewer: true };

/** Asks whether the file's newer records replace the stored ones. */
export function VersionChoice({ value, onChange }) {
  const { t } = useTranslator();
  return (
    <Section title={t('transfer.versionQuestion')}>
      <RowGroup role="radiogroup" aria-label={t('transfer.versionQuestion')}>
        {Object.entries(CHOICES).map(([name, choiceValue]) => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={choiceValue === value}
            title={t(`transfer.${name}`)}
            description={t(`transfer.${name}Hint`)}
            trailing={<SelectionMark type="radio" isChecked={choiceValue === value} />}
            onPress={() => onChange(choiceValue)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
