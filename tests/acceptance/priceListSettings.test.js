import { screen } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import { createItemFromPriceList } from '../../src/domain/lineItems';
import { renderApp } from '../support/renderApp';
import {
  fillFields,
  openSettingsRow,
  pressButton,
  selectOption,
  typeSearch,
} from '../support/settingsDriver';

const seedCaliper = ({ priceListService }) =>
  priceListService.saveItem({
    description: 'Brake caliper',
    unitPriceCents: 8500,
    defaultQty: 4,
  });

const openPriceList = async seed => {
  const app = await renderApp({ seed });
  await openSettingsRow(app.user, 'Price list');
  return app;
};

const changeCaliperPrice = async (user, price) => {
  await pressButton(user, /Brake caliper/);
  await fillFields(user, { Price: price });
  await pressButton(user, 'Save item');
  await screen.findByText('Item saved');
};

describe('the price list in Settings', () => {
  it('adds an item sold by the foot with a decimal quantity', async () => {
    const { user } = await openPriceList();

    await pressButton(user, 'Add item');
    await fillFields(user, {
      Description: 'Railing',
      Price: '$18,5',
      'Usual quantity': '24,5',
    });
    await selectOption(user, 'Foot');
    await pressButton(user, 'Save item');

    expect(
      await screen.findByText('$18.50 per ft · usually 24.5 ft'),
    ).toBeOnTheScreen();
  });

  it('refuses a decimal quantity of pieces', async () => {
    const { user } = await openPriceList();

    await pressButton(user, 'Add item');
    await fillFields(user, { 'Usual quantity': '1.5' });

    expect(
      await screen.findByText('Enter a whole number, with no decimals.'),
    ).toBeOnTheScreen();
  });

  it('refuses an item without a price', async () => {
    const { user, services } = await openPriceList();

    await pressButton(user, 'Add item');
    await fillFields(user, { Description: 'Railing' });
    await pressButton(user, 'Save item');

    expect(await screen.findByText('Enter a price.')).toBeOnTheScreen();
    expect(await services.priceListService.listItems()).toEqual([]);
  });

  it('shows an edited price in the list', async () => {
    const { user } = await openPriceList(seedCaliper);

    await changeCaliperPrice(user, '95');

    expect(
      await screen.findByText('$95.00 each · usually 4'),
    ).toBeOnTheScreen();
  });

  it('leaves a quote unchanged when its item is repriced', async () => {
    const { user, services, seeded } = await openPriceList(
      async seedServices => {
        const lineItem = createItemFromPriceList(
          'line-1',
          await seedCaliper(seedServices),
        );
        return seedQuote(seedServices, { lineItems: [lineItem] });
      },
    );

    await changeCaliperPrice(user, '95');

    const { totals } = await services.quoteService.getQuoteDetails(seeded.id);
    expect(totals.totalCents).toBe(34000);
  });

  it('deletes an item after confirmation', async () => {
    const { user } = await openPriceList(seedCaliper);

    await pressButton(user, /Brake caliper/);
    await pressButton(user, 'Delete item');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('No set prices yet')).toBeOnTheScreen();
  });

  it('shows a new item that the earlier search would hide', async () => {
    const { user } = await openPriceList(seedCaliper);
    await typeSearch(user, 'fence');

    await pressButton(user, 'Add item');
    await fillFields(user, { Description: 'Railing', Price: '18' });
    await pressButton(user, 'Save item');

    expect(await screen.findByText('Railing')).toBeOnTheScreen();
  });

  it('filters items by a search', async () => {
    const { user } = await openPriceList(async services => {
      await seedCaliper(services);
      await services.priceListService.saveItem({
        description: 'Railing',
        unitPriceCents: 1800,
      });
    });

    await typeSearch(user, 'CALIP');

    expect(screen.getByText('Brake caliper')).toBeOnTheScreen();
    expect(screen.queryByText('Railing')).not.toBeOnTheScreen();
  });
});
