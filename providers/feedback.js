import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns `showSnackbar({ message, action?: { label, onPress } })`, `hideSnackbar()` and
 * `askConfirmation({ title, message, confirmLabel, cancelLabel?, isDestructive? })`, which resolves
 * to whether the user confirmed.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
