import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

describe('starting the app', () => {
  it('stays signed in after a restart without a connection', async () => {
    const { adapters, restartApp } = await renderApp();
    await screen.findByRole('tab', { name: 'Dashboard' });
    adapters.connection.setOffline(true);

    await restartApp();

    expect(
      await screen.findByRole('tab', { name: 'Dashboard' }),
    ).toBeOnTheScreen();
  });
});
