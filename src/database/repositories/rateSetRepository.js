import { insertMissingRows, pickFields } from '../rows';

const RATE_SET_FIELDS = [
  'id',
  'shopId',
  'version',
  'wheelBaseCentsByBand',
  'sectionSurchargeCents',
  'stageExtraCents',
  'strippingPerWheelCents',
  'partPerSqFtCents',
  'coatMultiplier',
  'blastPerSqFtCents',
  'minimumChargeCents',
  'minimumPerQuote',
  'marginPct',
  'createdAt',
];

// Two offline phones can save the same version number; this total order is the same on both.
const NEWEST_FIRST = 'ORDER BY version DESC, created_at DESC, id DESC';

const selectRateSets = async (sql, clause, params) => {
  const rows = await sql.execute(`SELECT * FROM rate_sets ${clause}`, params);
  return rows.map(row => ({
    ...row,
    wheelBaseCentsByBand: JSON.parse(row.wheelBaseCentsByBand),
    sectionSurchargeCents: JSON.parse(row.sectionSurchargeCents),
    minimumPerQuote: Boolean(row.minimumPerQuote),
  }));
};

export const listRateSets = sql => selectRateSets(sql, NEWEST_FIRST);

export const findCurrentRateSet = async sql =>
  (await selectRateSets(sql, `${NEWEST_FIRST} LIMIT 1`))[0] ?? null;

export const findRateSet = async (sql, id) =>
  (await selectRateSets(sql, 'WHERE id = ?', [id]))[0] ?? null;

/** A stored rate set never changes. */
export const insertRateSets = (sql, rateSets) =>
  insertMissingRows(
    sql,
    'rate_sets',
    rateSets.map(rateSet => pickFields(rateSet, RATE_SET_FIELDS)),
  );
