import { act, screen } from '@testing-library/react-native';

import { seedQuote } from '../../dev/seed/seedQuote';
import { press, startQuote } from './editorDriver';
import { renderApp } from './renderApp';
import { listStoredQuotes } from './syncDevices';

/** Opens Q-0001 in the editor, from the tabs. */
export const openDraft = async user => {
  await press(user, 'Quotes', 'tab');
  await press(user, /Q-0001/);
  await press(user, 'Edit');
  await screen.findByText('Draft saved');
};

/** Renders the app at an empty quote editor. `options` are those of renderApp. */
export const renderNewQuote = async options => {
  const app = await renderApp(options);
  await startQuote(app.user);
  await screen.findByRole('heading', { name: 'New quote' });
  return app;
};

/** Renders the app at the editor of a draft with `quoteFields`, which is returned as `seeded`. */
export const renderDraft = async (quoteFields, { seed, ...options } = {}) => {
  const app = await renderApp({
    ...options,
    seed: async (services, adapters) => {
      const quote = await seedQuote(services, quoteFields);
      await seed?.(services, adapters);
      return quote;
    },
  });
  await openDraft(app.user);
  return app;
};

/** The stored quotes in number order, once pending saves have finished. */
export const readQuotes = async app => {
  await app.advanceTime(0);
  return listStoredQuotes(app);
};

export const readLineItems = async app => (await readQuotes(app))[0].lineItems;

export const setStorageFailure = ({ adapters }, failure) =>
  act(async () => adapters.storageFaults.set({ failure }));

export const findButton = name => screen.findByRole('button', { name });

export const findTotal = amount => screen.findByLabelText(`Total: ${amount}`);

export const findLineTotal = amount =>
  screen.findByLabelText(`Line total: ${amount}`);
