import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildWheelLine } from '../../dev/seed/lineItemBuilders';
import { STARTER_RATES } from '../../src/domain/rates';
import {
  assignSameNumber,
  openQuoteDetail,
  renderQuoteHistory,
} from '../support/quoteHistory';
import { writeTestImage } from '../support/testImages';

const ACTION_NAMES = [
  'Edit',
  'Preview',
  'Mark as sent',
  'Mark accepted',
  'Revert to draft',
  'Share again',
  'Duplicate',
  'Delete',
];
const CUSTOMER = { name: 'Harbor Auto Body', phone: '(555) 010-0142' };

const listActions = () =>
  ACTION_NAMES.filter(name => screen.queryByRole('button', { name }));

describe('content', () => {
  it('shows the totals', async () => {
    await openQuoteDetail([{ priceCents: 10000, adjustmentCents: -1000 }], {
      shop: { taxRatePct: 8 },
    });

    expect(screen.getByText('$7.20')).toBeOnTheScreen();
    expect(screen.getAllByText('$97.20')).toHaveLength(2);
  });

  it('dates the completed steps of the timeline', async () => {
    await openQuoteDetail([{ status: 'sent', date: '2027-01-05' }]);

    expect(screen.getByLabelText('Sent: Jan 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accepted: Not yet')).toBeOnTheScreen();
  });

  it('shows the photos', async () => {
    await openQuoteDetail([{}], {
      afterSeed: async (
        { photoService, quoteService },
        [{ id }],
        { files },
      ) => {
        const photo = await photoService.importPhoto(
          await writeTestImage(files, { width: 64, height: 48, format: 'jpg' }),
        );
        await quoteService.updateDraft(id, quote => ({
          ...quote,
          photos: [{ ...photo, lineItemId: null }],
        }));
      },
    });

    expect(
      await screen.findByRole('button', { name: /^Photo 1/ }),
    ).toBeOnTheScreen();
  });

  it('says what an incomplete draft lacks', async () => {
    await openQuoteDetail([{ customerId: null }]);

    expect(screen.getByText('Choose a customer first.')).toBeOnTheScreen();
  });

  it('gives the name that a renamed customer was sent', async () => {
    await openQuoteDetail([{ status: 'sent', customer: CUSTOMER }], {
      afterSeed: ({ customerService }, [{ customerId }]) =>
        customerService.saveCustomer({
          id: customerId,
          name: 'Harbor Collision',
        }),
    });

    expect(
      screen.getByText('Sent under the name Harbor Auto Body'),
    ).toBeOnTheScreen();
  });

  it('says so when the quote was deleted elsewhere', async () => {
    const { press, seeded, services } = await renderQuoteHistory([{}]);
    await press('Quotes', 'tab');
    await screen.findByRole('button', { name: /Q-0001/ });
    await services.quoteService.deleteDraft(seeded[0].id);

    await press(/Q-0001/);

    expect(await screen.findByText('This quote was deleted')).toBeOnTheScreen();
  });

  it('explains a number that two quotes share', async () => {
    await openQuoteDetail([{ status: 'sent' }, { status: 'sent' }], {
      afterSeed: assignSameNumber,
    });

    expect(
      screen.getByText(/Another quote went out as Q-0001/),
    ).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it.each([
    [
      'an incomplete draft',
      { customerId: null },
      ['Edit', 'Duplicate', 'Delete'],
    ],
    [
      'a complete draft',
      {},
      ['Edit', 'Preview', 'Mark as sent', 'Duplicate', 'Delete'],
    ],
    [
      'a sent quote',
      { status: 'sent' },
      ['Mark accepted', 'Revert to draft', 'Share again', 'Duplicate'],
    ],
    ['an accepted quote', { status: 'accepted' }, ['Share again', 'Duplicate']],
  ])('offers only what %s allows', async (_title, quote, expectedActions) => {
    await openQuoteDetail([quote]);

    expect(listActions()).toEqual(expectedActions);
  });

  it.each([
    ['Edit', 'draft', 'Add wheels'],
    ['Share again', 'sent', 'Share as PDF'],
  ])(
    'opens the screen behind %s',
    async (actionName, status, expectedButtonName) => {
      const { press } = await openQuoteDetail([{ status }]);

      await press(actionName);

      expect(
        await screen.findByRole('button', { name: expectedButtonName }),
      ).toBeOnTheScreen();
    },
  );

  it('sets the validity date on Mark as sent', async () => {
    const { press } = await openQuoteDetail([{}]);

    await press('Mark as sent');

    expect(await screen.findByText(/Valid until Feb 14/)).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap on Mark as sent', async () => {
    const { advanceTime } = await openQuoteDetail([{}]);
    const pressAt = async (name, timeStamp) =>
      fireEvent.press(await screen.findByRole('button', { name }), {
        timeStamp,
      });

    await pressAt('Mark as sent', 1000);
    await pressAt('Share again', 1150);
    await advanceTime(1000);

    expect(
      screen.getByRole('button', { name: 'Mark accepted' }),
    ).toBeOnTheScreen();
  });

  it('clears both dates on Revert to draft', async () => {
    const { press } = await openQuoteDetail([{ status: 'sent' }]);

    await press('Revert to draft');
    await press('Revert');

    expect(await screen.findByLabelText('Sent: Not yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Valid until/)).not.toBeOnTheScreen();
  });

  it('reports a status change that could not be saved', async () => {
    const { adapters, press } = await openQuoteDetail([{ status: 'sent' }]);
    adapters.storageFaults.set({ failure: 'writes' });

    await press('Mark accepted');

    expect(await screen.findByText('That didn’t work')).toBeOnTheScreen();
  });

  it('says when a duplicate’s total differs', async () => {
    const { press } = await openQuoteDetail(
      [{ status: 'sent', lineItems: [buildWheelLine()] }],
      {
        afterSeed: ({ rateService }) =>
          rateService.saveRates({ ...STARTER_RATES, marginPct: 50 }),
      },
    );

    await press('Duplicate');

    expect(
      await screen.findByText(/at today’s rates: \$720.00, was \$480.00/),
    ).toBeOnTheScreen();
  });

  it('returns to the list after deleting a draft', async () => {
    const { press } = await openQuoteDetail([{}]);

    await press('Delete');
    await press('Delete draft');

    expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
  });

  it.each([
    ['Call', CUSTOMER, 'tel:5550100142'],
    [
      'Email',
      { name: 'Dana', email: 'dana@example.com' },
      'mailto:dana@example.com',
    ],
  ])(
    'reaches the customer with %s',
    async (actionName, customer, expectedUrl) => {
      const { adapters, press } = await openQuoteDetail([
        { status: 'sent', customer },
      ]);

      await press(actionName);

      await waitFor(() =>
        expect(adapters.linking.openedUrls).toEqual([expectedUrl]),
      );
    },
  );
});
