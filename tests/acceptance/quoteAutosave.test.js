import { act, screen } from '@testing-library/react-native';

import { buildPartLine } from '../../dev/seed/lineItemBuilders';
import {
  addWheels,
  chooseColor,
  closeSheetWith,
  fillFields,
  openPreview,
  press,
  startQuote,
} from '../support/editorDriver';
import { renderApp } from '../support/renderApp';
import {
  findButton,
  findTotal,
  openDraft,
  readLineItems,
  renderDraft,
  renderNewQuote,
  setStorageFailure,
} from '../support/renderEditor';
import { openSecondDevice, syncDevices } from '../support/syncDevices';

describe('a restart with a line open', () => {
  const reopenDraft = async app => {
    await app.restartApp();
    await openDraft(app.user);
  };

  it('keeps text whose field still has the focus', async () => {
    const app = await renderNewQuote();
    await press(app.user, 'Add part');
    await fillFields(app.user, { Description: 'Gate', Length: '96' });
    await app.user.type(screen.getByLabelText('Width'), '48', {
      skipBlur: true,
    });

    await reopenDraft(app);

    expect(await findButton(/^Gate · \$256\.00 · 96 × 48/)).toBeOnTheScreen();
  });

  it('keeps the color of a new wheel line', async () => {
    const app = await renderNewQuote();
    await press(app.user, 'Add wheels');
    await chooseColor(app.user, 'Lip color', 'Candy Red');

    await reopenDraft(app);

    expect(screen.getByText('Lip: Candy Red')).toBeOnTheScreen();
  });

  it('leaves a part with an invalid length unpriced', async () => {
    const app = await renderDraft({ lineItems: [buildPartLine()] });
    await press(app.user, /^Valve cover/);
    await fillFields(app.user, { Length: '120abc' });

    await reopenDraft(app);

    expect(screen.getByText('Needs a size')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  const renderUnsavedChange = async () => {
    const app = await renderDraft();
    await setStorageFailure(app, 'writes');
    await addWheels(app.user);
    await screen.findByText('Not saved');
    return app;
  };

  it('keeps the change on the screen', async () => {
    await renderUnsavedChange();

    expect(await findTotal('$960.00')).toBeOnTheScreen();
  });

  it('stores the change on Retry saving', async () => {
    const app = await renderUnsavedChange();
    await setStorageFailure(app, 'none');

    await press(app.user, 'Retry saving');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
    expect(await readLineItems(app)).toHaveLength(2);
  });

  it('is shown in an open line', async () => {
    const app = await renderDraft();
    await press(app.user, /^4 × 18" wheels/);
    await setStorageFailure(app, 'writes');

    await press(app.user, 'Increase Quantity');

    expect(await findButton('Retry saving')).toBeOnTheScreen();
  });

  it('keeps the editor open on Back and Keep editing', async () => {
    const { user } = await renderUnsavedChange();

    await press(user, 'Back');
    await closeSheetWith(user, 'Keep editing');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('stores the change when the draft is reopened after Leave anyway', async () => {
    const app = await renderUnsavedChange();
    await press(app.user, 'Back');
    await closeSheetWith(app.user, 'Leave anyway');
    await setStorageFailure(app, 'none');

    await press(app.user, 'Edit');

    expect(await readLineItems(app)).toHaveLength(2);
  });

  it('keeps the outdated document from being previewed', async () => {
    const { user } = await renderUnsavedChange();

    await openPreview(user);
    await closeSheetWith(user, 'OK');

    expect(screen.queryByText('Share as PDF')).toBeNull();
  });
});

it('opens the editor on Retry after a failed load', async () => {
  const app = await renderApp();
  await screen.findByText('No quotes yet');
  await setStorageFailure(app, 'all');
  await startQuote(app.user);
  const retryButton = await findButton('Retry');
  await setStorageFailure(app, 'none');

  await app.user.press(retryButton);

  expect(await findButton('Add wheels')).toBeOnTheScreen();
});

describe('a change on another phone', () => {
  const changeOnSecondPhone = (app, change) =>
    act(async () => {
      const secondPhone = await openSecondDevice(app);
      await change(secondPhone.services, app.seeded.id);
      await syncDevices(secondPhone);
    });

  const markSent = ({ quoteStatusService }, quoteId) =>
    quoteStatusService.markSent(quoteId);

  const replaceLines =
    lineItems =>
    ({ quoteService }, quoteId) =>
      quoteService.updateDraft(quoteId, quote => ({ ...quote, lineItems }));

  it('locks an open line once the quote is sent', async () => {
    const app = await renderDraft();
    await press(app.user, /^4 × 18" wheels/);

    await changeOnSecondPhone(app, markSent);

    expect(await screen.findByText('Q-0001 has been sent')).toBeOnTheScreen();
  });

  it('leads from a locked editor to the sent quote', async () => {
    const app = await renderDraft();
    await changeOnSecondPhone(app, markSent);

    await press(app.user, 'View quote');

    expect(await findButton('Mark accepted')).toBeOnTheScreen();
  });

  it('says that the draft was deleted', async () => {
    const app = await renderDraft();

    await changeOnSecondPhone(app, ({ quoteService }, quoteId) =>
      quoteService.deleteDraft(quoteId),
    );

    expect(await screen.findByText('This draft was deleted')).toBeOnTheScreen();
  });

  it('says that the open line was removed', async () => {
    const app = await renderDraft();
    await press(app.user, /^4 × 18" wheels/);

    await changeOnSecondPhone(app, replaceLines([]));

    expect(await screen.findByText('This item was removed')).toBeOnTheScreen();
  });

  it('updates a field of the open line', async () => {
    const part = buildPartLine();
    const app = await renderDraft({ lineItems: [part] });
    await press(app.user, /^Valve cover/);

    await changeOnSecondPhone(app, replaceLines([{ ...part, lengthIn: 30 }]));

    expect(await screen.findByDisplayValue('30')).toBeOnTheScreen();
  });
});
