export const FIXED_LINE_UNITS = ['each', 'ft', 'm', 'hour'];

export const createWheelItem = (id, fields) => ({
  id,
  kind: 'wheel',
  description: '',
  qty: 4,
  diameterIn: 18,
  stripping: false,
  color: null,
  colorHex: null,
  stageCount: 1,
  sections: [],
  ...fields,
});

export const createPartItem = (id, fields) => ({
  id,
  kind: 'part',
  description: '',
  qty: 1,
  lengthIn: null,
  widthIn: null,
  areaSqFt: null,
  bothSides: false,
  coats: 1,
  blast: false,
  color: null,
  colorHex: null,
  ...fields,
});

export const createFixedItem = (id, fields) => ({
  id,
  kind: 'fixed',
  description: '',
  qty: 1,
  unit: 'each',
  unitPriceCents: null,
  ...fields,
});

/** Copies the values, so a later edit of the price list changes no quote. */
export const createItemFromPriceList = (
  id,
  { description, unit, unitPriceCents, defaultQty },
) =>
  createFixedItem(id, { description, unit, unitPriceCents, qty: defaultQty });

/** False for a part without a size or a fixed line without a price; these cost 0 and block Preview. */
export const isLineItemPriced = lineItem => {
  if (lineItem.kind === 'part') {
    return (
      lineItem.areaSqFt > 0 || (lineItem.lengthIn > 0 && lineItem.widthIn > 0)
    );
  }
  return lineItem.kind === 'wheel' || lineItem.unitPriceCents !== null;
};
