import { ID_LIST, pickFields, upsertRows } from '../rows';

const COMMON_FIELDS = ['id', 'kind', 'description', 'qty'];
const FIELDS_BY_KIND = {
  wheel: [
    ...COMMON_FIELDS,
    'diameterIn',
    'stripping',
    'color',
    'colorHex',
    'stageCount',
  ],
  part: [
    ...COMMON_FIELDS,
    'lengthIn',
    'widthIn',
    'areaSqFt',
    'bothSides',
    'coats',
    'blast',
    'color',
    'colorHex',
  ],
  fixed: [...COMMON_FIELDS, 'unit', 'unitPriceCents'],
};
const ALL_FIELDS = [...new Set(Object.values(FIELDS_BY_KIND).flat())];
const SECTION_FIELDS = ['section', 'color', 'colorHex', 'stage', 'confidence'];

const normalizeSection = section => ({
  ...pickFields(section, SECTION_FIELDS),
  stageChosen: Boolean(section.stageChosen),
  detected: Boolean(section.detected),
});

const decodeLineItem = row => {
  const lineItem = pickFields(row, FIELDS_BY_KIND[row.kind]);
  if (row.kind === 'wheel') {
    return { ...lineItem, stripping: Boolean(row.stripping), sections: [] };
  }
  if (row.kind === 'part') {
    return {
      ...lineItem,
      bothSides: Boolean(row.bothSides),
      blast: Boolean(row.blast),
    };
  }
  return lineItem;
};

/** Maps each of `quoteIds` to its line items in order, or to its first `maxLineCount` ones. */
export const mapLineItemsByQuote = async (
  sql,
  quoteIds,
  maxLineCount = Number.MAX_SAFE_INTEGER,
) => {
  const lineRows = await sql.execute(
    `SELECT * FROM line_items WHERE quote_id IN ${ID_LIST} AND position < ? ORDER BY position`,
    [quoteIds, maxLineCount],
  );
  const sectionRows = await sql.execute(
    `SELECT section.* FROM line_items AS line
     JOIN wheel_sections AS section ON (section.quote_id, line_item_id) = (line.quote_id, line.id)
     WHERE line.quote_id IN ${ID_LIST} AND line.position < ? ORDER BY section.position`,
    [quoteIds, maxLineCount],
  );
  const lineItemsByQuote = new Map(quoteIds.map(quoteId => [quoteId, []]));
  for (const row of lineRows) {
    lineItemsByQuote.get(row.quoteId).push(decodeLineItem(row));
  }
  for (const row of sectionRows) {
    const wheel = lineItemsByQuote
      .get(row.quoteId)
      .find(({ id }) => id === row.lineItemId);
    wheel.sections.push(normalizeSection(row));
  }
  return lineItemsByQuote;
};

const buildLineRows = ({ quote, totals }) =>
  quote.lineItems.map((lineItem, position) => ({
    ...pickFields(lineItem, ALL_FIELDS),
    quoteId: quote.id,
    position,
    unitPriceCents:
      lineItem.kind === 'fixed'
        ? lineItem.unitPriceCents
        : totals.lines[position].unitPriceCents,
    lineTotalCents: totals.lines[position].lineTotalCents,
  }));

const buildSectionRows = ({ quote }) =>
  quote.lineItems.flatMap(({ id, sections = [] }) =>
    sections.map((section, position) => ({
      ...normalizeSection(section),
      quoteId: quote.id,
      lineItemId: id,
      position,
    })),
  );

export const replaceLineItems = async (sql, pricedQuotes) => {
  const quoteIds = pricedQuotes.map(({ quote }) => quote.id);
  await sql.execute(`DELETE FROM line_items WHERE quote_id IN ${ID_LIST}`, [
    quoteIds,
  ]);
  await upsertRows(sql, 'line_items', pricedQuotes.flatMap(buildLineRows));
  await upsertRows(
    sql,
    'wheel_sections',
    pricedQuotes.flatMap(buildSectionRows),
  );
};
