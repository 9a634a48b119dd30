import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

/**
 * A single choice among `options`, each `{ value, label, icon? }`. With `isOptional`, pressing the
 * selected chip changes the value to null.
 */
export function ChoiceChips({ label, options, value, onChange, isOptional = false, isScrollable }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {options.map(({ value: optionValue, ...chipProps }) => {
        const isSelected = optionValue === value;
        return (
          <Chip
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            isSelected={isSelected}
            isStretched={!isScrollable}
            onPress={() => onChange(isSelected && isOptional ? null : optionValue)}
            {...chipProps}
          />
        );
      })}
    </ChipRow>
  );
}
