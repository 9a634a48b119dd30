import { BottomSheet } from './BottomSheet';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RadioRow } from './RadioRow';

/**
 * A sheet of `options`, each `{ label, onPress, description?, icon?, isDestructive?, isSelected? }`.
 * Options that have `isSelected` are radio buttons. Choosing one closes the sheet.
 */
export function OptionSheet({ options, onDismiss, ...sheetProps }) {
  function renderOption({ item: option }) {
    const { label, description, icon, isDestructive, isSelected } = option;
    const Row = isSelected === undefined ? ListRow : RadioRow;
    const color = isDestructive ? 'error' : undefined;
    return (
      <Row
        isChecked={isSelected}
        title={label}
        titleColor={color}
        description={description}
        leading={icon && <IconTile icon={icon} color={color} />}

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
