import { useController } from 'react-hook-form';
import { ChoiceChips } from '../ui/ChoiceChips';
import { LabeledInput } from '../ui/LabeledInput';

/** An optional single choice bound to the form value `name`. */
export function FormChips({ control, name, label, hint, options }) {
  const { field } = useController({ control, name });
  return (
    <LabeledInput label={label} hint={hint}>
      <ChoiceChips
        isOptional
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </LabeledInput>
  );
}
