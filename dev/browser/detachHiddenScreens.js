const TRANSITION_DURATION_MS = 350;

/** An inactive tab would stay focusable behind the active one. */
function makeHiddenElementsInert() {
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

/** A covered screen would get layout events with no size, and its list would render every row. */
function dropLayoutEventsOfHiddenElements() {
  const isDisplayed = ({ target }) => target.getClientRects().length > 0;
  window.ResizeObserver = class extends window.ResizeObserver {
    constructor(callback) {
      super((entries, observer) => {
        if (entries.some(isDisplayed)) callback(entries.filter(isDisplayed), observer);
      });
    }
  };
}

/** Makes the browser treat a hidden screen as a phone treats a detached one. */
export function detachHiddenScreens() {
  makeHiddenElementsInert();
  dropLayoutEventsOfHiddenElements();
}
