const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// These rules report differences of the browser, not defects on a phone.
const AXE_RULES = {
  // A row's subtitle is its accessibilityHint, which react-native-web drops.
  'label-content-name-mismatch': { enabled: false },
  // A phone's ScrollView needs no tab stop.
  'scrollable-region-focusable': { enabled: false },
};

/** Gives one line for each element of `page` that breaks a WCAG A or AA rule. */
const listAccessibilityViolations = async page => {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(
    options => window.axe.run(options),
    { runOnly: AXE_TAGS, rules: AXE_RULES, resultTypes: ['violations'] },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
};

module.exports = { listAccessibilityViolations };
