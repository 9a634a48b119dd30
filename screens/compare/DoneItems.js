import { ActionItemText } from '../../components/measures/ActionItemText';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SelectionMark } from '../../components/ui/SelectionMark';
import { useTranslator } from '../../providers/translator';

export function DoneItems({ items }) {
  const { t } = useTranslator();
  const mark = <SelectionMark type="checkbox" isChecked checkedColor="good" />;
  const rows = items.map((item) => <ActionItemText key={item.id} item={item} leading={mark} />);
  return (
    <Section title={t('compare.doneBetween')}>
      {rows.length > 0 ? (
        <RowGroup>{rows}</RowGroup>
      ) : (
        <Notice message={t('compare.nothingDone')} />
      )}
    </Section>
  );
}
