const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

const fillCredentials = async (page, { email, password }) => {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
};

const signIn = async (page, credentials) => {
  await fillCredentials(page, credentials);
  await clickButton(page, 'Sign in');
};

const openDeleteAccount = async page => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Delete account and data');
  await page.getByText('This can’t be undone').waitFor();
};

const deleteAccount = async page => {
  await openDeleteAccount(page);
  await clickButton(page, 'Delete account and data');
  await clickButton(page, 'Delete forever');
};

module.exports = {
  clickButton,
  deleteAccount,
  fillCredentials,
  openDeleteAccount,
  signIn,
};
