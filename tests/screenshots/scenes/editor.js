const {
  chooseLineOption,
  fillFields,
  press,
  startQuote,
} = require('../../support/browser/editorDriver');
const {
  openDraft,
  seedCounter,
  seedFullQuote,
  seedLongValues,
  seedOutdatedDraft,
} = require('../editorSeeds');

const buildScene = (open, name, seed, run, options) => ({
  name: `editor-${name}`,
  seed,
  run: async ({ page, phone }) => {
    await open(page);
    await run?.(page, phone);
  },
  ...options,
});
const buildDraftScene = (...args) => buildScene(openDraft, ...args);
const buildNewQuoteScene = (...args) => buildScene(startQuote, ...args);

const failNextSave = async (page, phone) => {
  await phone.set({ storageFailure: 'writes' });
  await press(page, 'Tax exempt');
  await page.getByText('Not saved').waitFor();
};

// The list mounts its rows only as they approach the viewport.
const scrollToLastLine = async page => {
  await page.getByText('Items (100)').hover();
  while (!(await page.getByText('Bracket 100').last().isVisible())) {
    await page.mouse.wheel(0, 600);
  }
};

/** Runs `change({services}, quoteId)` in the page on a second connection, and syncs it to the app. */
const changeOnSecondPhone = async (page, credentials, change) => {
  const session = await page.evaluateHandle(async login => {
    const preview = await window.previewReady;
    return preview.openSeedSession({ start: 'newAccount', credentials: login });
  }, credentials);
  const quoteId = await session.evaluate(async ({ adapters, services }) => {
    adapters.network.setOnline(true);
    await services.syncService.syncNow();
    return (await services.quoteService.listQuotes()).items[0].id;
  });
  await session.evaluate(change, quoteId);
  await session.evaluate(({ services }) => services.syncService.syncNow());
};

const buildSecondPhoneScene = (name, expectedText, change) => ({
  name: `editor-${name}`,
  seed: seedCounter,
  run: async ({ page, credentials }) => {
    await openDraft(page);
    await press(page, /^Valve cover/);
    await changeOnSecondPhone(page, credentials, change);
    await page.getByRole('heading', { name: expectedText }).waitFor();
  },
});

module.exports = [
  buildDraftScene('quote', seedCounter),
  buildNewQuoteScene('new', seedCounter),
  buildNewQuoteScene('first-quote'),
  buildDraftScene('long-values', seedLongValues),
  buildDraftScene('long-values-terms', seedLongValues, undefined, {
    scrollTo: page => page.getByRole('switch', { name: 'Tax exempt' }),
  }),
  buildDraftScene('100-lines', seedFullQuote),
  buildDraftScene('100-lines-end', seedFullQuote, scrollToLastLine, {
    scrollTo: page => page.getByRole('button', { name: 'Add wheels' }),
  }),
  buildDraftScene('add-item', seedFullQuote, page => press(page, 'Add item')),
  buildDraftScene('outdated-rates', seedOutdatedDraft),
  buildDraftScene('options', seedCounter, page => press(page, 'Quote options')),
  buildDraftScene('line-options', seedCounter, page =>
    press(page, 'Options for Valve cover'),
  ),
  buildDraftScene('negative-total', seedCounter, async page => {
    await chooseLineOption(page, '4 × 18" wheels', 'Remove item');
    await press(page, /^Valve cover/);
    await fillFields(page, { Width: '' });
    await press(page, 'Done');
  }),
  buildDraftScene('save-failed', seedCounter, failNextSave),
  buildDraftScene('leave-unsaved', seedCounter, async (page, phone) => {
    await failNextSave(page, phone);
    await press(page, 'Back');
  }),
  {
    name: 'editor-load-failed',
    run: async ({ page, phone }) => {
      await page.getByText('No quotes yet').waitFor();
      await phone.set({ storageFailure: 'all' });
      await startQuote(page);
    },
  },
  {
    name: 'editor-loading',
    run: async ({ page, phone }) => {
      await page.getByText('No quotes yet').waitFor();
      await phone.set({ storageDelayMs: 600000 });
      await startQuote(page);
    },
  },
  buildSecondPhoneScene('sent-elsewhere', 'has been sent', ({ services }, id) =>
    services.quoteStatusService.markSent(id),
  ),
  buildSecondPhoneScene(
    'deleted-elsewhere',
    'was deleted',
    ({ services }, id) => services.quoteService.deleteDraft(id),
  ),
  buildSecondPhoneScene(
    'line-removed-elsewhere',
    'was removed',
    ({ services }, id) =>
      services.quoteService.updateDraft(id, quote => ({
        ...quote,
        lineItems: [],
      })),
  ),

  buildDraftScene('customers', seedCounter, page =>
    press(page, /^Change customer/),
  ),
  buildNewQuoteScene('customers-empty', undefined, page =>
    press(page, 'Choose a customer'),
  ),
  buildNewQuoteScene('customers-no-results', seedCounter, async page => {
    await press(page, 'Choose a customer');
    await page.getByRole('searchbox').fill('Westgate');
  }),
  buildNewQuoteScene('customer-match', seedCounter, async page => {
    await press(page, 'New customer');
    await fillFields(page, { Name: 'Harbor', Phone: '555 010 0142' });
    await page.getByText('Use this customer').waitFor();
  }),
  buildNewQuoteScene('customer-errors', undefined, async page => {
    await press(page, 'New customer');
    await fillFields(page, { Email: 'harbor@' });
    await press(page, 'Save customer');
  }),

  buildNewQuoteScene('price-list', seedCounter, page =>
    press(page, 'Price list'),
  ),
  buildNewQuoteScene('price-list-empty', undefined, page =>
    press(page, 'Price list'),
  ),

  buildDraftScene('adjustment', seedLongValues, page =>
    press(page, /^Surcharge/),
  ),
  buildDraftScene('adjustment-error', seedCounter, async page => {
    await press(page, /^Discount/);
    await fillFields(page, { Amount: '5000' });
  }),
  buildDraftScene('deposit', seedCounter, async page => {
    await press(page, 'Deposit');
    await press(page, '50%', 'radio');
  }),
  buildDraftScene('note', seedLongValues, page =>
    press(page, /^Note to the customer/),
  ),
];
