import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { ActionItemRow } from './ActionItemRow';

export function ActionSection({ title, field, items }) {
  if (items.length === 0) return null;
  return (
    <Section title={title} suffix={items.length}>
      <RowGroup>
        {items.map((item) => (
          <ActionItemRow key={item.id} field={field} item={item} />
        ))}
      </RowGroup>
    </Section>
  );
}
