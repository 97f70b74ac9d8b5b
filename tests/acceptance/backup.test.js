import { act, screen } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import { createTestAccount } from '../support/createTestAccount';
import { createTestAdapters } from '../support/createTestAdapters';
import { pushNewerRecord } from '../support/newerRecord';
import { renderApp } from '../support/renderApp';
import { seedPhotoQuote } from '../support/seedPhotoQuote';
import {
  editOnOtherPhone,
  openTab,
  pressButton,
  toggleSwitch,
  waitForTextRemoval,
} from '../support/settingsDriver';

const SWITCH_NAME = 'Back up to my account';

const seedCustomer = ({ customerService }) =>
  customerService.saveCustomer({ name: 'Harbor Auto Body' });

const openSettings = async options => {
  const app = await renderApp({ seed: seedCustomer, ...options });
  await openTab(app.user, 'Settings');
  return app;
};

const openSettingsWithPushFault = fault => {
  const adapters = createTestAdapters();
  adapters.connection.failRequests({ route: 'POST /sync/push', ...fault });
  return openSettings({ adapters });
};

const openSettingsWithUploadFault = status => {
  const adapters = createTestAdapters();
  adapters.connection.failRequests({ route: 'POST /photos', status });
  return openSettings({ adapters, seed: seedPhotoQuote });
};

const setOnline = (adapters, isOnline) =>
  act(async () => adapters.network.setOnline(isOnline));

describe('backup in Settings', () => {
  it('shows how long ago the last backup finished', async () => {
    const { advanceTime } = await openSettings();
    await screen.findByText('Backed up just now');

    await advanceTime(2 * 60 * 1000);

    expect(screen.getByText('Backed up 2 minutes ago')).toBeOnTheScreen();
  });

  it('counts the changes that wait offline, and sends them on reconnection', async () => {
    const adapters = createTestAdapters();
    adapters.network.setOnline(false);
    await openSettings({ adapters });
    await screen.findByText('3 changes waiting');

    await setOnline(adapters, true);

    expect(await screen.findByText('Backed up just now')).toBeOnTheScreen();
  });

  it('sends the waiting changes on Retry after a failure', async () => {
    const { user, adapters, account } = await openSettingsWithPushFault({
      status: 500,
    });
    await screen.findByText(/^Backup didn’t finish/);

    adapters.connection.clearFaults();
    await pressButton(user, 'Retry');

    expect(adapters.server.listRecords(account.email)).toHaveLength(3);
  });

  it('counts a photo that is waiting although its quote is backed up', async () => {
    await openSettingsWithUploadFault(500);

    expect(await screen.findByText('1 photo waiting')).toBeOnTheScreen();
  });

  it('uploads a failed photo on Retry', async () => {
    const { user, adapters, account } = await openSettingsWithUploadFault(413);
    await screen.findByText(/^The upload didn’t finish/);

    adapters.connection.clearFaults();
    await pressButton(user, 'Retry');
    await screen.findByText('Backed up just now');

    expect(adapters.server.listPhotos(account.email)).toHaveLength(1);
  });

  it('says when the account is over its quota', async () => {
    await openSettingsWithPushFault({ status: 413, code: 'quota_exceeded' });

    expect(await screen.findByText(/backup space is full/)).toBeOnTheScreen();
  });

  it('turns backup off after confirmation', async () => {
    const { user } = await openSettings();

    await toggleSwitch(user, SWITCH_NAME);
    await pressButton(user, 'Turn off');

    expect(
      await screen.findByRole('switch', { name: SWITCH_NAME, checked: false }),
    ).toBeOnTheScreen();
  });

  it('uploads earlier work when backup is turned on', async () => {
    const { user, adapters, account } = await openSettings({
      seed: ({ syncService }) => syncService.setBackupEnabled(false),
    });
    expect(adapters.server.listRecords(account.email)).toHaveLength(0);

    await toggleSwitch(user, SWITCH_NAME);
    await screen.findByText('Backed up just now');

    expect(adapters.server.listRecords(account.email)).toHaveLength(2);
  });

  it.each(['Dashboard', 'Settings'])(
    'asks for an app update on the %s tab after a newer app saved a record',
    async tabName => {
      const { user, adapters } = await renderApp();
      await openTab(user, tabName);

      await act(async () => {
        const otherAdapters = createTestAdapters({ server: adapters.server });
        await pushNewerRecord(
          await createTestAccount({ adapters: otherAdapters }),
          'shop',
        );
      });

      expect(await screen.findByText('Update Coatbook')).toBeOnTheScreen();
    },
  );
});

describe('sync notices on the Dashboard', () => {
  /** Runs `edit(services, draft, phoneName)` on another phone, then on this one while it is offline. */
  const editOnBothPhones = async edit => {
    const app = await renderApp({ seed: services => seedQuote(services) });
    const { adapters, services, seeded: draft, advanceTime } = app;
    await advanceTime(1000);
    await setOnline(adapters, false);
    await editOnOtherPhone(adapters, otherServices =>
      edit(otherServices, draft, 'other'),
    );
    await edit(services, draft, 'this');
    await setOnline(adapters, true);
    return app;
  };

  const editNote = ({ quoteService }, { id }, note) =>
    quoteService.updateDraft(id, quote => ({ ...quote, note }));

  it('opens the draft that keeps the other version of a quote', async () => {
    const { user } = await editOnBothPhones(editNote);
    await screen.findByText('Q-0001 was changed on two phones');

    await pressButton(user, 'Open Q-0002');

    expect(
      await screen.findByRole('heading', { name: 'Quote Q-0002' }),
    ).toBeOnTheScreen();
  });

  it('reports a quote that both phones sent with different content', async () => {
    await editOnBothPhones(async (services, draft, phoneName) => {
      await editNote(services, draft, phoneName);
      await services.quoteStatusService.markSent(draft.id);
    });

    expect(
      await screen.findByText('Q-0001 was sent from two phones'),
    ).toBeOnTheScreen();
  });

  it('reports a renumbered draft', async () => {
    await editOnBothPhones(services => seedQuote(services));

    expect(await screen.findByText('Q-0002 is now Q-0003')).toBeOnTheScreen();
  });

  it('removes a dismissed notice for good', async () => {
    const { user, services } = await editOnBothPhones(editNote);

    await pressButton(user, 'Dismiss: Q-0001 was changed on two phones');
    await waitForTextRemoval('Q-0001 was changed on two phones');

    expect(await services.syncService.listNotices()).toEqual([]);
  });
});
