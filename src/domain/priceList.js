import { normalizeSearchText } from './search';

export const getPriceListFields = ({
  description,
  unit,
  unitPriceCents,
  qty,
}) => ({ description, unit, unitPriceCents, defaultQty: qty });

export const canAddToPriceList = lineItem =>
  lineItem.description !== '' && lineItem.unitPriceCents !== null;

/** The item with the line's description and unit, or null. */
export const findPriceListMatch = (items, lineItem) =>
  items.find(
    ({ description, unit }) =>
      unit === lineItem.unit &&
      normalizeSearchText(description) ===
        normalizeSearchText(lineItem.description),
  ) ?? null;
