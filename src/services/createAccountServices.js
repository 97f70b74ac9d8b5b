import { openDatabase } from '../database/openDatabase';
import { getDatabaseName } from './accountStorage';
import { createColorService } from './colorService';
import { createCustomerService } from './customerService';
import { createDashboardService } from './dashboardService';
import { createDraftService } from './draftService';
import { createPhotoService, SWEEP_DELAY_MS } from './photoService';
import { createPhotoUploadQueue } from './photoUploadQueue';
import { createPriceListService } from './priceListService';
import { createQuoteService } from './quoteService';
import { createQuoteStatusService } from './quoteStatusService';
import { createRateService } from './rateService';
import { createShareService } from './shareService';
import { createShopService } from './shopService';
import { createSyncService } from './sync/syncService';

/** Opens the account's database and starts its background work. */
export const createAccountServices = async ({ adapters, api, account }) => {
  const database = await openDatabase(
    adapters.sqlite,
    getDatabaseName(account.id),
  );
  const context = { database, adapters, api, account };
  const quoteService = createQuoteService(context);
  const quoteStatusService = createQuoteStatusService(context);
  const draftService = createDraftService({ database, quoteService });
  const syncService = createSyncService(context);
  const photoService = createPhotoService(context);
  const photoUploadQueue = createPhotoUploadQueue({ ...context, syncService });

  syncService.start();
  photoUploadQueue.start();
  const sweepTimer = setTimeout(photoService.removeOrphanFiles, SWEEP_DELAY_MS);

  const close = async () => {
    clearTimeout(sweepTimer);
    syncService.stop();
    photoUploadQueue.stop();
    await draftService.flushDrafts();
    await database.close();
  };

  return {
    database,
    shopService: createShopService(context),
    rateService: createRateService(context),
    customerService: createCustomerService(context),
    dashboardService: createDashboardService(context),
    priceListService: createPriceListService(context),
    colorService: createColorService(context),
    shareService: createShareService({
      ...context,
      photoService,
      quoteService,
      quoteStatusService,
    }),
    quoteService,
    quoteStatusService,
    draftService,
    photoService,
    photoUploadQueue,
    syncService,
    close,
  };
};
