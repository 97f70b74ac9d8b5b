import Papa from 'papaparse';

import { seedQuote } from '../../dev/seed/seedQuote';
import { createTestAccount } from '../../tests/support/createTestAccount';
import { writeTestImage } from '../../tests/support/testImages';
import { buildQuoteDocument } from '../domain/quoteDocument';
import { EXPORT_PAGE_SIZE } from './shareService';

const DAY_MS = 24 * 60 * 60 * 1000;

let services;
let adapters;

beforeEach(async () => {
  ({ services, adapters } = await createTestAccount({
    shop: { taxRatePct: 8 },
  }));
});

const importLogo = async width =>
  services.photoService.importLogo(
    await writeTestImage(adapters.files, { width, format: 'png' }),
  );

const exportCsv = async (filters = {}) => {
  await services.shareService.shareQuotesCsv(filters);
  return Buffer.from(
    await adapters.files.readBase64(adapters.share.requests[0].uri),
    'base64',
  ).toString();
};

describe('sharing a quote', () => {
  it('passes a message and a file named with the quote number', async () => {
    await services.shareService.shareQuotePdf((await seedQuote(services)).id);

    expect(adapters.share.requests).toMatchObject([
      {
        uri: expect.stringMatching(/\/Quote-Q-0001\.pdf$/),
        message:
          'Here is your quote Q-0001 from Ridgeway Coatings: $518.40, valid until Feb 14, 2027.',
      },
    ]);
  });

  it('gives the same document after the tax, currency, logo and customer change', async () => {
    await services.shopService.saveShop({ logo: await importLogo(40) });
    const { id, customerId } = await seedQuote(services);
    await services.shareService.shareQuotePdf(id);

    adapters.clock.advance(3 * DAY_MS);
    await services.shopService.saveShop({
      taxRatePct: 10,
      currency: 'EUR',
      logo: await importLogo(80),
    });
    await services.customerService.saveCustomer({
      id: customerId,
      name: 'Renamed',
    });
    await services.shareService.shareQuotePdf(id);

    expect(adapters.pdf.renders[1].html).toBe(adapters.pdf.renders[0].html);
  });

  it('completes when a photo file is missing', async () => {
    const { id } = await seedQuote(services, {
      photos: [{ id: 'missing', fileName: 'missing.jpg', width: 4, height: 3 }],
    });
    adapters.network.setOnline(false);

    expect(await services.shareService.shareQuotePdf(id)).toEqual({
      isMarkedSent: true,
    });
  });

  it('refuses to capture a view that shows the dates of the day before', async () => {
    const { id } = await seedQuote(services);
    const document = buildQuoteDocument(
      await services.quoteService.getQuoteDetails(id),
    );
    adapters.clock.advance(DAY_MS);

    await expect(
      services.shareService.shareQuoteImage(id, { document }),
    ).rejects.toThrow('preview_outdated');
  });
});

describe('exporting CSV', () => {
  it('writes one row for each quote that the filters match', async () => {
    await seedQuote(services);
    await seedQuote(services, {
      status: 'sent',
      adjustmentCents: -3000,
      customer: { name: 'Müller, "Bo"' },
    });

    expect((await exportCsv({ status: 'sent' })).split('\r\n')).toEqual([
      '\ufeffNumber,Status,Customer,Items,Created,Sent,Valid until,Currency,Subtotal,Adjustment,Tax,Total',
      'Q-0002,Sent,"Müller, ""Bo""","4 × 18"" wheels",2027-01-15,2027-01-15,2027-02-14,USD,480.00,-30.00,36.00,486.00',
    ]);
  });

  it('writes every page of quotes under one header', async () => {
    const quoteCount = EXPORT_PAGE_SIZE + 1;
    for (let index = 0; index < quoteCount; index += 1) {
      await seedQuote(services, { customerId: null });
    }

    const { data } = Papa.parse(await exportCsv(), { header: true });

    expect(data.map(row => row.Total)).toEqual(
      Array(quoteCount).fill('518.40'),
    );
  });

  it.each(['=SUM(A1)', '+1+1', '-2+3', '@name', '=A1\nB'])(
    'keeps the name %p as text',
    async name => {
      await seedQuote(services, { customer: { name } });

      expect(
        Papa.parse(await exportCsv(), { header: true }).data[0].Customer,
      ).toBe(`'${name}`);
    },
  );

  it('uses semicolons where decimals take a comma', async () => {
    adapters.locale.set({ locale: 'de-DE' });
    await seedQuote(services);

    expect(await exportCsv()).toContain(';480,00;0,00;38,40;518,40');
  });
});
