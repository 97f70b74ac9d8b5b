import fc from 'fast-check';

import { seedQuote } from '../../../dev/seed/seedQuote';
import { UserError } from '../../../src/domain/errors';
import { getPhotoDirectoryUri } from '../../../src/services/accountStorage';
import { RECORD_TYPES } from '../../../src/services/sync/recordTypes';
import { createTestAccount } from '../createTestAccount';
import {
  backUpServer,
  flushBackgroundWork,
  listServerPhotoIds,
  openSecondDevice,
  syncDevices,
} from '../syncDevices';
import { SYSTEM_ACTIONS } from './systemActions';
import { USER_ACTIONS } from './userActions';

const STEP_COUNT = 50;
const SERVER_BACKUP_STEP_INDEX = 15;
const SERVER_RESTORE_STEP_INDEX = 35;
const SYNC_ROUND_COUNT = 3;
const HOUR_MS = 60 * 60 * 1000;
const ACTIONS = [...USER_ACTIONS, ...SYSTEM_ACTIONS].flatMap(
  ([weight, action]) => Array(weight).fill(action),
);

const generateSteps = (seed, devices) =>
  fc.sample(
    fc.record({
      action: fc.constantFrom(...ACTIONS),
      device: fc.constantFrom(...devices),
      choice: fc.integer({ min: 1, max: 3000 }),
    }),
    { seed, numRuns: STEP_COUNT, unbiased: true },
  );

const advanceClocks = (devices, durationMs) =>
  devices.forEach(({ adapters }) => adapters.clock.advance(durationMs));

// The accepted quote's customer cannot be deleted, so a new quote always finds one.
const seedRecords = async services => {
  const { customerId } = await seedQuote(services, { status: 'accepted' });
  await seedQuote(services, { customerId, status: 'sent', note: '[sent]' });
  await seedQuote(services, { customerId, note: '[draft]' });
  await services.customerService.saveCustomer({ name: 'Apex' });
  await services.priceListService.saveItem({
    description: 'Masking',
    unitPriceCents: 500,
  });
};

const openDevices = async deviceCount => {
  const first = await createTestAccount();
  await seedRecords(first.services);
  await syncDevices(first);
  const devices = [first];
  while (devices.length < deviceCount) {
    devices.push(await openSecondDevice(first));
  }
  devices[1].adapters.network.setOnline(false);
  advanceClocks(devices, HOUR_MS);
  return devices;
};

const runStep = async step => {
  try {
    await step.action(step);
  } catch (error) {
    // Random steps include ones that the rules refuse, such as editing a sent quote.
    if (!(error instanceof UserError)) {
      throw error;
    }
  }
};

const reconnectDevices = async devices => {
  devices.forEach(({ adapters }) => adapters.connection.clearFaults());
  await flushBackgroundWork();
  // This ends every photo's retry delay.
  advanceClocks(devices, HOUR_MS);
  for (const { adapters, services } of devices) {
    adapters.network.setOnline(true);
    await services.syncService.setBackupEnabled(true);
    await services.syncService.syncNow();
  }
  for (let round = 0; round < SYNC_ROUND_COUNT; round += 1) {
    await syncDevices(...devices);
  }
  await flushBackgroundWork();
};

const readRecords = async sql => {
  const records = {};
  for (const { kind, findValue } of RECORD_TYPES) {
    const rows = await sql.execute(
      'SELECT id FROM sync_states WHERE kind = ?',
      [kind],
    );
    for (const { id } of rows) {
      records[id] = await findValue(sql, id);
    }
  }
  return records;
};

const readDeviceState = async ({ services, adapters: { files }, account }) => ({
  recordsById: await services.database.read(readRecords),
  backupStatus: await services.syncService.getBackupStatus(),
  photoFileNames: await files.list(getPhotoDirectoryUri(files, account.id)),
});

const readServerState = device => {
  const records = device.adapters.server.listRecords(device.account.email);
  const listValues = kind =>
    records
      .filter(record => record.kind === kind)
      .map(({ data }) => data.value);
  return {
    recordsById: Object.fromEntries(
      records.map(({ id, data }) => [id, data.value]),
    ),
    shop: listValues('shop')[0],
    quotes: listValues('quote'),
    photoIds: listServerPhotoIds(device),
  };
};

/**
 * Runs devices through random edits, offline periods, lost responses and restarts, and then lets
 * them sync. Every third seed has three devices, and every fourth restores the server from an older
 * backup. Resolves what the users did, and the final state of the server and of each device.
 */
export const runSyncSimulation = async seed => {
  const devices = await openDevices(seed % 3 === 0 ? 3 : 2);
  const history = {
    edited: [],
    replaced: [],
    deleted: [],
    shared: [],
    sent: [],
    reverted: [],
    accepted: [],
    undone: [],
    removedPhotos: [],
    deletedMarkers: [],
    lastMarkersByRecordId: new Map(),
  };
  let restoreServer;

  for (const [index, step] of generateSteps(seed, devices).entries()) {
    if (index === SERVER_BACKUP_STEP_INDEX) {
      restoreServer = backUpServer(step.device);
    } else if (index === SERVER_RESTORE_STEP_INDEX && seed % 4 === 0) {
      // The server is stopped for a restore, so no sync spans one.
      await flushBackgroundWork();
      restoreServer();
    }
    advanceClocks(devices, step.choice);
    await runStep({ ...step, ...step.device, history, marker: `[${index}]` });
  }
  await reconnectDevices(devices);

  const result = {
    history,
    server: readServerState(devices[0]),
    devices: await Promise.all(devices.map(readDeviceState)),
  };
  await Promise.all(devices.map(({ services }) => services.close()));
  return result;
};
