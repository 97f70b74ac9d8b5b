import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['font-size', 'line-height'];
const PIXEL_LENGTH_PATTERN = /^[\d.]+px$/;
const INLINE_TEXT_SELECTOR =
  '[style*="font-size"]:not([style*="MaterialDesignIcons"])';

const scaleDeclarations = ({ style }) =>
  SCALED_PROPERTIES.forEach(property => {
    const value = style?.getPropertyValue(property);
    if (PIXEL_LENGTH_PATTERN.test(value)) {
      style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  });

const listAppStyleRules = () =>
  [...document.styleSheets]
    .filter(sheet => !sheet.href)
    .flatMap(sheet => [...sheet.cssRules]);

/**
 * Simulates the system text size, which react-native-web ignores. Icons keep
 * their size. `allowFontScaling` and `maxFontSizeMultiplier` have no effect here.
 */
export const applyFontScale = settings => {
  const scaleText = () => {
    const { fontScale } = settings.get();
    document.documentElement.style.setProperty('--font-scale', fontScale);
    // react-native-web has no setter for this, and resets it to 1 on a resize.
    Dimensions.get('window').fontScale = fontScale;
    if (fontScale !== 1) {
      listAppStyleRules().forEach(scaleDeclarations);
      document
        .querySelectorAll(INLINE_TEXT_SELECTOR)
        .forEach(scaleDeclarations);
    }
  };

  scaleText();
  settings.subscribe(scaleText);
  Dimensions.addEventListener('change', scaleText);
  new MutationObserver(scaleText).observe(document.body, {
    childList: true,
    subtree: true,
  });
};
