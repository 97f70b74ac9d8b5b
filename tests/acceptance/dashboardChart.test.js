import { fireEvent, screen } from '@testing-library/react-native';

import { renderQuoteHistory } from '../support/quoteHistory';

// The test clock stands on Friday 2027-01-15.
const HISTORY = [
  { date: '2027-01-05', status: 'accepted', priceCents: 30000 },
  { date: '2027-01-06', status: 'sent', priceCents: 20000 },
  { date: '2027-01-14', status: 'sent', priceCents: 15000 },
  { date: '2027-01-14', status: 'draft', priceCents: 99900 },
  // In the week of the first bar, but before the period.
  { date: '2026-12-28', status: 'sent', priceCents: 80000 },
];

describe('weekly chart', () => {
  it('starts on this week, without drafts', async () => {
    await renderQuoteHistory(HISTORY);

    expect(await screen.findByText('This week $150')).toBeOnTheScreen();
  });

  it('does not call it "This week" when the month began after Monday', async () => {
    await renderQuoteHistory(
      [
        { date: '2026-12-29', status: 'sent', priceCents: 80000 },
        { date: '2027-01-01', status: 'sent', priceCents: 20000 },
      ],
      {
        afterSeed: (_services, _quotes, { clock }) =>
          clock.set('2027-01-02T10:00:00-08:00'),
      },
    );

    expect(await screen.findByText('Since Jan 1 · $200')).toBeOnTheScreen();
  });

  it('names its currency when every sent quote is in another one', async () => {
    await renderQuoteHistory([{ status: 'sent' }], {
      afterSeed: ({ shopService }) => shopService.saveShop({ currency: 'EUR' }),
    });

    expect(
      await screen.findByText(
        'Send a quote in EUR and its value shows up here.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the value of a pressed week, also one without quotes', async () => {
    await renderQuoteHistory(HISTORY);
    const chart = await screen.findByRole('adjustable');

    fireEvent(chart, 'pressIn', { nativeEvent: { locationX: 5 } });
    fireEvent.press(chart);

    expect(screen.getByText('Week of Jan 1 · $0')).toBeOnTheScreen();
  });

  it('keeps the week on a screen reader’s activation, which has no position', async () => {
    await renderQuoteHistory(HISTORY);
    const chart = await screen.findByRole('adjustable');
    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    fireEvent.press(chart);

    expect(chart).toHaveAccessibilityValue({ text: 'Week of Jan 4 · $500' });
  });

  it('steps to the previous week for a screen reader', async () => {
    await renderQuoteHistory(HISTORY);
    const chart = await screen.findByRole('adjustable');

    fireEvent(chart, 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(chart).toHaveAccessibilityValue({ text: 'Week of Jan 4 · $500' });
  });
});
