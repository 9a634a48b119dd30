import { Icon } from '../../components/ui/Icon';
import { LinkRow } from '../../components/ui/LinkRow';
import { OptionSheet } from '../../components/ui/OptionSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useSheet } from '../../components/ui/useSheet';
import { useTranslator } from '../../providers/translator';

/** Chooses between all `fields`, which is a `field` of null, and one of them. */
export function ExportScope({ fields, field, onChange }) {
  const { t } = useTranslator();
  const { openSheet, sheetProps } = useSheet();

  const allFields = { id: null, name: t('transfer.allFields') };
  const selected = field ?? allFields;
  const options = [allFields, ...fields].map(({ id, name, farmName }) => ({
    label: name,
    description: farmName,
    isSelected: id === selected.id,
    onPress: () => onChange(id),
  }));

  return (
    <Section title={t('transfer.scope')}>
      <RowGroup>
        <LinkRow
          icon="sprout-outline"
          title={selected.name}
          description={t(field ? 'transfer.oneFieldHint' : 'transfer.allFieldsHint')}
          trailing={<Icon name="chevron-down" />}
          onPress={openSheet}
        />
      </RowGroup>
      <OptionSheet title={t('transfer.scope')} options={options} {...sheetProps} />
    </Section>
  );
}
