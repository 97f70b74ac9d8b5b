const SCALED_PROPERTIES = ['font-size', 'line-height'];
const PIXEL_LENGTH_PATTERN = /^[\d.]+px$/;

const scaleDeclarations = ({ style }) =>
  SCALED_PROPERTIES.forEach(property => {
    const value = style?.getPropertyValue(property);
    if (PIXEL_LENGTH_PATTERN.test(value)) {
      style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  });

/**
 * Simulates the system text size, which react-native-web ignores, by scaling
 * the sizes that StyleSheet.create declares. Icons set theirs inline and keep
 * it. `allowFontScaling` and `maxFontSizeMultiplier` have no effect here.
 */
export const applyFontScale = settings => {
  const scaleStyleSheets = () => {
    const { fontScale } = settings.get();
    document.documentElement.style.setProperty('--font-scale', fontScale);
    if (fontScale !== 1) {
      [...document.styleSheets]
        .filter(sheet => !sheet.href)
        .flatMap(sheet => [...sheet.cssRules])
        .forEach(scaleDeclarations);
    }
  };

  settings.subscribe(scaleStyleSheets);
  // A screen's module, and so its styles, loads when the screen first renders.
  new MutationObserver(scaleStyleSheets).observe(document.body, {
    childList: true,
    subtree: true,
  });
};
