import { t } from '../i18n';
import { formatDecimal } from './decimal';
import { calculatePartArea } from './lineCosts';
import { isLineItemPriced } from './lineItems';
import { getHighestStage, listWheelColors } from './wheelFinish';

export const joinDetails = details => details.filter(Boolean).join(' · ');

export const getSectionName = section => t(`rules:section_${section}`);

/** `18" wheels` or the description. `count` selects singular or plural. */
export const getLineItemName = (lineItem, locale) => {
  const description = lineItem.description.trim();
  if (lineItem.kind !== 'wheel') {
    return description || t(`rules:unnamed_${lineItem.kind}`);
  }
  const diameter = formatDecimal(lineItem.diameterIn, locale);
  const name = t('rules:wheel_name', { count: lineItem.qty, diameter });
  return description ? `${name}, ${description}` : name;
};

/** `4`, `24.5 ft` or `2 hours`. */
export const formatQuantity = ({ qty, unit = 'each' }, locale) =>
  unit === 'each'
    ? formatDecimal(qty, locale)
    : t(`rules:quantity_${unit}`, {
        count: qty,
        quantity: formatDecimal(qty, locale),
      });

/** `4 × 18" wheels`, `Railing, 24.5 ft` or, for a single piece, `Valve cover`. */
export const getLineItemTitle = (lineItem, locale) => {
  const name = getLineItemName(lineItem, locale);
  const quantity = formatQuantity(lineItem, locale);
  if (lineItem.kind === 'fixed' && lineItem.unit !== 'each') {
    return `${name}, ${quantity}`;
  }
  return lineItem.qty === 1 ? name : `${quantity} × ${name}`;
};

export const listLineItemColors = lineItem =>
  lineItem.kind === 'wheel'
    ? listWheelColors(lineItem)
    : [lineItem.color].filter(Boolean);

/** `Two-tone · 2 stages`. */
export const describeWheelFinish = wheel => {
  const colorCount = Math.max(1, listWheelColors(wheel).length);
  return joinDetails([
    colorCount === 2
      ? t('rules:two_tone')
      : t('rules:color_count', { count: colorCount }),
    t('rules:stage_count', { count: getHighestStage(wheel) }),
  ]);
};

const buildWholeFinishRow = ({
  color,
  colorHex,
  stageCount = 1,
  sections = [],
}) => {
  const finish = [
    color,
    stageCount > 1 && t('rules:stage_count', { count: stageCount }),
  ]
    .filter(Boolean)
    .join(', ');
  if (!finish) {
    return null;
  }
  return {
    colorHex,
    text:
      sections.length > 0 ? t('rules:whole_wheel_finish', { finish }) : finish,
  };
};

const buildSectionRows = sections => {
  const rowsByFinish = new Map();
  for (const { section, color, colorHex, stage } of sections) {
    const colorName = color ?? t('rules:color_undecided');
    const finish =
      stage > 1
        ? t('rules:color_at_stage', { color: colorName, stage })
        : colorName;
    const previousNames = rowsByFinish.get(finish)?.names;
    const name = getSectionName(section);
    const names = previousNames
      ? `${previousNames}, ${name.toLowerCase()}`
      : name;
    rowsByFinish.set(finish, { names, colorHex });
  }
  return [...rowsByFinish].map(([finish, { names, colorHex }]) => ({
    colorHex,
    text: `${names}: ${finish}`,
  }));
};

/** Rows of `{colorHex, text}`, such as `Spokes, face: Gloss Black`. `colorHex` can be null. */
export const listFinishRows = lineItem =>
  [
    buildWholeFinishRow(lineItem),
    ...buildSectionRows(lineItem.sections ?? []),
  ].filter(Boolean);

/** The coated area of one part, rounded for display only: `1.375 ft²`. */
export const formatPartArea = (part, locale) =>
  t('rules:area', {
    area: formatDecimal(calculatePartArea(part).round(3).valueOf(), locale),
  });

const formatPartSize = ({ areaSqFt, lengthIn, widthIn }, locale) =>
  areaSqFt
    ? t('rules:area', { area: formatDecimal(areaSqFt, locale) })
    : t('rules:size', {
        length: formatDecimal(lengthIn, locale),
        width: formatDecimal(widthIn, locale),
      });

/** Everything but color and price, such as `['22 × 9 in', '2 coats', 'Blast prep']`. */
export const listLineItemOptions = (lineItem, locale) =>
  [
    lineItem.stripping && t('rules:stripping'),
    lineItem.kind === 'part' &&
      isLineItemPriced(lineItem) &&
      formatPartSize(lineItem, locale),
    lineItem.bothSides && t('rules:both_sides'),
    lineItem.coats > 1 && t('rules:coat_count', { count: lineItem.coats }),
    lineItem.blast && t('rules:blast'),
  ].filter(Boolean);

/** One line for a list row: `4 × 18" wheels · Gloss Black, Candy Red + 1 more`. */
export const summarizeLineItems = ({ firstLineItem, lineCount }, locale) => {
  if (!firstLineItem) {
    return t('rules:no_items');
  }
  const summary = joinDetails([
    getLineItemTitle(firstLineItem, locale),
    listLineItemColors(firstLineItem).join(', '),
  ]);
  return lineCount > 1
    ? `${summary} ${t('rules:more_items', { count: lineCount - 1 })}`
    : summary;
};
