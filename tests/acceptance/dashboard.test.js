import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import { expectQuoteCards, renderQuoteHistory } from '../support/quoteHistory';

// The test clock stands on Friday 2027-01-15.
const HISTORY = [
  { date: '2026-11-10', status: 'accepted', priceCents: 400000 },
  { date: '2026-12-28', status: 'sent', priceCents: 80000 },
  { date: '2027-01-05', status: 'accepted', priceCents: 30000 },
  { date: '2027-01-06', status: 'sent', priceCents: 20000 },
  { date: '2027-01-14', status: 'sent', priceCents: 15000 },
  { date: '2027-01-14', status: 'draft', priceCents: 99900 },
];

describe('a new shop (acceptance check 1)', () => {
  it('shows "No quotes yet" on the Dashboard', async () => {
    await renderQuoteHistory([]);

    expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
  });

  it.each([
    ['Quotes', /Every job you price is kept here/],
    ['Customers', 'No customers yet'],
  ])('has an empty %s list', async (tabName, expectedText) => {
    const { press } = await renderQuoteHistory([]);

    await press(tabName, 'tab');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['New quote', 'Price your first job'])(
    'opens the editor from "%s"',
    async buttonName => {
      const { press } = await renderQuoteHistory([]);

      await press(buttonName);

      expect(
        await screen.findByRole('button', { name: 'Add wheels' }),
      ).toBeOnTheScreen();
    },
  );
});

describe('figures', () => {
  it.each([
    ['This month', '$300', 'of $650 sent', '33%'],
    ['30 days', '$300', 'of $1,450 sent', '25%'],
    ['90 days', '$4,300', 'of $5,450 sent', '40%'],
  ])('sums %s', async (period, acceptedText, sentText, rateText) => {
    const { press } = await renderQuoteHistory(HISTORY);

    await press(period, 'radio');

    expect(
      await screen.findByLabelText(
        `Value accepted, ${acceptedText}, ${sentText}`,
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText(rateText)).toBeOnTheScreen();
  });

  it('shows a dash for the acceptance rate when nothing was sent', async () => {
    await renderQuoteHistory([{ status: 'draft' }]);

    expect(await screen.findByText('—')).toBeOnTheScreen();
  });

  it('remembers the period after a restart', async () => {
    const { press, restartApp } = await renderQuoteHistory(HISTORY);
    await press('90 days', 'radio');

    await restartApp();

    expect(
      await screen.findByRole('radio', { name: '90 days', checked: true }),
    ).toBeOnTheScreen();
  });

  it('has its own wording for a period without quotes', async () => {
    await renderQuoteHistory([HISTORY[0]]);

    expect(
      await screen.findByText('Nothing quoted this month'),
    ).toBeOnTheScreen();
  });

  it('reports another currency separately', async () => {
    await renderQuoteHistory([{ status: 'accepted', priceCents: 30000 }], {
      afterSeed: async services => {
        await services.shopService.saveShop({ currency: 'EUR' });
        await seedQuote(services, { status: 'sent' });
      },
    });

    expect(await screen.findByText('of €480 sent')).toBeOnTheScreen();
    expect(
      screen.getByText('Also in USD: $300 accepted of $300 sent.'),
    ).toBeOnTheScreen();
  });
});

describe('status counts', () => {
  it('opens exactly the quotes that were counted', async () => {
    const { press } = await renderQuoteHistory(HISTORY);

    await press('Sent: 2 quotes');

    await expectQuoteCards(['Q-0005', 'Q-0004']);
  });

  it('replaces an earlier search when the same count is pressed again', async () => {
    const { press, user } = await renderQuoteHistory(HISTORY);
    await press('Sent: 2 quotes');
    await user.paste(await screen.findByRole('searchbox'), 'zephyr');
    await press('Dashboard', 'tab');

    await press('Sent: 2 quotes');

    await expectQuoteCards(['Q-0005', 'Q-0004']);
  });
});

describe('weekly chart', () => {
  it('starts on this week, without drafts', async () => {
    await renderQuoteHistory(HISTORY);

    expect(await screen.findByText('This week $150')).toBeOnTheScreen();
  });

  it('shows the value of a pressed week, also one without quotes', async () => {
    await renderQuoteHistory(HISTORY);
    const chart = await screen.findByRole('adjustable');

    fireEvent(chart, 'pressIn', { nativeEvent: { locationX: 5 } });
    fireEvent.press(chart);

    expect(screen.getByText('Week of Jan 1 · $0')).toBeOnTheScreen();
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

describe('Follow up', () => {
  const UNANSWERED = [
    '2027-01-12',
    '2026-12-18',
    '2027-01-04',
    '2027-01-08',
  ].map(date => ({ date, status: 'sent' }));

  it('lists only quotes unanswered for three days', async () => {
    await renderQuoteHistory(HISTORY);

    await expectQuoteCards(['Q-0002', 'Q-0004']);
  });

  it('says when a quote expires', async () => {
    await renderQuoteHistory(UNANSWERED);

    expect(
      await screen.findByText('Q-0002 · Expires in 2 days'),
    ).toBeOnTheScreen();
  });

  it('shows all of them under See all, soonest to expire first', async () => {
    const { press } = await renderQuoteHistory(UNANSWERED);

    await press('See all 4');

    await expectQuoteCards(['Q-0002', 'Q-0003', 'Q-0004', 'Q-0001']);
  });

  it('drops a quote once it is accepted', async () => {
    const { press } = await renderQuoteHistory(HISTORY);
    await press(/Q-0002/);

    await press('Mark accepted');
    await press('Back');

    await expectQuoteCards(['Q-0004']);
  });
});

describe('states', () => {
  it('shows a notice while offline', async () => {
    const { adapters } = await renderQuoteHistory(HISTORY);

    await act(async () => adapters.network.setOnline(false));

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('recovers from a failed read with Retry', async () => {
    const { adapters, press } = await renderQuoteHistory(HISTORY);
    await screen.findByText('of $650 sent');
    adapters.storageFaults.set({ failure: 'all' });
    await press('90 days', 'radio');
    await screen.findByText('This didn’t load');
    adapters.storageFaults.set({ failure: 'none' });

    await press('Retry');

    expect(await screen.findByText('of $5,450 sent')).toBeOnTheScreen();
  });
});
