import Papa from 'papaparse';

import { t } from '../i18n';
import { formatDecimal } from './decimal';
import { summarizeLineItems } from './lineItemText';
import { formatAmountInput } from './money';
import { formatQuoteNumber } from './quoteNumber';
import { QUOTE_STATUSES } from './quoteStatus';

// Without the byte order mark, Excel reads UTF-8 as a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const ROW_SEPARATOR = '\r\n';
// Text that a spreadsheet would evaluate. A negative amount is a number and stays one.
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@\t\r]/;
const STATUS_LABELS = Object.fromEntries(
  QUOTE_STATUSES.map(status => [status, t(`quotes:status_${status}`)]),
);

const buildRow = (quote, locale) => {
  const formatCents = cents => formatAmountInput(cents, quote.currency, locale);
  return {
    number: formatQuoteNumber(quote.number),
    status: STATUS_LABELS[quote.status],
    customer: quote.customerName,
    items: summarizeLineItems(quote, locale),
    created: quote.createdOn,
    sent: quote.sentOn,
    valid_until: quote.validUntil,
    currency: quote.currency,
    subtotal: formatCents(quote.subtotalCents),
    adjustment: formatCents(
      quote.totalCents - quote.taxCents - quote.subtotalCents,
    ),
    tax: formatCents(quote.taxCents),
    total: formatCents(quote.totalCents),
  };
};

/**
 * The text for one page of list rows; the pages' texts together are the file.
 * Where decimals take a comma, spreadsheets expect semicolons.
 */
export const buildCsvPage = (quotes, { locale, isFirstPage }) => {
  const rows = quotes.map(quote => buildRow(quote, locale));
  const fields = Object.keys(rows[0]).map(column =>
    t(`document:csv_${column}`),
  );
  const delimiter = formatDecimal(0.5, locale).includes(',') ? ';' : ',';
  return (
    (isFirstPage ? BYTE_ORDER_MARK : ROW_SEPARATOR) +
    Papa.unparse(
      { fields, data: rows.map(Object.values) },
      {
        delimiter,
        newline: ROW_SEPARATOR,
        header: isFirstPage,
        escapeFormulae: FORMULA_PATTERN,
      },
    )
  );
};
