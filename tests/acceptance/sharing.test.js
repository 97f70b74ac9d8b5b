import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import { renderApp } from '../support/renderApp';

let app;

const pressButton = async name =>
  app.user.press(await screen.findByRole('button', { name, disabled: false }));

const getStoredQuote = async () =>
  (await app.services.quoteService.getQuoteDetails(app.seeded.id)).quote;

const layOutDocument = height =>
  fireEvent(screen.getByText('Prepared for'), 'layout', {
    nativeEvent: { layout: { width: 360, height } },
  });

beforeEach(async () => {
  app = await renderApp({ seed: services => seedQuote(services) });
  await app.user.press(await screen.findByRole('tab', { name: 'Quotes' }));
  await app.user.press(await screen.findByText('Harbor Auto Body'));
  await pressButton(/^Preview/);
  await screen.findByText('Prepared for');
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

it('reports a failed share', async () => {
  app.adapters.share.setOutcome('failed');

  await pressButton('Share as PDF');

  expect(await screen.findByText('The quote wasn’t shared')).toBeOnTheScreen();
});
