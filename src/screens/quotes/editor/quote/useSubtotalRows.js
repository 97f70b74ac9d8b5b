import { useWindowDimensions } from 'react-native';

import { buildTotalRows } from '../../../../domain/totalRows';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useShop } from '../../../../hooks/useShop';

const PINNED_ROWS_MIN_HEIGHT = 600;

/**
 * The TotalsTable rows that lead to the total, or null when a lone subtotal would only repeat it.
 * They are `pinnedRows` in the footer, or in a short window `scrollingRows` after the lines.
 */
export const useSubtotalRows = ({ quote, totals }) => {
  const { locale, formatAmount } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const { data: shop } = useShop();
  const totalRows = buildTotalRows({
    quote,
    totals,
    taxLabel: shop?.taxLabel,
    locale,
  });
  const rowCount = totalRows.findIndex(({ key }) => key === 'total');

  if (rowCount < 2 || quote.lineItems.length === 0) {
    return { pinnedRows: null, scrollingRows: null };
  }
  const rows = totalRows.slice(0, rowCount).map(({ label, amountCents }) => ({
    label,
    value: formatAmount(amountCents, quote.currency),
  }));
  return height / fontScale < PINNED_ROWS_MIN_HEIGHT
    ? { pinnedRows: null, scrollingRows: rows }
    : { pinnedRows: rows, scrollingRows: null };
};
