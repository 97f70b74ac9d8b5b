import { extent } from 'd3-array';

import { computeIntersectionOverUnion } from '../../src/detection/regions';

export const MIN_LIP_IOU = 0.8;

const toRegion = ([left, top, right, bottom]) => ({
  left,
  top,
  width: right - left,
  height: bottom - top,
});

/** Compares the lip's bounding box with [left, top, right, bottom]; 0 without a lip. */
export const computeLipIou = (sections, expectedBox) => {
  const lip = sections.find(({ section }) => section === 'lip');
  if (!lip) {
    return 0;
  }
  const [left, right] = extent(lip.outline.flat(), point => point.x);
  const [top, bottom] = extent(lip.outline.flat(), point => point.y);
  return computeIntersectionOverUnion(
    toRegion([left, top, right, bottom]),
    toRegion(expectedBox),
  );
};

export const scoreDetection = (label, sections) => {
  if (!label.has_wheel) {
    return { isCorrect: sections.length === 0, lipIou: null };
  }
  const lipIou = computeLipIou(sections, label.lip_bounding_box);
  return { isCorrect: lipIou >= MIN_LIP_IOU, lipIou };
};
