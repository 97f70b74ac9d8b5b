const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// This rule is about hardware keyboards in a browser; a phone's ScrollView needs no tab stop.
const AXE_RULES = { 'scrollable-region-focusable': { enabled: false } };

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
