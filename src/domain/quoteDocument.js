import { t } from '../i18n';
import { formatDate } from './calendar';
import {
  formatQuantity,
  getLineItemName,
  joinDetails,
  listFinishRows,
  listLineItemColors,
  listLineItemOptions,
} from './lineItemText';
import { formatAmount } from './money';
import { formatQuoteNumber } from './quoteNumber';
import { buildTotalRows } from './totalRows';

const describeQuantity = (lineItem, unitPrice, locale) => {
  if (lineItem.qty === 1 && (lineItem.unit ?? 'each') === 'each') {
    return '';
  }
  const quantity = formatQuantity(lineItem, locale);
  return unitPrice
    ? `${quantity} × ${unitPrice}`
    : t('document:quantity', { quantity });
};

const buildLine = (
  lineItem,
  { unitPriceCents, lineTotalCents },
  { currency, locale },
) => {
  const { id, kind, colorHex, sections } = lineItem;
  const name = getLineItemName(lineItem, locale);
  const unitPrice =
    unitPriceCents === null
      ? null
      : formatAmount(unitPriceCents, currency, locale);
  return {
    id,
    drawing: { kind, colorHex, sections },
    title:
      listLineItemColors(lineItem).length === 2
        ? `${name}, ${t('document:two_tone')}`
        : name,
    amount: formatAmount(lineTotalCents, currency, locale),
    finishRows: listFinishRows(lineItem),
    details: [
      joinDetails(listLineItemOptions(lineItem, locale)),
      describeQuantity(lineItem, unitPrice, locale),
    ].filter(Boolean),
  };
};

const listShopDetails = ({ address, phone, email, taxLabel, taxNumber }) => {
  const taxNumberLabel = t('document:tax_number', {
    tax: taxLabel || t('rules:tax'),
  });
  return [
    address,
    phone,
    email,
    taxNumber && `${taxNumberLabel} ${taxNumber}`,
  ].filter(Boolean);
};

const buildTextSection = (labelKey, text) =>
  text.trim() ? { label: t(labelKey), text: text.trim() } : null;

/**
 * Every string and image that the customer sees. The preview view and the PDF's HTML only lay it
 * out. It reads no rates and, of the shop and customer, only the snapshot.
 */
export const buildQuoteDocument = ({ quote, totals, snapshot }) => {
  const { shop, customer, locale } = snapshot;
  const { currency } = quote;
  const number = formatQuoteNumber(quote.number);
  const validUntil = formatDate(snapshot.validUntil, locale);
  const shareValues = {
    number,
    validUntil,
    shop: shop.name,
    total: formatAmount(totals.totalCents, currency, locale),
  };

  return {
    accentColor: shop.accentColor,
    logo: shop.logo,
    shop: { name: shop.name, details: listShopDetails(shop) },
    heading: { label: t('document:quote'), number },
    customer: {
      label: t('document:prepared_for'),
      value: customer.name,
      details: [customer.phone, customer.email].filter(Boolean),
    },
    dates: [
      {
        label: t('document:date'),
        value: formatDate(snapshot.issuedOn, locale),
      },
      { label: t('document:valid_until'), value: validUntil },
    ],
    lines: quote.lineItems.map((lineItem, index) =>
      buildLine(lineItem, totals.lines[index], { currency, locale }),
    ),
    totalRows: buildTotalRows({
      quote,
      totals,
      taxLabel: shop.taxLabel,
      locale,
    }).map(({ key, label, amountCents }) => ({
      key,
      label,
      amount: formatAmount(amountCents, currency, locale),
    })),
    note: buildTextSection('document:note', quote.note),
    photos: { label: t('document:photos'), items: quote.photos },
    terms: buildTextSection('document:terms', shop.terms),
    share: {
      fileName: `Quote-${number}`,
      subject: t('document:share_subject', shareValues),
      message: t('document:share_message', shareValues),
    },
  };
};
