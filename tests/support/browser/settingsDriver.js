const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

const openTab = (page, name) => page.getByRole('tab', { name }).click();

const openSettingsRow = async (page, name) => {
  await openTab(page, 'Settings');
  await clickButton(page, name);
};

const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

module.exports = {
  clickButton,
  getField,
  openSettingsRow,
  openTab,
  waitForText,
};
