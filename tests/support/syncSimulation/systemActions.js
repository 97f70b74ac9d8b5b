import { createAccountServices } from '../../../src/services/createAccountServices';

const finishSync = ({ services }) => services.syncService.syncNow();

// Not awaited, so the next steps run while this sync is in progress.
const startSync = ({ services }) => {
  services.syncService.syncNow();
};

const changeNetwork = ({ adapters, choice }) =>
  adapters.network.setOnline(choice % 2 === 0);

const syncAndGoOffline = async step => {
  step.adapters.network.setOnline(true);
  await finishSync(step);
  step.adapters.network.setOnline(false);
};

const changeBackupSwitch = ({ services, choice }) =>
  services.syncService.setBackupEnabled(choice % 4 !== 0);

const dropPushResponse = ({ adapters }) =>
  adapters.connection.dropResponses({ route: 'POST /sync/push', count: 1 });

const failNextRequest = ({ adapters }) =>
  adapters.connection.failRequests({ status: 500, count: 1 });

const restartDevice = async ({ device }) => {
  await device.services.close();
  device.services = await createAccountServices(device);
};

// Each empty read lets the sync run about one more database call before the restart.
const restartDuringSync = async step => {
  startSync(step);
  for (let count = step.choice % 16; count > 0; count -= 1) {
    await step.services.database.read(() => {});
  }
  await restartDevice(step);
};

/** `[weight, action]` pairs. */
export const SYSTEM_ACTIONS = [
  [3, finishSync],
  [2, startSync],
  [7, syncAndGoOffline],
  [4, changeNetwork],
  [1, changeBackupSwitch],
  [2, dropPushResponse],
  [1, failNextRequest],
  [1, restartDevice],
  [1, restartDuringSync],
];
