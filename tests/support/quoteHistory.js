import { screen, waitFor } from '@testing-library/react-native';

import { buildFixedLine } from '../../dev/seed/lineItemBuilders';
import { seedQuote } from '../../dev/seed/seedQuote';
import { renderApp } from './renderApp';

/** Seeds `quotes` in order. Besides seedQuote's fields, each takes `date` (Los Angeles) and `priceCents`. */
export const seedQuoteHistory = async (services, { clock }, quotes) => {
  const now = clock.now();
  const seededQuotes = [];
  for (const { date, priceCents = 10000, ...fields } of quotes) {
    clock.set(date ? `${date}T09:00:00-08:00` : now);
    const lineItems = [buildFixedLine({ unitPriceCents: priceCents })];
    seededQuotes.push(await seedQuote(services, { lineItems, ...fields }));
  }
  clock.set(now);
  return seededQuotes;
};

/** Renders the app on a seeded history. The result adds `press(name, role)`, which waits for its target. */
export const renderQuoteHistory = async (
  quotes,
  { afterSeed, ...options } = {},
) => {
  const app = await renderApp({
    ...options,
    seed: async (services, adapters) => {
      const seededQuotes = await seedQuoteHistory(services, adapters, quotes);
      await afterSeed?.(services, seededQuotes, adapters);
      return seededQuotes;
    },
  });
  const press = async (name, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));
  return { ...app, press };
};

/** Renders the app on `quotes` and opens Q-0001 from the Quotes tab. */
export const openQuoteDetail = async (quotes, options) => {
  const app = await renderQuoteHistory(quotes, options);
  await app.press('Quotes', 'tab');
  const [card] = await screen.findAllByRole('button', { name: /Q-0001/ });
  await app.user.press(card);
  await screen.findByRole('heading', { name: 'Quote Q-0001' });
  return app;
};

export const listQuoteCardNumbers = () =>
  screen
    .queryAllByText(/^Q-\d+ · /)
    .map(text => text.props.children.split(' ')[0]);

export const expectQuoteCards = expectedNumbers =>
  waitFor(() => expect(listQuoteCardNumbers()).toEqual(expectedNumbers));

/** Leaves the state that a sync produces when two phones each sent their own Q-0001. */
export const assignSameNumber = ({ database }) =>
  database.write(sql => sql.execute('UPDATE quotes SET number = 1'));
