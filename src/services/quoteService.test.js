import {
  buildFixedLine,
  buildPartLine,
  buildWheelLine,
} from '../../dev/seed/lineItemBuilders';
import { seedQuote } from '../../dev/seed/seedQuote';
import { createTestAccount } from '../../tests/support/createTestAccount';
import { STARTER_RATES } from '../domain/rates';
import { writeQuote } from './quoteRecords';

let services;
let adapters;

beforeEach(async () => {
  ({ services, adapters } = await createTestAccount());
});

const listNumbers = async filters =>
  (await services.quoteService.listQuotes(filters)).items.map(
    ({ number }) => number,
  );

const seedNumberedQuote = async (number, fields) => {
  const quote = await seedQuote(services, fields);
  await services.database.write(sql => writeQuote(sql, { ...quote, number }));
};

describe('drafts', () => {
  it('reads back every kind of line unchanged', async () => {
    const lineItems = [
      buildWheelLine({
        color: 'Gloss Black',
        sectionColors: { lip: 'Candy Red' },
      }),
      buildPartLine({ lengthIn: 3.937 }),
      buildFixedLine({ qty: 24.5, unit: 'ft' }),
    ];
    const quote = await seedQuote(services, { lineItems });

    expect(
      (await services.quoteService.getQuoteDetails(quote.id)).quote,
    ).toEqual(quote);
  });

  it('stores nothing for an update that changes nothing', async () => {
    await services.quoteService.updateDraft('new-id', quote => ({ ...quote }));

    expect(await listNumbers()).toEqual([]);
  });

  it('does not reuse a deleted number after a restart', async () => {
    await services.quoteService.deleteDraft((await seedQuote(services)).id);
    await services.close();
    ({ services } = await createTestAccount({ adapters }));

    expect((await seedQuote(services)).number).toBe(2);
  });

  it('keeps its prices when the rates and the tax change', async () => {
    const { id } = await seedQuote(services);

    await services.rateService.saveRates({ ...STARTER_RATES, marginPct: 50 });
    await services.shopService.saveShop({ taxRatePct: 10 });

    expect(
      (await services.quoteService.getQuoteDetails(id)).totals.totalCents,
    ).toBe(48000);
  });

  it.each(['sent', 'accepted'])(
    'rejects an edit when the quote is %s',
    async status => {
      const { id } = await seedQuote(services, { status });

      await expect(
        services.quoteService.updateDraft(id, quote => ({
          ...quote,
          note: 'x',
        })),
      ).rejects.toThrow('requires_draft');
    },
  );

  it.each(['sent', 'accepted'])(
    'rejects a delete when the quote is %s',
    async status => {
      const { id } = await seedQuote(services, { status });

      await expect(services.quoteService.deleteDraft(id)).rejects.toThrow(
        'requires_draft',
      );
    },
  );

  it('duplicates a sent quote as a draft at current rates', async () => {
    const { id } = await seedQuote(services, { status: 'sent' });
    await services.rateService.saveRates({ ...STARTER_RATES, marginPct: 50 });

    expect(await services.quoteService.duplicateQuote(id)).toMatchObject({
      quote: { status: 'draft', number: 2 },
      totalCents: 72000,
      isTotalChanged: true,
    });
  });

  it('exempts a duplicate whose customer has become tax-exempt', async () => {
    const { id, customerId } = await seedQuote(services, { status: 'sent' });
    await services.customerService.saveCustomer({
      id: customerId,
      taxExempt: true,
    });

    const { quote } = await services.quoteService.duplicateQuote(id);

    expect(quote.taxExempt).toBe(true);
  });
});

describe('listQuotes', () => {
  it('sorts Q-10000 after Q-9999', async () => {
    await seedNumberedQuote(9999);
    await seedQuote(services);

    expect(await listNumbers()).toEqual([10000, 9999]);
  });

  it.each([
    ['jose', 'José'],
    ['müller', 'MÜLLER'],
    ["o'brien", 'O’Brien'],
    ['lukasz', 'Łukasz'],
    ['иван', 'Иван'],
    ['tire north', 'Northside Tire'],
  ])('finds %p in the customer name %p', async (searchText, name) => {
    await seedQuote(services, { customer: { name } });
    await seedQuote(services);

    expect(await listNumbers({ searchText })).toEqual([1]);
  });

  it.each(['61', 'q-0061', 'Q61', '#61'])(
    'finds Q-0061 by %p',
    async searchText => {
      await seedNumberedQuote(61);
      await seedQuote(services);

      expect(await listNumbers({ searchText })).toEqual([61]);
    },
  );

  it('treats a percent sign as a literal character', async () => {
    await seedQuote(services, {
      lineItems: [buildFixedLine({ description: '50% gloss' })],
    });
    await seedQuote(services, {
      lineItems: [buildFixedLine({ description: '500 bolts' })],
    });

    expect(await listNumbers({ searchText: '50%' })).toEqual([1]);
  });

  it('includes both ends of a date range', async () => {
    for (const day of [10, 11, 12, 13]) {
      adapters.clock.set(`2027-01-${day}T23:30:00-08:00`);
      await seedQuote(services);
    }

    expect(
      await listNumbers({ fromDate: '2027-01-11', toDate: '2027-01-12' }),
    ).toEqual([3, 2]);
  });

  it('continues after the cursor when a quote was added between pages', async () => {
    await Promise.all([1, 2, 3].map(() => seedQuote(services)));
    const { nextCursor } = await services.quoteService.listQuotes(
      {},
      { limit: 2 },
    );
    await seedQuote(services);

    expect(
      await services.quoteService.listQuotes(
        {},
        { cursor: nextCursor, limit: 2 },
      ),
    ).toMatchObject({ items: [{ number: 1 }], nextCursor: null });
  });
});
