import { v4 as createUuid } from 'uuid';

import {
  buildFixedLine,
  buildPartLine,
  buildWheelLine,
} from '../../../dev/seed/lineItemBuilders';
import { seedQuote } from '../../../dev/seed/seedQuote';
import { listQuotePhotos } from '../../../src/domain/quote';
import {
  addLineItem,
  addPhoto,
  removeLineItem,
  removePhoto,
} from '../../../src/domain/quoteEdits';
import { STARTER_RATES } from '../../../src/domain/rates';
import { getPhotoDirectoryUri } from '../../../src/services/accountStorage';

// An action takes a step: a device's fields, `history`, a random integer `choice` and a unique `marker`.

// Every device works on the newest few quotes, so that changes often conflict.
const CONTESTED_QUOTE_COUNT = 3;
const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);
const LINE_BUILDERS = [
  buildFixedLine,
  buildPartLine,
  () => buildWheelLine({ color: 'Gold', sectionColors: { lip: 'Candy Red' } }),
];

const pickItem = (items, { choice }) => items[choice % items.length];

const pickQuoteId = async step => {
  const { items } = await step.services.quoteService.listQuotes(
    {},
    { limit: CONTESTED_QUOTE_COUNT },
  );
  return pickItem(items, step).id;
};

const pickCustomerId = async step =>
  pickItem((await step.services.customerService.listCustomers()).items, step)
    .id;

const pickPriceListItem = async step =>
  pickItem(await step.services.priceListService.listItems(), step);

const writePhotoFile = async ({ adapters: { files }, account }) => {
  const id = createUuid();
  const fileName = `${id}.jpg`;
  await files.writeBytes(
    `${getPhotoDirectoryUri(files, account.id)}/${fileName}`,
    JPEG_SIGNATURE,
  );
  return { id, fileName, width: 4, height: 3 };
};

const createQuote = async step =>
  step.history.edited.push(
    await seedQuote(step.services, {
      customerId: await pickCustomerId(step),
      note: step.marker,
    }),
  );

// Every edit appends its marker to the note, so a note shows which versions it descends from.
const editQuote = async (step, quoteId, update = quote => quote) =>
  step.history.edited.push(
    await step.services.quoteService.updateDraft(quoteId, quote => ({
      ...update(quote),
      note: quote.note + step.marker,
    })),
  );

const editNote = async step => editQuote(step, await pickQuoteId(step));

const addLine = async step =>
  editQuote(step, await pickQuoteId(step), quote =>
    addLineItem(quote, pickItem(LINE_BUILDERS, step)()),
  );

const removeSecondLine = async step =>
  editQuote(step, await pickQuoteId(step), quote =>
    removeLineItem(quote, quote.lineItems[1]?.id),
  );

const attachPhoto = async step => {
  const quoteId = await pickQuoteId(step);
  const photo = await writePhotoFile(step);
  await editQuote(step, quoteId, quote =>
    addPhoto(quote, photo, quote.lineItems.at(-1).id),
  );
};

const removeFirstPhoto = async step =>
  editQuote(step, await pickQuoteId(step), quote => {
    step.history.removedPhotos.push(...quote.photos.slice(0, 1));
    return removePhoto(quote, quote.photos[0]?.id);
  });

const duplicateQuote = async step => {
  const { quote } = await step.services.quoteService.duplicateQuote(
    await pickQuoteId(step),
  );
  await editQuote(step, quote.id);
};

const deleteQuote = async step => {
  const { quoteService } = step.services;
  const id = await pickQuoteId(step);
  // Both calls enter the database's queue together, so no sync runs between them.
  const [quote] = await Promise.all([
    quoteService.getQuoteForEditing(id),
    quoteService.deleteDraft(id),
  ]);
  step.history.deleted.push(quote);
  step.history.removedPhotos.push(...quote.photos);
};

const shareQuote = async step => {
  const { photoService, quoteService, quoteStatusService } = step.services;
  const details = await quoteService.getQuoteDetails(await pickQuoteId(step));
  if (details) {
    const { quote, snapshot } = details;
    await Promise.all(
      listQuotePhotos({ ...quote, snapshot }).map(photoService.getFileUri),
    );
    step.history.shared.push(await quoteStatusService.recordShare(details));
  }
};

const applyTransition = async (step, transition) =>
  step.services.quoteStatusService[transition](await pickQuoteId(step));

const sendQuote = async step =>
  step.history.sent.push(await applyTransition(step, 'markSent'));

const revertQuote = async step =>
  step.history.reverted.push(await applyTransition(step, 'revertToDraft'));

const acceptQuote = async step =>
  step.history.accepted.push(await applyTransition(step, 'markAccepted'));

const undoAcceptance = async step =>
  step.history.undone.push(await applyTransition(step, 'undoAcceptance'));

const createCustomer = ({ services, marker }) =>
  services.customerService.saveCustomer({ name: marker });

const editCustomer = async step =>
  step.history.savedRecords.push(
    await step.services.customerService.saveCustomer({
      id: await pickCustomerId(step),
      notes: step.marker,
    }),
  );

const deleteCustomer = async step => {
  const id = await pickCustomerId(step);
  await step.services.customerService.deleteCustomer(id);
};

const editShop = async ({ services, history, marker }) =>
  history.savedRecords.push(
    await services.shopService.saveShop({ terms: marker }),
  );

const replaceLogo = async step =>
  step.history.savedRecords.push(
    await step.services.shopService.saveShop({
      logo: await writePhotoFile(step),
    }),
  );

const saveRates = ({ services, choice }) =>
  services.rateService.saveRates({ ...STARTER_RATES, marginPct: choice % 100 });

const savePriceListItem = async step =>
  step.history.savedRecords.push(
    await step.services.priceListService.saveItem({
      id: (await pickPriceListItem(step))?.id,
      description: step.marker,
      unitPriceCents: step.choice,
    }),
  );

const deletePriceListItem = async step => {
  const item = await pickPriceListItem(step);
  if (item) {
    await step.services.priceListService.deleteItem(item.id);
  }
};

const saveColor = ({ services, choice }) =>
  services.colorService.saveRecentColor({
    name: `Color ${choice % 2}`,
    hex: null,
  });

/** `[weight, action]` pairs. */
export const USER_ACTIONS = [
  [4, createQuote],
  [3, editNote],
  [3, addLine],
  [1, removeSecondLine],
  [4, attachPhoto],
  [2, removeFirstPhoto],
  [1, duplicateQuote],
  [3, deleteQuote],
  [3, shareQuote],
  [4, sendQuote],
  [4, revertQuote],
  [2, acceptQuote],
  [2, undoAcceptance],
  [1, createCustomer],
  [1, editCustomer],
  [2, deleteCustomer],
  [1, editShop],
  [1, replaceLogo],
  [1, saveRates],
  [1, savePriceListItem],
  [1, deletePriceListItem],
  [1, saveColor],
];
