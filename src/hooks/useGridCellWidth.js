import { useIsNarrowLayout } from './useIsNarrowLayout';

const FIVE_COLUMN_MIN_WIDTH = 375;
const FOUR_COLUMN_MIN_WIDTH = 296;

/** How many cells with a one-word label fit across a sheet at the current text size. */
const useGridColumnCount = () => {
  const fitsFive = !useIsNarrowLayout(FIVE_COLUMN_MIN_WIDTH);
  const fitsFour = !useIsNarrowLayout(FOUR_COLUMN_MIN_WIDTH);
  if (fitsFive) {
    return 5;
  }
  return fitsFour ? 4 : 3;
};

/** The width of a grid cell. It is just under an exact share, which Yoga's rounding can wrap. */
export const useGridCellWidth = () => `${99.99 / useGridColumnCount()}%`;
