import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

export function RadioRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      trailing={<SelectionMark type="radio" isChecked={isChecked} />}
      {...rowProps}
    />
  );
}
