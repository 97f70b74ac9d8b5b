import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/usePressGuard';
import { renderApp } from '../support/renderApp';
import { seedPhotoQuote } from '../support/seedPhotoQuote';

const SLOW_STORAGE_MS = 2000;

let app;

const pressButton = async name =>
  app.user.press(await screen.findByRole('button', { name, disabled: false }));

const setOnline = isOnline =>
  act(async () => app.adapters.network.setOnline(isOnline));

const getStoredQuote = async () =>
  (await app.services.quoteService.getQuoteDetails(app.seeded.id)).quote;

const layOutDocument = height =>
  fireEvent(screen.getByText('Prepared for'), 'layout', {
    nativeEvent: { layout: { width: 360, height } },
  });

const openPreview = async () => {
  await app.user.press(await screen.findByRole('tab', { name: 'Quotes' }));
  await app.user.press(await screen.findByText('Harbor Auto Body'));
  await pressButton(/^Preview/);
  await screen.findByText('Prepared for');
};

describe('a complete draft', () => {
  beforeEach(async () => {
    app = await renderApp({ seed: services => seedQuote(services) });
    await openPreview();
  });

  it('marks a draft as sent when its PDF share completes (acceptance check 7)', async () => {
    await pressButton('Share as PDF');

    await screen.findByRole('button', { name: 'Share again' });
    expect(await getStoredQuote()).toMatchObject({
      status: 'sent',
      validUntil: '2027-02-14',
    });
  });

  it('keeps a draft when the share sheet is canceled (acceptance check 8)', async () => {
    app.adapters.share.setOutcome('canceled');

    await pressButton('Share as PDF');

    await screen.findByText(/still a draft/);
    expect(await getStoredQuote()).toMatchObject({
      status: 'draft',
      validUntil: null,
    });
  });

  it('offers Mark as sent after a share reported as canceled', async () => {
    app.adapters.share.setOutcome('canceled');
    await pressButton('Share as PDF');

    await pressButton('Mark as sent');

    expect(
      await screen.findByRole('button', { name: 'Mark accepted' }),
    ).toBeOnTheScreen();
  });

  it('shares an image 1080 px wide', async () => {
    layOutDocument(600);

    await pressButton('Share as image');

    await screen.findByRole('button', { name: 'Share again' });
    expect(app.adapters.viewCapture.captures).toMatchObject([
      { width: 1080, height: 1800 },
    ]);
  });

  it('offers the PDF for a quote too long for one image', async () => {
    layOutDocument(3000);
    await pressButton('Share as image');
    await screen.findByText('Too long for one image');

    await pressButton('Share the PDF');

    await waitFor(() =>
      expect(app.adapters.share.requests).toMatchObject([
        { mimeType: 'application/pdf' },
      ]),
    );
  });

  it('is shared without a connection', async () => {
    await setOnline(false);

    await pressButton('Share as PDF');

    expect(await screen.findByText('Marked as sent')).toBeOnTheScreen();
  });

  it('reports a failed share', async () => {
    app.adapters.share.setOutcome('failed');

    await pressButton('Share as PDF');

    expect(
      await screen.findByText('The quote wasn’t shared'),
    ).toBeOnTheScreen();
  });

  it('is marked as sent once when a second tap comes during a slow save', async () => {
    app.adapters.share.setOutcome('canceled');
    await pressButton('Share as PDF');
    const markSentButton = await screen.findByText('Mark as sent');
    app.adapters.storageFaults.set({ delayMs: SLOW_STORAGE_MS });

    await app.user.press(markSentButton);
    await app.advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await app.user.press(markSentButton);
    app.adapters.storageFaults.set({ delayMs: 0 });
    await app.advanceTime(SLOW_STORAGE_MS);

    expect(await getStoredQuote()).toMatchObject({ status: 'sent' });
    expect(screen.queryByText(/already sent/)).toBeNull();
  });

  it('names the day of an earlier share that Mark as sent would record', async () => {
    app.adapters.share.setOutcome('canceled');
    await pressButton('Share as PDF');
    await screen.findByText('Mark as sent');
    await pressButton('Back');

    app.adapters.clock.set('2027-01-18T10:00:00-08:00');
    await pressButton(/^Preview/);

    expect(await screen.findByText(/go out on Jan 15/)).toBeOnTheScreen();
  });
});

it('adds a photo to the preview once it can be downloaded, as the PDF does', async () => {
  app = await renderApp({ seed: seedPhotoQuote });
  const [photo] = app.seeded.photos;
  const { photoService } = app.services;
  await waitFor(async () =>
    expect(await photoService.getUploadState(photo.id)).toBe('uploaded'),
  );
  await setOnline(false);
  await app.adapters.files.remove(await photoService.getFileUri(photo));
  await openPreview();

  await setOnline(true);

  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
});
