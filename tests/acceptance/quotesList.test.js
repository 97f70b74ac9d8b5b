import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildPartLine } from '../../dev/seed/lineItemBuilders';
import {
  assignSameNumber,
  expectQuoteCards,
  renderQuoteHistory,
} from '../support/quoteHistory';

// The test clock stands on Friday 2027-01-15.
const HISTORY = [
  { date: '2026-12-01', status: 'sent', customer: { name: 'José Ortega' } },
  {
    date: '2027-01-05',
    status: 'accepted',
    customer: { name: 'Apex Track Club' },
  },
  {
    status: 'draft',
    customer: { name: 'Apex Trailers' },
    lineItems: [buildPartLine({ description: 'Tailgate' })],
  },
];

const openList = async (quotes = HISTORY, options = {}) => {
  const app = await renderQuoteHistory(quotes, options);
  await app.press('Quotes', 'tab');
  await screen.findByRole('button', { name: 'Export' });
  return app;
};

const getCard = number =>
  screen.getByRole('button', { name: new RegExp(number) });

describe('rows', () => {
  it('lists the newest quote first', async () => {
    await openList();

    await expectQuoteCards(['Q-0003', 'Q-0002', 'Q-0001']);
  });

  it('groups quotes under date headings', async () => {
    await openList();

    const headings = screen
      .getAllByRole('heading')
      .map(heading => heading.props.children);
    expect(headings).toEqual(['Quotes', 'Today', 'Last week', 'December 2026']);
  });

  it('labels a sent quote past its date Expired and keeps it Sent', async () => {
    await openList();

    expect(getCard('Q-0001')).toHaveTextContent(/ExpiredSent/);
  });

  it('flags both quotes that share a number', async () => {
    await openList(HISTORY.slice(0, 2), { afterSeed: assignSameNumber });

    expect(screen.getAllByText('Number used twice')).toHaveLength(2);
  });
});

describe('search and filters', () => {
  it('combines the status filter with a search (acceptance check 10)', async () => {
    const { press, user } = await openList();

    await press('Accepted', 'radio');
    await user.type(screen.getByRole('searchbox'), 'Apex');

    await expectQuoteCards(['Q-0002']);
  });

  it.each([
    ['a name without its accent', 'jose', ['Q-0001']],
    ['a name in another case', 'APEX', ['Q-0003', 'Q-0002']],
    ['a quote number', 'q-0002', ['Q-0002']],
    ['an item description', 'tailgate', ['Q-0003']],
  ])('finds %s', async (_title, searchText, expectedNumbers) => {
    const { user } = await openList();

    await user.paste(screen.getByRole('searchbox'), searchText);

    await expectQuoteCards(expectedNumbers);
  });

  it('clears every filter from the no-results state', async () => {
    const { press, user } = await openList();
    await press('Draft', 'radio');
    await user.paste(screen.getByRole('searchbox'), 'Ortega');

    await press('Show all quotes');

    await expectQuoteCards(['Q-0003', 'Q-0002', 'Q-0001']);
  });

  it('filters by a quick range', async () => {
    const { press } = await openList();

    await press('Dates');
    await press('Last month', 'radio');

    await expectQuoteCards(['Q-0001']);
  });

  it('includes both ends of a chosen range', async () => {
    const { press } = await openList();
    await press('Dates');

    await press(/^From/);
    fireEvent(screen.getByTestId('date-picker'), 'change', '2026-12-01');
    await press(/^To:/);
    fireEvent(screen.getByTestId('date-picker'), 'change', '2027-01-05');
    await press('Show quotes');

    await expectQuoteCards(['Q-0002', 'Q-0001']);
  });

  it('closes only Android’s dialog on a change, which iOS also reports for a month', async () => {
    const { press } = await openList();
    await press('Dates');
    await press(/^From/);

    fireEvent(screen.getByTestId('date-picker'), 'change', '2026-12-15');
    await screen.findByLabelText('From: Dec 15, 2026');

    expect(screen.queryAllByTestId('date-picker')).toHaveLength(
      Platform.select({ ios: 1, android: 0 }),
    );
  });

  it('keeps the range when the date picker is canceled', async () => {
    const { press } = await openList();
    await press('Dates');
    await press(/^From/);

    fireEvent(screen.getByTestId('date-picker'), 'dismiss');

    expect(await screen.findByLabelText('From: Any date')).toBeOnTheScreen();
  });

  it('clears the range from its chip', async () => {
    const { press } = await openList();
    await press('Dates');
    await press('This month', 'radio');

    await press('Clear dates: Jan 1 – Jan 15');

    await expectQuoteCards(['Q-0003', 'Q-0002', 'Q-0001']);
  });

  it('exports only the filtered quotes', async () => {
    const { adapters, press } = await openList();
    await press('Accepted', 'radio');

    await press('Export');

    await waitFor(() => expect(adapters.share.requests).toHaveLength(1));
    const base64 = await adapters.files.readBase64(
      adapters.share.requests[0].uri,
    );
    expect(Buffer.from(base64, 'base64').toString().match(/Q-\d+/g)).toEqual([
      'Q-0002',
    ]);
  });
});

describe('row actions without a swipe', () => {
  it('duplicates from a long press', async () => {
    const { press, user } = await openList();

    await user.longPress(getCard('Q-0002'));
    await press('Duplicate');

    expect(await screen.findByText('Copied to draft Q-0004')).toBeOnTheScreen();
  });

  it('duplicates from the screen reader’s action menu', async () => {
    await openList();

    fireEvent(getCard('Q-0002'), 'accessibilityAction', {
      nativeEvent: { actionName: 'duplicate' },
    });

    expect(await screen.findByText('Copied to draft Q-0004')).toBeOnTheScreen();
  });

  it('deletes a draft after confirmation', async () => {
    const { press, user } = await openList();

    await user.longPress(getCard('Q-0003'));
    await press('Delete');
    await press('Delete draft');

    await expectQuoteCards(['Q-0002', 'Q-0001']);
  });

  it('keeps the draft when the confirmation is canceled', async () => {
    const { advanceTime, press, user } = await openList();

    await user.longPress(getCard('Q-0003'));
    await press('Delete');
    await press('Cancel');
    await waitFor(() =>
      expect(screen.queryByText('Delete draft')).not.toBeOnTheScreen(),
    );
    await advanceTime(1000);

    await expectQuoteCards(['Q-0003', 'Q-0002', 'Q-0001']);
  });

  it.each(['Q-0001', 'Q-0002'])(
    'offers no Delete for %s, which was sent',
    async number => {
      const { user } = await openList();

      await user.longPress(getCard(number));

      await screen.findByRole('button', { name: 'Duplicate' });
      expect(
        screen.queryByRole('button', { name: 'Delete' }),
      ).not.toBeOnTheScreen();
    },
  );
});
