import { screen, waitFor } from '@testing-library/react-native';

import { openQuoteDetail } from '../support/quoteHistory';

describe('Undo after Mark accepted', () => {
  const acceptQuote = async () => {
    const app = await openQuoteDetail([{ status: 'sent' }]);
    await app.press('Mark accepted');
    await screen.findByText('Undo (10)');
    return app;
  };

  it('counts down', async () => {
    const { advanceTime } = await acceptQuote();

    await advanceTime(3000);

    expect(screen.getByText('Undo (7)')).toBeOnTheScreen();
  });

  it('returns the quote to sent within 10 seconds', async () => {
    const { advanceTime, press } = await acceptQuote();
    await advanceTime(9000);

    await press('Undo');

    expect(await screen.findByLabelText('Accepted: Not yet')).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap', async () => {
    const { advanceTime, press } = await acceptQuote();

    await press('Undo');
    await advanceTime(1000);

    expect(screen.getByLabelText(/^Accepted: 10:00/)).toBeOnTheScreen();
  });

  it('does not accept again when a double tap on Undo reaches Mark accepted', async () => {
    const { advanceTime, press } = await acceptQuote();
    await advanceTime(1000);

    await press('Undo');
    await press('Mark accepted');
    await advanceTime(1000);

    expect(screen.getByText('Back to sent')).toBeOnTheScreen();
  });

  it('works from the list, after leaving the quote', async () => {
    const { advanceTime, press } = await acceptQuote();
    await press('Back');
    await advanceTime(1000);

    await press('Undo');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Q-0001/ })).toHaveTextContent(
        /Sent$/,
      ),
    );
  });

  it('is gone after 10 seconds', async () => {
    const { advanceTime } = await acceptQuote();

    await advanceTime(10000);

    expect(
      screen.queryByRole('button', { name: 'Undo' }),
    ).not.toBeOnTheScreen();
  });

  it('is refused when 10 seconds passed while timers were suspended', async () => {
    const { adapters, advanceTime, press } = await acceptQuote();
    await advanceTime(1000);
    adapters.clock.advance(60000);

    await press('Undo');

    expect(await screen.findByText(/first 10 seconds/)).toBeOnTheScreen();
  });
});
