import { COMMON_POWDERS, filterColors, RAL_CLASSIC_COLORS } from './colors';
import { normalizeSearchText } from './search';

const RECENT_COLOR_COUNT = 10;

const excludeColors = (colors, excludedColors) => {
  const excludedNames = new Set(
    excludedColors.map(({ name }) => normalizeSearchText(name)),
  );
  return colors.filter(
    ({ name }) => !excludedNames.has(normalizeSearchText(name)),
  );
};

/** The color picker's groups, with no color in two of them. `savedColors` is the most recent first. */
export const groupColorChoices = savedColors => {
  const recentColors = savedColors.slice(0, RECENT_COLOR_COUNT);
  return {
    recentColors,
    commonColors: excludeColors(COMMON_POWDERS, recentColors),
    ralColors: excludeColors(RAL_CLASSIC_COLORS, recentColors),
  };
};

/** Searches every saved color, then the common powders, then RAL Classic. */
export const searchColorChoices = (savedColors, searchText) =>
  filterColors(
    [
      ...savedColors,
      ...excludeColors([...COMMON_POWDERS, ...RAL_CLASSIC_COLORS], savedColors),
    ],
    searchText,
  );
