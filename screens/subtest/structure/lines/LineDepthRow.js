import { IconButton } from '../../../../components/ui/IconButton';
import { formatNumberInput } from '../../../../domain/numberInput';
import { stepDepth } from '../../../../domain/structureForm';
import { useTranslator } from '../../../../providers/translator';
import { DepthInputRow } from './DepthInputRow';

/** Edits the depth of the selected line. */
export function LineDepthRow({ editor: { lines, selectedLine, setSelectedDepth } }) {
  const { t, decimalSeparator } = useTranslator();
  const lineIndex = lines.indexOf(selectedLine);

  function renderStepButton({ icon, label, stepCm }) {
    const depthText = formatNumberInput(stepDepth(lines, lineIndex, stepCm), decimalSeparator);
    return (
      <IconButton
        isRepeatable
        icon={icon}
        label={label}
        containerColor="surfaceVariant"
        onPress={() => setSelectedDepth(depthText)}
      />
    );
  }

  return (
    <DepthInputRow
      label={t('structure.lineDepth', { number: lineIndex + 1 })}
      value={selectedLine.depthText}
      onChangeText={setSelectedDepth}
      hasError={selectedLine.depthText !== '' && selectedLine.errorCode !== undefined}
      before={renderStepButton({ icon: 'minus', label: t('structure.decreaseDepth'), stepCm: -1 })}
      after={renderStepButton({ icon: 'plus', label: t('structure.increaseDepth'), stepCm: 1 })}
    />
  );
}
