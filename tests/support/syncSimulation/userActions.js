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
const CONTESTED_QUOTE_COUNT = 2;
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const LINE_BUILDERS = [
  buildFixedLine,
  buildPartLine,
  () => buildWheelLine({ color: 'Gold', sectionColors: { lip: 'Candy Red' } }),
];

const pickItem = (items, { choice }) => items[choice % items.length];

const pickCustomerId = async step =>
  pickItem((await step.services.customerService.listCustomers()).items, step)
    .id;

const createQuote = async step => {
  const quote = await seedQuote(step.services, {
    customerId: await pickCustomerId(step),
    note: step.marker,
  });
  step.history.edited.push(quote);
  return quote;
};

const pickQuoteId = async (step, status = 'draft') => {
  const { items } = await step.services.quoteService.listQuotes(
    { status },
    { limit: CONTESTED_QUOTE_COUNT },
  );
  return (pickItem(items, step) ?? (await createQuote(step))).id;
};

const pickPriceListItem = async step =>
  pickItem(await step.services.priceListService.listItems(), step);

const writePhotoFile = async ({ adapters: { files }, account }) => {
  const id = createUuid();
  const fileName = `${id}.jpg`;
  await files.writeBytes(
    `${getPhotoDirectoryUri(files, account.id)}/${fileName}`,
    EMPTY_JPEG,
  );
  return { id, fileName, width: 4, height: 3 };
};

// Every edit appends its marker to the note, so a note shows which versions it descends from.
const editQuote = async (
  { services, history, marker },
  quoteId,
  update = quote => quote,
) =>
  history.edited.push(
    await services.quoteService.updateDraft(quoteId, quote => {
      history.replaced.push(quote);
      return { ...update(quote), note: quote.note + marker };
    }),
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

const shareQuote = async (step, status = 'draft') => {
  const { photoService, quoteService, quoteStatusService } = step.services;
  const details = await quoteService.getQuoteDetails(
    await pickQuoteId(step, status),
  );
  if (details) {
    const { quote, snapshot } = details;
    await Promise.all(
      listQuotePhotos({ ...quote, snapshot }).map(photoService.getFileUri),
    );
    step.history.shared.push(await quoteStatusService.recordShare(details));
  }
};

const shareSentQuote = step => shareQuote(step, 'sent');

const applyTransition = async (step, status, transition) =>
  step.services.quoteStatusService[transition](await pickQuoteId(step, status));

const sendQuote = async step =>
  step.history.sent.push(await applyTransition(step, 'draft', 'markSent'));

const editAndSendQuote = async step => {
  await editNote(step);
  await sendQuote(step);
};

const revertQuote = async step =>
  step.history.reverted.push(
    await applyTransition(step, 'sent', 'revertToDraft'),
  );

const acceptQuote = async step =>
  step.history.accepted.push(
    await applyTransition(step, 'sent', 'markAccepted'),
  );

const undoAcceptance = async step =>
  step.history.undone.push(
    await applyTransition(step, 'accepted', 'undoAcceptance'),
  );

const createCustomer = ({ services, marker }) =>
  services.customerService.saveCustomer({ name: marker });

const logRecordEdit = ({ history, marker }, { id }) =>
  history.lastMarkersByRecordId.set(id, marker);

const editCustomer = async step =>
  logRecordEdit(
    step,
    await step.services.customerService.saveCustomer({
      id: await pickCustomerId(step),
      notes: step.marker,
    }),
  );

const deleteCustomer = async step => {
  const { customerService } = step.services;
  const id = await pickCustomerId(step);
  const [customer] = await Promise.all([
    customerService.getCustomer(id),
    customerService.deleteCustomer(id),
  ]);
  step.history.deletedMarkers.push(customer.notes);
};

const editShop = async (step, fields) =>
  logRecordEdit(
    step,
    await step.services.shopService.saveShop({ ...fields, terms: step.marker }),
  );

const replaceLogo = async step =>
  editShop(step, { logo: await writePhotoFile(step) });

const saveRates = ({ services, choice }) =>
  services.rateService.saveRates({ ...STARTER_RATES, marginPct: choice % 100 });

const savePriceListItem = async step =>
  logRecordEdit(
    step,
    await step.services.priceListService.saveItem({
      id: (await pickPriceListItem(step))?.id,
      description: step.marker,
      unitPriceCents: step.choice,
    }),
  );

const deletePriceListItem = async step => {
  const item = await pickPriceListItem(step);
  if (item) {
    const { description } = await step.services.priceListService.deleteItem(
      item.id,
    );
    step.history.deletedMarkers.push(description);
  }
};

const saveColor = ({ services, choice }) =>
  services.colorService.saveRecentColor({
    name: `Color ${choice % 2}`,
    hex: null,
  });

/** `[weight, action]` pairs. */
export const USER_ACTIONS = [
  [3, createQuote],
  [1, editNote],
  [2, addLine],
  [1, removeSecondLine],
  [4, attachPhoto],
  [2, removeFirstPhoto],
  [1, duplicateQuote],
  [2, deleteQuote],
  [3, shareQuote],
  [2, shareSentQuote],
  [2, sendQuote],
  [2, editAndSendQuote],
  [3, revertQuote],
  [2, acceptQuote],
  [1, undoAcceptance],
  [1, createCustomer],
  [1, editCustomer],
  [2, deleteCustomer],
  [1, editShop],
  [1, replaceLogo],
  [1, saveRates],
  [2, savePriceListItem],
  [1, deletePriceListItem],
  [1, saveColor],
];
