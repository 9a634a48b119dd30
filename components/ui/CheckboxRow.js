import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

export function CheckboxRow({ isChecked, disabled = false, ...rowProps }) {
  const checkedColor = disabled ? 'outline' : 'primary';
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      disabled={disabled}
      trailing={<SelectionMark type="checkbox" isChecked={isChecked} checkedColor={checkedColor} />}
      {...rowProps}
    />
  );
}
