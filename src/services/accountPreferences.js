// One entry holds all of an account's preferences, so one call removes them.
const getStorageKey = accountId => `accountPreferences:${accountId}`;

export const readAccountPreferences = async (preferences, accountId) =>
  JSON.parse(await preferences.getItem(getStorageKey(accountId))) ?? {};

export const writeAccountPreferences = (preferences, accountId, values) =>
  preferences.setItem(getStorageKey(accountId), JSON.stringify(values));

export const removeAccountPreferences = (preferences, accountId) =>
  preferences.removeItem(getStorageKey(accountId));
