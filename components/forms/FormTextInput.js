import { useController } from 'react-hook-form';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../domain/limits';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { InputBox } from '../ui/InputBox';
import { LabeledInput } from '../ui/LabeledInput';
import { useErrorMessage } from './useErrorMessage';

const MAX_SUGGESTION_COUNT = 12;

/**
 * A text input bound to the form value `name`. `limits` and `maxLength` appear in its error
 * message; the input itself truncates nothing. `suggestions` are offered while it is empty.
 */
export function FormTextInput({
  control,
  name,
  label,
  hint,
  limits,
  multiline = false,
  maxLength = multiline ? MAX_NOTES_LENGTH : MAX_NAME_LENGTH,
  suggestions = [],
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name });
  const getErrorMessage = useErrorMessage();
  const text = field.value ?? '';
  const errorMessage = getErrorMessage(fieldState.error?.message, { text, limits, maxLength });

  return (
    <LabeledInput label={label} hint={hint} errorMessage={errorMessage}>
      <InputBox
        aria-label={label}
        value={text}
        onChangeText={field.onChange}
        unit={limits?.unit}
        multiline={multiline}
        hasError={fieldState.invalid}
        {...inputProps}
      />
      {text === '' && suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => field.onChange(suggestion)} />
          ))}
        </ChipRow>
      )}
    </LabeledInput>
  );
}
