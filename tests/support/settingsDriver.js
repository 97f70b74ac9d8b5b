import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestAccount } from './createTestAccount';
import { createTestAdapters } from './createTestAdapters';

export const pressButton = async (user, name) =>
  user.press(await screen.findByRole('button', { name }));

export const selectOption = async (user, name) =>
  user.press(await screen.findByRole('radio', { name }));

export const toggleSwitch = async (user, name) =>
  user.press(await screen.findByRole('switch', { name }));

export const openTab = async (user, name) =>
  user.press(await screen.findByRole('tab', { name }));

export const openSettingsRow = async (user, name) => {
  await openTab(user, 'Settings');
  await pressButton(user, name);
};

/** Replaces the text of each field and leaves it. `textsByLabel` maps a label to its text. */
export const fillFields = async (user, textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.paste(await screen.findByLabelText(label), text);
  }
};

export const typeSearch = async (user, text) =>
  user.paste(await screen.findByRole('searchbox'), text);

export const waitForTextRemoval = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const selectCurrency = async (user, code) => {
  await pressButton(user, /^Currency/);
  await typeSearch(user, code);
  await selectOption(user, new RegExp(`, ${code}$`));
  await waitFor(() =>
    expect(screen.queryAllByRole('searchbox').length).toBe(0),
  );
};

/** Signs in on another phone, runs `edit(services)` there and backs the result up. */
export const editOnOtherPhone = ({ server }, edit) =>
  act(async () => {
    const { services } = await createTestAccount({
      adapters: createTestAdapters({ server }),
    });
    await services.syncService.syncNow();
    await edit(services);
    await services.syncService.syncNow();
    await services.close();
  });
