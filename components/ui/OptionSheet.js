import { BottomSheet } from './BottomSheet';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

/**
 * A sheet of `options`, each `{ label, onPress, description?, icon?, isDestructive?, isSelected? }`.
 * Options that have `isSelected` are radio buttons. Choosing one closes the sheet.
 */
export function OptionSheet({ options, onDismiss, ...sheetProps }) {
  function renderOption({ item: option }) {
    const { label, description, icon, isDestructive, isSelected } = option;
    const isRadio = isSelected !== undefined;
    const color = isDestructive ? 'error' : undefined;
    return (
      <ListRow
        role={isRadio ? 'radio' : 'button'}
        aria-checked={isSelected}
        title={label}
        titleColor={color}
        description={description}
        leading={icon && <IconTile icon={icon} color={color} />}
        trailing={isRadio && <SelectionMark type="radio" isChecked={isSelected} />}
        onPress={() => {
          onDismiss();
          return option.onPress();
        }}
      />
    );
  }

  return (
    <BottomSheet data={options} renderItem={renderOption} onDismiss={onDismiss} {...sheetProps} />
  );
}
