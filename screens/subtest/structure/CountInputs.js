import { useErrorMessage } from '../../../components/forms/useErrorMessage';
import { NumberRow } from '../../../components/ui/NumberRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { NUMBER_LIMITS } from '../../../domain/limits';
import { COUNT_NAMES, parseCount } from '../../../domain/structureForm';
import { useTranslator } from '../../../providers/translator';
import { useSubtest } from '../subtestContext';

export function CountInputs() {
  const { t } = useTranslator();
  const { values, updateValues } = useSubtest();
  const getErrorMessage = useErrorMessage();
  return (
    <RowGroup>
      {COUNT_NAMES.map((name) => (
        <NumberRow
          key={name}
          label={t(`structure.${name}`)}
          inputMode="numeric"
          value={values[name]}
          onChangeText={(text) => updateValues({ [name]: text })}
          errorMessage={getErrorMessage(parseCount(name, values[name]).errorCode, {
            limits: NUMBER_LIMITS[name],
          })}
        />
      ))}
    </RowGroup>
  );
}
