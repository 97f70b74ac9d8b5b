import { act, screen } from '@testing-library/react-native';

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

const mockPreferenceRead = ({ preferences }, readPreferences) => {
  const { getItem } = preferences;
  jest
    .spyOn(preferences, 'getItem')
    .mockImplementation(key =>
      key.startsWith('accountPreferences') ? readPreferences() : getItem(key),
    );
};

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

  it('shows no figures until the remembered period is known', async () => {
    const { adapters, advanceTime, restartApp } = await renderQuoteHistory(
      HISTORY,
    );
    mockPreferenceRead(adapters, () => new Promise(() => {}));

    await restartApp();
    await screen.findByText('Ridgeway Coatings');
    await advanceTime(1000);

    expect(screen.queryByText('Value accepted')).not.toBeOnTheScreen();
  });

  it('changes the period when the remembered one cannot be read', async () => {
    const { adapters, press, restartApp } = await renderQuoteHistory(HISTORY);
    mockPreferenceRead(adapters, () => Promise.reject(new Error('I/O error')));
    await restartApp();

    await press('90 days', 'radio');

    expect(await screen.findByText('of $5,450 sent')).toBeOnTheScreen();
  });

  it('has its own wording for a period without quotes', async () => {
    await renderQuoteHistory([HISTORY[0]]);

    expect(
      await screen.findByText('Nothing quoted this month'),
    ).toBeOnTheScreen();
  });

  it('opens the unfiltered history from a period without quotes', async () => {
    const { press } = await renderQuoteHistory([HISTORY[0]]);
    await press('Quotes', 'tab');
    await press('Draft', 'radio');
    await press('Dashboard', 'tab');

    await press('See all quotes');

    await expectQuoteCards(['Q-0001']);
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
