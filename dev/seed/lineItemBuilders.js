import { v4 as createId } from 'uuid';

import { COMMON_POWDERS, findColorByName } from '../../src/domain/colors';
import {
  createFixedItem,
  createPartItem,
  createWheelItem,
} from '../../src/domain/lineItems';
import { setSectionColor } from '../../src/domain/wheelFinish';

const findPowder = name =>
  findColorByName(COMMON_POWDERS, name) ?? { name, hex: null };

const addColorHex = fields =>
  fields.color ? { colorHex: findPowder(fields.color).hex, ...fields } : fields;

/** `sectionColors` maps a section to a color name, and stages take their defaults. */
export const buildWheelLine = ({ sectionColors = {}, ...fields } = {}) =>
  Object.entries(sectionColors).reduce(
    (wheel, [section, colorName]) =>
      setSectionColor(wheel, section, findPowder(colorName)),
    createWheelItem(createId(), addColorHex(fields)),
  );

export const buildPartLine = (fields = {}) =>
  createPartItem(createId(), {
    description: 'Valve cover',
    ...(fields.areaSqFt ? {} : { lengthIn: 22, widthIn: 9 }),
    ...addColorHex(fields),
  });

export const buildFixedLine = fields =>
  createFixedItem(createId(), {
    description: 'Curb rash repair',
    unitPriceCents: 4500,
    ...fields,
  });
