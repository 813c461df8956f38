/**
 * Runs in the page. Scales text as a phone's font size setting does, which react-native-web does
 * not: by `fontScale`, within each Text's allowFontScaling and maxFontSizeMultiplier.
 */
export function scaleText(fontScale) {
  function findScaleLimit(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const elements = [...document.querySelectorAll('[dir="auto"], span, input, textarea')];
  const scaledStyles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, findScaleLimit(element));
    const scaleLength = (length) => `${parseFloat(length) * scale}px`;
    return {
      fontSize: scaleLength(fontSize),
      lineHeight: lineHeight === 'normal' ? lineHeight : scaleLength(lineHeight),
    };
  });
  elements.forEach((element, index) => Object.assign(element.style, scaledStyles[index]));
}
