import { sizes } from '../../theme/metrics';
import { Icon } from './Icon';

const ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
};

/** The visible state of a checkbox or a radio button. Its container is the control. */
export function SelectionMark({ type, isChecked, checkedColor = 'primary' }) {
  return (
    <Icon
      name={isChecked ? ICONS[type].checked : ICONS[type].unchecked}
      color={isChecked ? checkedColor : 'onSurfaceVariant'}
      size={sizes.iconLarge}
    />
  );
}
