import { dequal as isDeepEqual } from 'dequal';

import { getToday } from '../domain/calendar';
import { calculateImageSize } from '../domain/documentLayout';
import { UserError } from '../domain/errors';
import { findSendError } from '../domain/quote';
import { buildCsvPage } from '../domain/quoteCsv';
import { buildQuoteDocument } from '../domain/quoteDocument';
import { getShareDirectoryUri } from './accountStorage';
import { createPdfExporter } from './pdfExporter';
import { assertQuoteExists } from './quoteRecords';

// Each page is formatted before the next is read, so the app handles taps in between.
export const EXPORT_PAGE_SIZE = 200;

export const createShareService = ({
  adapters,
  account,
  photoService,
  quoteService,
  quoteStatusService,
}) => {
  const { clock, files, locale, share, viewCapture } = adapters;
  const directoryUri = getShareDirectoryUri(files, account.id);
  const { exportPdf } = createPdfExporter({
    adapters,
    photoService,
    directoryUri,
  });
  let areOldFilesRemoved = false;

  // A receiving app can read a shared file long after the sheet closes, so files stay until the
  // first share of a later launch.
  const prepareFileUri = async fileName => {
    if (!areOldFilesRemoved) {
      areOldFilesRemoved = true;
      await files.remove(directoryUri);
    }
    return `${directoryUri}/${fileName}`;
  };

  const loadSendableDetails = async quoteId => {
    const details = await quoteService.getQuoteDetails(quoteId);
    assertQuoteExists(details?.quote, quoteId);
    const sendError = findSendError(details.quote, details.totals);
    if (sendError) {
      throw sendError;
    }
    return details;
  };

  /** Resolves `{isMarkedSent}`. */
  const shareDocument = async (quoteId, { extension, mimeType, writeFile }) => {
    const details = await loadSendableDetails(quoteId);
    const document = buildQuoteDocument(details);
    const { fileName, subject, message } = document.share;
    const uri = await prepareFileUri(`${fileName}.${extension}`);
    await writeFile(document, uri);
    const sharedQuote = await quoteStatusService.recordShare(details);
    const outcome = await share.open({ uri, mimeType, subject, message });
    const isMarkedSent =
      outcome === 'completed' && sharedQuote.status === 'draft';
    if (isMarkedSent) {
      await quoteStatusService.markSharedDraftSent(sharedQuote);
    }
    return { isMarkedSent };
  };

  const shareQuotePdf = quoteId =>
    shareDocument(quoteId, {
      extension: 'pdf',
      mimeType: 'application/pdf',
      writeFile: exportPdf,
    });

  /** `view` holds the `ref` and `size` of the view on screen, and the `document` that it shows. */
  const shareQuoteImage = (quoteId, view) =>
    shareDocument(quoteId, {
      extension: 'png',
      mimeType: 'image/png',
      writeFile: (document, uri) => {
        // After midnight, for example, the view would print dates other than the stored ones.
        if (!isDeepEqual(document, view.document)) {
          throw new UserError('document:preview_outdated', { quoteId });
        }
        return viewCapture.captureToFile(
          view.ref,
          uri,
          calculateImageSize(view.size),
        );
      },
    });

  const shareQuotesCsv = async filters => {
    let csvText = '';
    let cursor = null;
    do {
      const page = await quoteService.listQuotes(filters, {
        cursor,
        limit: EXPORT_PAGE_SIZE,
      });
      if (page.items.length > 0) {
        csvText += buildCsvPage(page.items, {
          locale: locale.getLocale(),
          isFirstPage: cursor === null,
        });
      }
      cursor = page.nextCursor;
    } while (cursor);
    if (csvText === '') {
      throw new UserError('document:nothing_to_export');
    }
    const uri = await prepareFileUri(`Quotes-${getToday(clock)}.csv`);
    await files.writeText(uri, csvText);
    await share.open({ uri, mimeType: 'text/csv' });
  };

  return { shareQuotePdf, shareQuoteImage, shareQuotesCsv };
};
