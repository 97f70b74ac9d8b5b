import { contours } from 'd3-contour';
import { polygonArea } from 'd3-polygon';

import { getRowSpan } from './ellipse';
import { CELL_COUNT, INPUT_SIZE } from './modelFormat';

const THRESHOLD = 0.5;

/** Keeps one cell in `stride` along each axis. `getValue` takes a cell index. */
export const subsampleMap = (getValue, stride) => {
  const values = [];
  const first = Math.floor(stride / 2);
  for (let row = first; row < INPUT_SIZE; row += stride) {
    for (let column = first; column < INPUT_SIZE; column += stride) {
      values.push(getValue(row * INPUT_SIZE + column));
    }
  }
  return values;
};

/**
 * Traces the areas of a full or subsampled `map` that exceed THRESHOLD, largest
 * first. A shape is {points, area, holes} in grid coordinates.
 */
export const traceShapes = map => {
  const size = Math.sqrt(map.length);
  const scale = INPUT_SIZE / size;
  const toRing = coordinates => ({
    // The last coordinate repeats the first.
    points: coordinates
      .slice(0, -1)
      .map(point => ({ x: point[0] * scale, y: point[1] * scale })),
    area: Math.abs(polygonArea(coordinates)) * scale ** 2,
  });
  return contours()
    .size([size, size])
    .contour(map, THRESHOLD)
    .coordinates.map(([outer, ...holes]) => ({
      ...toRing(outer),
      holes: holes.map(toRing),
    }))
    .sort((first, second) => second.area - first.area);
};

/** Returns a copy of `map` that is 0 outside `ellipse`. */
export const clipMap = (map, ellipse) => {
  const clipped = new Float32Array(CELL_COUNT);
  const toColumn = x => Math.min(Math.max(Math.round(x), 0), INPUT_SIZE);
  for (let row = 0; row < INPUT_SIZE; row++) {
    const span = getRowSpan(ellipse, row + 0.5);
    if (span) {
      const start = row * INPUT_SIZE + toColumn(span.left);
      const end = row * INPUT_SIZE + toColumn(span.right);
      clipped.set(map.subarray(start, end), start);
    }
  }
  return clipped;
};

/** Returns the area of `map` that exceeds THRESHOLD, and its mean probability. */
export const measureMap = map => {
  let count = 0;
  let sum = 0;
  for (let index = 0; index < map.length; index++) {
    if (map[index] > THRESHOLD) {
      count++;
      sum += map[index];
    }
  }
  return {
    area: (count * CELL_COUNT) / map.length,
    confidence: count > 0 ? sum / count : 0,
  };
};

export const readProbability = (map, { x, y }) =>
  map[Math.floor(y) * INPUT_SIZE + Math.floor(x)];
