import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSubtest } from './subtestContext';

/**
 * Makes the header's Back and Android Back call `goToPreviousStep`, if there is one. Otherwise
 * they close the screen once its draft is saved.
 */
export function useStepBack(goToPreviousStep) {
  const navigation = useNavigation();
  const { isDraftUnsaved, confirmExit } = useSubtest();

  usePreventRemove(Boolean(goToPreviousStep) || isDraftUnsaved, async ({ data: { action } }) => {
    if (action.type !== 'GO_BACK') navigation.dispatch(action);
    else if (goToPreviousStep) goToPreviousStep();
    else if (await confirmExit()) navigation.dispatch(action);
  });
}
