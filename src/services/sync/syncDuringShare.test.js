import { seedQuote } from '../../../dev/seed/seedQuote';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import {
  editQuoteNote,
  listStoredQuotes,
  openSecondDevice,
  syncDevices,
} from '../../../tests/support/syncDevices';

let first;
let second;
let quote;

beforeEach(async () => {
  first = await createTestAccount();
  await syncDevices(first);
  second = await openSecondDevice(first);
  second.adapters.network.setOnline(false);
  quote = await seedQuote(first.services, { note: 'Printed' });
});

const syncBothDevices = () => {
  second.adapters.network.setOnline(true);
  return syncDevices(first, second, first);
};

const changeQuoteOffline = async change => {
  await syncBothDevices();
  second.adapters.network.setOnline(false);
  await change();
};

describe('while the PDF renders', () => {
  const shareQuote = () => {
    const { renderToFile } = first.adapters.pdf;
    jest
      .spyOn(first.adapters.pdf, 'renderToFile')
      .mockImplementation(async (...parameters) => {
        await syncBothDevices();
        return renderToFile(...parameters);
      });
    return first.services.shareService.shareQuotePdf(quote.id);
  };

  it('a renumbering stops the share', async () => {
    await seedQuote(second.services, { status: 'sent' });

    await expect(shareQuote()).rejects.toThrow('preview_outdated');
  });

  it('an edit on the other phone stops the share', async () => {
    await changeQuoteOffline(() => editQuoteNote(second, quote.id, 'Edited'));

    await expect(shareQuote()).rejects.toThrow('preview_outdated');
  });
});

describe('while the share sheet is open', () => {
  const shareQuoteDuring = async change => {
    jest.spyOn(first.adapters.share, 'open').mockImplementation(async () => {
      await changeQuoteOffline(change);
      await syncBothDevices();
      return 'completed';
    });
    await first.services.shareService.shareQuotePdf(quote.id);
  };

  it('an edit on the other phone becomes a new draft beside the sent document', async () => {
    await shareQuoteDuring(() => editQuoteNote(second, quote.id, 'Edited'));

    expect(await listStoredQuotes(first)).toMatchObject([
      { number: 1, status: 'sent', note: 'Printed' },
      { number: 2, status: 'draft', note: 'Edited' },
    ]);
  });

  it('a delete on the other phone does not remove the sent document', async () => {
    await shareQuoteDuring(() =>
      second.services.quoteService.deleteDraft(quote.id),
    );

    expect(await listStoredQuotes(first)).toMatchObject([
      { status: 'sent', note: 'Printed' },
    ]);
  });
});
