import fc from 'fast-check';

import { seedQuote } from '../../dev/seed/seedQuote';
import { UserError } from '../../src/domain/errors';
import { STARTER_RATES } from '../../src/domain/rates';
import { createAccountServices } from '../../src/services/createAccountServices';
import { RECORD_TYPES } from '../../src/services/sync/recordTypes';
import { createTestAccount } from './createTestAccount';
import { listStoredQuotes, openSecondDevice, syncDevices } from './syncDevices';

const STEP_COUNT = 150;
// Both devices work on the newest few quotes, so that their changes often conflict.
const CONTESTED_QUOTE_COUNT = 3;

const pickItem = (items, { choice }) => items[choice % items.length];

const pickQuoteId = async step =>
  pickItem(
    (
      await step.services.quoteService.listQuotes(
        {},
        { limit: CONTESTED_QUOTE_COUNT },
      )
    ).items,
    step,
  ).id;

const pickCustomerId = async step =>
  pickItem((await step.services.customerService.listCustomers()).items, step)
    .id;

// Every edit appends a unique marker to the note, so a note shows which versions it descends from.
const editQuote = async step => {
  const appendMarker = quote => ({ ...quote, note: quote.note + step.marker });
  step.history.edited.push(
    await step.services.quoteService.updateDraft(
      await pickQuoteId(step),
      appendMarker,
    ),
  );
};

const createQuote = async step =>
  step.history.edited.push(
    await seedQuote(step.services, {
      customerId: await pickCustomerId(step),
      note: step.marker,
    }),
  );

const deleteQuote = async step => {
  const { quoteService } = step.services;
  const id = await pickQuoteId(step);
  const [quote] = await Promise.all([
    quoteService.getQuoteForEditing(id),
    quoteService.deleteDraft(id),
  ]);
  step.history.deleted.push(quote);
};

const shareQuote = async step => {
  const details = await step.services.quoteService.getQuoteDetails(
    await pickQuoteId(step),
  );
  return (
    details &&
    step.services.quoteStatusService.recordShare(
      details.quote.id,
      details.snapshot,
    )
  );
};

const applyTransition = async (step, transition) =>
  step.services.quoteStatusService[transition](await pickQuoteId(step));

const restartDevice = async ({ device }) => {
  await device.services.close();
  device.services = await createAccountServices(device);
};

const WEIGHTED_ACTIONS = [
  [3, createQuote],
  [10, editQuote],
  [2, deleteQuote],
  [2, shareQuote],
  [
    3,
    async step =>
      step.history.sent.push(await applyTransition(step, 'markSent')),
  ],
  [
    3,
    async step =>
      step.history.reverted.push(await applyTransition(step, 'revertToDraft')),
  ],
  [2, step => applyTransition(step, 'markAccepted')],
  [2, step => applyTransition(step, 'undoAcceptance')],
  [
    1,
    ({ services, marker }) =>
      services.customerService.saveCustomer({ name: marker }),
  ],
  [
    1,
    async step =>
      step.services.customerService.saveCustomer({
        id: await pickCustomerId(step),
        notes: step.marker,
      }),
  ],
  [
    2,
    async step =>
      step.services.customerService.deleteCustomer(await pickCustomerId(step)),
  ],
  [
    1,
    ({ services, marker }) => services.shopService.saveShop({ terms: marker }),
  ],
  [
    1,
    ({ services, choice }) =>
      services.rateService.saveRates({
        ...STARTER_RATES,
        marginPct: choice % 100,
      }),
  ],
  [6, ({ services }) => services.syncService.syncNow()],
  // Not awaited, so the next steps run while this sync is in progress.
  [
    3,
    ({ services }) => {
      services.syncService.syncNow();
    },
  ],
  [3, ({ adapters, choice }) => adapters.network.setOnline(choice % 3 !== 0)],
  [
    2,
    ({ adapters }) =>
      adapters.connection.dropResponses({ route: 'POST /sync/push', count: 1 }),
  ],
  [
    1,
    ({ adapters }) =>
      adapters.connection.failRequests({ status: 500, count: 1 }),
  ],
  [2, restartDevice],
];
const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
  Array(weight).fill(action),
);

const generateSteps = seed =>
  fc.sample(
    fc.record({
      action: fc.constantFrom(...ACTIONS),
      deviceIndex: fc.nat(1),
      choice: fc.nat(3000),
    }),
    {
      seed,
      numRuns: STEP_COUNT,
      unbiased: true,
    },
  );

const runStep = async step => {
  step.adapters.clock.advance(step.choice);
  try {
    await step.action(step);
  } catch (error) {
    // Random steps include ones that the rules refuse, such as editing a sent quote.
    if (!(error instanceof UserError)) {
      throw error;
    }
  }
};

const readDeviceRecords = ({ services }) =>
  services.database.read(async sql => {
    const records = {};
    for (const { kind, id } of await sql.execute(
      'SELECT kind, id FROM sync_states',
    )) {
      records[`${kind}:${id}`] = await RECORD_TYPES.find(
        type => type.kind === kind,
      ).findValue(sql, id);
    }
    return records;
  });

const reconnectDevices = async devices => {
  for (const { adapters, services } of devices) {
    adapters.connection.clearFaults();
    adapters.network.setOnline(true);
    await services.syncService.syncNow();
  }
  await syncDevices(...devices, ...devices);
};

/** Runs two devices through random edits, offline periods, lost responses and restarts. */
export const runSyncSimulation = async seed => {
  const first = await createTestAccount();
  await seedQuote(first.services, { status: 'accepted' });
  await syncDevices(first);
  const devices = [first, await openSecondDevice(first)];
  devices.forEach(({ adapters }) => adapters.clock.advance(60000));
  const history = { edited: [], deleted: [], sent: [], reverted: [] };

  for (const [index, step] of generateSteps(seed).entries()) {
    const device = devices[step.deviceIndex];
    await runStep({
      ...step,
      ...device,
      device,
      history,
      marker: `[${index}]`,
    });
  }
  await reconnectDevices(devices);

  const serverRecords = first.adapters.server.listRecords(first.account.email);
  const result = {
    history,
    quotes: await listStoredQuotes(first),
    recordsByDevice: await Promise.all(devices.map(readDeviceRecords)),
    serverRecords: Object.fromEntries(
      serverRecords.map(({ kind, id, data }) => [`${kind}:${id}`, data.value]),
    ),
  };
  await Promise.all(devices.map(({ services }) => services.close()));
  return result;
};
