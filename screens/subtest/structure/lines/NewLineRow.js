import { IconButton } from '../../../../components/ui/IconButton';
import { validateNewDepth } from '../../../../domain/structureForm';
import { useTranslator } from '../../../../providers/translator';
import { useSubtest } from '../../subtestContext';
import { DepthInputRow } from './DepthInputRow';

/** Adds a line by its depth, without a gesture. */
export function NewLineRow({ editor }) {
  const { t } = useTranslator();
  const {
    values: { newDepthText },
    updateValues,
  } = useSubtest();
  const errorCode = validateNewDepth(newDepthText, editor.lines);
  const canAdd = editor.canAddLine && !errorCode;

  function addLine() {
    if (canAdd) editor.addLineAtDepth(newDepthText);
  }

  return (
    <DepthInputRow
      label={t('structure.newLineDepth')}
      value={newDepthText}
      onChangeText={(text) => updateValues({ newDepthText: text })}
      onSubmitEditing={addLine}
      hasError={errorCode !== undefined && errorCode !== 'required'}
      after={
        <IconButton
          icon="check"
          label={t('structure.addLine')}
          color="onPrimary"
          containerColor={canAdd ? 'primary' : 'surfaceVariant'}
          disabled={!canAdd}
          onPress={addLine}
        />
      }
    />
  );
}
