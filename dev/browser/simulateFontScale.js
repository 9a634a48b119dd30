import { Dimensions } from 'react-native';

/** react-native-web drops the scaling props, so they are read from the element's React owner. */
function getScaleLimit(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  for (let fiber = element[fiberKey].return; typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Enlarges text as a phone's font size setting does. */
export function simulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;

  const scaleNewText = () => {
    for (const element of document.querySelectorAll('#root [dir=auto]:not([data-scaled])')) {
      const scale = Math.min(fontScale, getScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaledStyle = {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      };
      element.dataset.scaled = 'true';
      // Unlike an inline style, a finished animation survives React's updates.
      element.animate(scaledStyle, { fill: 'forwards' });
    }
  };
  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
