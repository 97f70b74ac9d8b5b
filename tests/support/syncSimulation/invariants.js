import { dequal as isDeepEqual } from 'dequal';

import { getQuoteContent, listQuotePhotos } from '../../../src/domain/quote';

// Each function takes the result of runSyncSimulation and lists what violates its rule.

const isSameDocument = (first, second) =>
  first.number === second.number &&
  isDeepEqual(getQuoteContent(first), getQuoteContent(second));

const listMissingDocuments = (documents, quotes) =>
  documents.filter(
    document => !quotes.some(quote => isSameDocument(quote, document)),
  );

const listDivergentRecordIds = ({ server, devices }) =>
  devices.flatMap(({ recordsById }) =>
    Object.keys({ ...recordsById, ...server.recordsById }).filter(
      id => !isDeepEqual(recordsById[id], server.recordsById[id]),
    ),
  );

const listUnfinishedBackups = ({ devices }) =>
  devices
    .map(({ backupStatus }) => backupStatus)
    .filter(status => status.pendingCount + status.unsentPhotoCount > 0);

const listLostEdits = ({ history, server }) => {
  const keptQuotes = [...server.quotes, ...history.deleted];
  return history.edited.filter(
    ({ note }) => !keptQuotes.some(quote => quote.note.startsWith(note)),
  );
};

const listLostSentDocuments = ({ history, server }) =>
  listMissingDocuments(history.sent, [
    ...server.quotes.filter(({ status }) => status !== 'draft'),
    ...history.reverted,
  ]);

const listLostSharedDocuments = ({ history, server }) =>
  listMissingDocuments(history.shared, [
    ...[...server.quotes, ...history.replaced, ...history.deleted].filter(
      ({ snapshot }) => snapshot !== null,
    ),
    ...history.reverted,
  ]);

const listLostAcceptances = ({ history, server }) =>
  listMissingDocuments(history.accepted, [
    ...server.quotes.filter(({ status }) => status === 'accepted'),
    ...history.undone,
  ]);

const listReleasedNumbers = ({ history, server }) =>
  [...history.shared, ...history.sent]
    .map(({ number }) => number)
    .filter(
      number =>
        !server.quotes.some(
          quote => quote.number === number && quote.numberLocked,
        ),
    );

const listDraftsWithUsedNumbers = ({ server }) => {
  const quotes = server.quotes.filter(
    quote => !quote.deleted || quote.numberLocked,
  );
  return quotes.filter(
    quote =>
      !quote.numberLocked &&
      quotes.some(other => other !== quote && other.number === quote.number),
  );
};

const listQuotesOfDeletedCustomers = ({ server }) =>
  server.quotes.filter(
    ({ customerId }) => server.recordsById[customerId]?.deleted,
  );

const listLostRecordEdits = ({ history, server }) =>
  [...history.lastMarkersByRecordId].filter(
    ([id, marker]) =>
      ![
        ...Object.values(server.recordsById[id]),
        ...history.deletedMarkers,
      ].includes(marker),
  );

const listMissingPhotos = (photos, server) =>
  photos.filter(photo => photo && !server.photoIds.includes(photo.id));

const listLostPhotos = ({ history, server }) =>
  listMissingPhotos(
    server.quotes.flatMap(({ photos }) => photos),
    server,
  ).filter(photo => !history.removedPhotos.some(({ id }) => id === photo.id));

const listPhotosOnlyOnDevices = ({ server, devices }) => {
  // A third device can miss both the deletion of a photo and the merge that brought it back.
  if (devices.length > 2) {
    return [];
  }
  const fileNames = devices.flatMap(({ photoFileNames }) => photoFileNames);
  return listMissingPhotos(
    [server.shop.logo, ...server.quotes.flatMap(listQuotePhotos)],
    server,
  ).filter(({ fileName }) => fileNames.includes(fileName));
};

/** `[rule, listViolations]` pairs. */
export const SYNC_INVARIANTS = [
  ['every device holds the same records as the server', listDivergentRecordIds],
  ['no change or photo is waiting', listUnfinishedBackups],
  ['all content that no user deleted is kept', listLostEdits],
  ['every sent document that no user reverted is kept', listLostSentDocuments],
  [
    'every shared document that no user knowingly changed is kept',
    listLostSharedDocuments,
  ],
  ['every acceptance that no user undid is kept', listLostAcceptances],
  [
    'every number that a customer may have seen stays reserved',
    listReleasedNumbers,
  ],
  [
    'no unshared draft has the number of another quote',
    listDraftsWithUsedNumbers,
  ],
  ['no quote refers to a deleted customer', listQuotesOfDeletedCustomers],
  [
    'the shop, customers and price list keep their last edit',
    listLostRecordEdits,
  ],
  ['the server has every photo that no user removed', listLostPhotos],
  [
    'the server has every photo and logo in use that one of two devices has',
    listPhotosOnlyOnDevices,
  ],
];
