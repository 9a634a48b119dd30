const TRANSITION_DURATION_MS = 350;

/** A phone detaches an inactive tab. In a browser it would stay focusable behind the active one. */
export function detachHiddenScreens() {
  function handleMutation({ target }) {
    const updateInertState = () => (target.inert = target.ariaHidden === 'true');
    if (target.inert) updateInertState();
    else setTimeout(updateInertState, TRANSITION_DURATION_MS);
  }

  new MutationObserver((mutations) => mutations.forEach(handleMutation)).observe(document.body, {
    subtree: true,
    attributeFilter: ['aria-hidden'],
  });
}
