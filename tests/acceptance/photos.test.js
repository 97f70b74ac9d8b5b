import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { seedPhotoQuote } from '../support/seedPhotoQuote';

let app;

const findButton = name => screen.findByRole('button', { name });

const findHeading = name => screen.findByRole('heading', { name });

const pressButton = async name => app.user.press(await findButton(name));

const setOnline = isOnline =>
  act(async () => app.adapters.network.setOnline(isOnline));

const listServerPhotos = () =>
  app.adapters.server.listPhotos(app.account.email);

const openNewQuote = async () => {
  app = await renderApp();
  const [button] = await screen.findAllByRole('button', { name: 'New quote' });
  await app.user.press(button);
};

const seedAndListQuote = async options => {
  app = await renderApp({
    seed: (services, adapters) => seedPhotoQuote(services, adapters, options),
  });
  await waitFor(() =>
    expect(listServerPhotos()).toHaveLength(app.seeded.photos.length),
  );
  await app.user.press(await screen.findByRole('tab', { name: 'Quotes' }));
};

const addPhoto = async source => {
  await app.user.press(
    await screen.findByRole('button', { name: 'Add photo', disabled: false }),
  );
  await pressButton(source);
};

describe('adding a photo from the gallery', () => {
  beforeEach(openNewQuote);

  it('check 11: is pending offline and uploaded once back online', async () => {
    await setOnline(false);
    await addPhoto('Choose from gallery');
    expect(await findButton('Photo 1, Pending')).toBeOnTheScreen();

    await setOnline(true);

    expect(await findButton('Photo 1, Uploaded')).toBeOnTheScreen();
    expect(listServerPhotos()).toHaveLength(1);
  });

  it('shows a refused upload as failed, with a retry that works', async () => {
    app.adapters.connection.failRequests({
      route: 'POST /photos',
      status: 413,
      count: 1,
    });
    await addPhoto('Choose from gallery');
    await findButton('Photo 1, Failed');

    await pressButton('Retry upload of photo 1');

    expect(await findButton('Photo 1, Uploaded')).toBeOnTheScreen();
  });

  it('says so when the account has no storage left', async () => {
    app.adapters.connection.failRequests({
      route: 'POST /photos',
      status: 413,
      code: 'quota_exceeded',
    });

    await addPhoto('Choose from gallery');

    expect(await screen.findByText(/photo storage is full/)).toBeOnTheScreen();
  });

  it('attaches the photo to the line that is open', async () => {
    await pressButton('Add wheels');
    await findHeading('Wheels');

    await addPhoto('Choose from gallery');
    await findButton('Photo 1, Uploaded');

    const [{ quoteId }] = listServerPhotos();
    const quote = await app.services.quoteService.getQuoteForEditing(quoteId);
    expect(quote.photos).toMatchObject([{ lineItemId: quote.lineItems[0].id }]);
  });

  it('creates no draft when the gallery is canceled', async () => {
    app.adapters.imagePicker.setOutcome('canceled');
    const pickImage = jest.spyOn(app.adapters.imagePicker, 'pickImage');

    await addPhoto('Choose from gallery');
    await waitFor(() => expect(pickImage).toHaveBeenCalled());

    expect((await app.services.quoteService.listQuotes()).items).toEqual([]);
  });

  it.each([
    ['unreadable', /That picture couldn’t be saved/],
    ['failed', /Your gallery didn’t open/],
  ])('explains the picker outcome "%s"', async (outcome, expectedText) => {
    app.adapters.imagePicker.setOutcome(outcome);

    await addPhoto('Choose from gallery');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('taking a photo', () => {
  beforeEach(openNewQuote);

  it('returns to the quote with the photo', async () => {
    await addPhoto('Take photo');
    await findButton('Turn light on');

    await pressButton('Take photo');

    expect(await findButton('Photo 1, Uploaded')).toBeOnTheScreen();
  });

  it('switches the light', async () => {
    await addPhoto('Take photo');

    await pressButton('Turn light on');

    expect(await findButton('Turn light off')).toBeOnTheScreen();
  });

  it('offers the gallery after access is refused', async () => {
    app.adapters.camera.setRequestResult(false);
    await addPhoto('Take photo');
    await findHeading('Camera access is off');

    await pressButton('Choose from gallery');

    expect(await findButton('Photo 1, Uploaded')).toBeOnTheScreen();
  });

  it('starts the camera after access is granted in Settings', async () => {
    const { appState, camera, linking } = app.adapters;
    camera.setPermission('denied');
    await addPhoto('Take photo');
    await pressButton('Open Settings');
    expect(linking.settingsOpenCount).toBe(1);

    await act(async () => {
      appState.setForeground(false);
      camera.setPermission('granted');
      appState.setForeground(true);
    });

    expect(await findButton('Turn light on')).toBeOnTheScreen();
  });

  it('says so on a phone without a camera', async () => {
    app.adapters.camera.setCondition('unavailable');

    await addPhoto('Take photo');

    expect(await findHeading('No camera found')).toBeOnTheScreen();
  });

  it('starts a failed camera on Try again', async () => {
    app.adapters.camera.setCondition('failing');
    await addPhoto('Take photo');
    await findHeading('The camera didn’t start');
    app.adapters.camera.setCondition('working');

    await pressButton('Try again');

    expect(await findButton('Turn light on')).toBeOnTheScreen();
  });

  it('stays open after a failed capture', async () => {
    app.adapters.camera.setCondition('captureFailing');
    await addPhoto('Take photo');
    await findButton('Turn light on');

    await pressButton('Take photo');

    expect(await screen.findByText(/wasn’t taken/)).toBeOnTheScreen();
    expect(await findButton('Take photo')).toBeEnabled();
  });
});

describe('the photos of a saved quote', () => {
  const openDetail = () => pressButton(/Harbor Auto Body/);

  const openEditor = async () => {
    await openDetail();
    await pressButton('Edit');
    await findButton('Add photo');
  };

  it('open in a viewer that steps through them', async () => {
    await seedAndListQuote({ photoCount: 2 });
    await openDetail();
    await pressButton('Photo 1, Uploaded');

    await pressButton('Next photo');

    expect(await findHeading('Photo 2 of 2')).toBeOnTheScreen();
  });

  it('cannot be removed from a sent quote', async () => {
    await seedAndListQuote({ status: 'sent' });
    await openDetail();

    await pressButton('Photo 1, Uploaded');

    await findHeading('Photo 1 of 1');
    expect(screen.queryByLabelText('Remove photo')).not.toBeOnTheScreen();
  });

  it('are removed from a draft and from the server', async () => {
    await seedAndListQuote({ photoCount: 2 });
    await openEditor();
    await pressButton('Photo 1, Uploaded');

    await pressButton('Remove photo');
    await pressButton('Remove');

    expect(await screen.findByText('1 shown on the quote')).toBeOnTheScreen();
    await waitFor(() =>
      expect(listServerPhotos()).toMatchObject([
        { id: app.seeded.photos[1].id },
      ]),
    );
  });

  it('stop at 20, with a message', async () => {
    await seedAndListQuote({ photoCount: 20 });
    await openEditor();

    await pressButton('Add photo');

    expect(await findHeading('No room for more photos')).toBeOnTheScreen();
  });

  it('are downloaded once the phone is back online', async () => {
    await seedAndListQuote();
    await setOnline(false);
    await app.adapters.files.remove(
      await app.services.photoService.getFileUri(app.seeded.photos[0]),
    );
    await openDetail();
    await pressButton('Photo 1, Uploaded');
    await findHeading('Photo not on this phone yet');

    await setOnline(true);

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });
});
