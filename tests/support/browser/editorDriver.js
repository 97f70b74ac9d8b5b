const { createEditorFlows } = require('../editorFlows');

const getControls = page => {
  const sheet = page.locator('[aria-modal="true"]');
  const pressWithin = (scope, name, role) =>
    scope.getByRole(role, { name, exact: true }).first().click();

  return {
    press: (name, role) => pressWithin(page, name, role),
    pressInSheet: (name, role) => pressWithin(sheet.last(), name, role),
    type: (name, text) =>
      page
        .getByRole('textbox', { name, exact: true })
        .or(page.getByRole('searchbox', { name, exact: true }))
        .fill(text),
    waitUntilSheetCloses: () => sheet.first().waitFor({ state: 'detached' }),
  };
};

/** Each flow takes Playwright's `page` first. */
module.exports = createEditorFlows(getControls);
