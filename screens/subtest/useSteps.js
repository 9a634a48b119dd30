import { useState } from 'react';

/**
 * Tracks the visited steps, which are strings. The last of `getInitialSteps()` is shown first.
 * `goToPreviousStep` returns to the latest earlier step that `isAvailable`; it is null if none is.
 */
export function useSteps(getInitialSteps, isAvailable = () => true) {
  const [visitedSteps, setVisitedSteps] = useState(getInitialSteps);
  const previousStep = visitedSteps.slice(0, -1).findLast(isAvailable);

  /** Returning to a visited step forgets the steps after it. */
  function goToStep(step) {
    setVisitedSteps((steps) =>
      steps.includes(step) ? steps.slice(0, steps.indexOf(step) + 1) : [...steps, step],
    );
  }

  return {
    step: visitedSteps.at(-1),
    goToStep,
    goToPreviousStep: previousStep ? () => goToStep(previousStep) : null,
  };
}
