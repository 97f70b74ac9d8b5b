// A region is the rectangle of the photo, in pixels, that one pass of the model
// sees. It may extend past the photo. Grid coordinates span it as 0..INPUT_SIZE.
import { extent } from 'd3-array';

import { CROP_SCALE, INPUT_SIZE } from './modelFormat';

const createRegion = (centerX, centerY, width, height) => ({
  left: centerX - width / 2,
  top: centerY - height / 2,
  width,
  height,
});

/** Returns the square that letterboxes the whole photo. */
export const getOverviewRegion = ({ width, height }) => {
  const side = Math.max(width, height);
  return createRegion(width / 2, height / 2, side, side);
};

/** Frames `points` with a margin. A tilted wheel is stretched to fill the grid. */
export const getCropRegion = points => {
  const [left, right] = extent(points, point => point.x);
  const [top, bottom] = extent(points, point => point.y);
  return createRegion(
    (left + right) / 2,
    (top + bottom) / 2,
    (right - left) * CROP_SCALE,
    (bottom - top) * CROP_SCALE,
  );
};

export const toPhotoPoint = (gridPoint, region) => ({
  x: region.left + (gridPoint.x * region.width) / INPUT_SIZE,
  y: region.top + (gridPoint.y * region.height) / INPUT_SIZE,
});

/** Returns the edges of the part of the grid that shows the photo. */
export const getVisibleBounds = (photo, region) => {
  const toGridX = x => ((x - region.left) * INPUT_SIZE) / region.width;
  const toGridY = y => ((y - region.top) * INPUT_SIZE) / region.height;
  return {
    left: Math.max(toGridX(0), 0),
    top: Math.max(toGridY(0), 0),
    right: Math.min(toGridX(photo.width), INPUT_SIZE),
    bottom: Math.min(toGridY(photo.height), INPUT_SIZE),
  };
};

export const isWithinBounds = ({ x, y }, bounds, margin = 0) =>
  x > bounds.left + margin &&
  x < bounds.right - margin &&
  y > bounds.top + margin &&
  y < bounds.bottom - margin;

export const computeIntersectionOverUnion = (first, second) => {
  const computeOverlap = (start, size) =>
    Math.max(
      Math.min(first[start] + first[size], second[start] + second[size]) -
        Math.max(first[start], second[start]),
      0,
    );
  const intersection =
    computeOverlap('left', 'width') * computeOverlap('top', 'height');
  const areaSum = first.width * first.height + second.width * second.height;
  return intersection / (areaSum - intersection);
};
