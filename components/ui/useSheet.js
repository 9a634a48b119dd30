import { useState } from 'react';

/** Returns `openSheet` and the `sheetProps` that show and dismiss a sheet. */
export function useSheet() {
  const [isVisible, setIsVisible] = useState(false);
  return {
    openSheet: () => setIsVisible(true),
    sheetProps: { isVisible, onDismiss: () => setIsVisible(false) },
  };
}
